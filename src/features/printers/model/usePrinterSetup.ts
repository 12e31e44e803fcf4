import {yupResolver} from '@hookform/resolvers/yup';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {Label} from '@/entities/label/model/label';
import {useLoadKit} from '@/entities/label/model/useLabelKit';
import {defaultSetup} from '@/entities/printer/model/printer';
import {
  useBluetoothJob,
  type Broken,
  type Sending,
} from '@/entities/printer/model/useBluetoothJob';
import {
  usePrinters,
  useSavedPrinters,
} from '@/entities/printer/model/usePrinters';
import {
  useLabelOptions,
  useSettings,
} from '@/entities/settings/model/useSettings';
import type {NearbyPrinter} from '@/shared/device/bluetoothPrinter';
import {useLeaveGuard} from '@/shared/navigation/useLeaveGuard';
import {useSave} from '@/shared/storage/useSave';
import {useToast} from '@/shared/ui/ToastProvider';
import {
  printerOf,
  printerRules,
  printerValuesOf,
  type PrinterValues,
} from './printerForm';

interface PrinterSetupForm {
  form: UseFormReturn<PrinterValues>;
  jobStep: Sending | Broken | null;
  submit: () => Promise<void>;
  printTest: () => Promise<void>;
}

/** Both scripts, so that one test shows that Hindi prints too. */
const TEST_LABEL: Label = {kind: 'item', text: 'Parchi पर्ची 1234567890'};

export function usePrinterSetup({id, name}: NearbyPrinter): PrinterSetupForm {
  const {t} = useTranslation();
  const printers = usePrinters();
  const settings = useSettings();
  const save = useSave();
  const toast = useToast();
  const loadKit = useLoadKit();
  const options = useLabelOptions();
  const job = useBluetoothJob();
  const saved = useSavedPrinters().find(printer => printer.id === id);
  const form = useForm({
    defaultValues: printerValuesOf(name, saved ?? defaultSetup('receipt58')),
    resolver: yupResolver(printerRules(t)),
    mode: 'onTouched',
  });
  const leave = useLeaveGuard(form.formState.isDirty);

  async function store(values: PrinterValues): Promise<void> {
    const isSaved = await save(() => {
      printers.save(printerOf(id, values));
      if (!saved) {
        settings.update({lastPrinterId: id});
      }
    });
    if (isSaved) {
      leave();
    }
  }

  async function printTest(values: PrinterValues): Promise<void> {
    const labels = [TEST_LABEL];
    try {
      const kit = await loadKit(labels, options);
      if ((await job.send({printer: printerOf(id, values), labels, kit})) > 0) {
        toast(t('printers.setup.testSent'));
      }
    } catch {
      toast(t('label.couldNotDraw'), 'error');
    }
  }

  return {
    form,
    jobStep: job.step,
    submit: form.handleSubmit(store),
    printTest: form.handleSubmit(printTest),
  };
}
