import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {LabelKit} from '@/entities/label/model/labelKit';
import type {SheetJob} from '@/entities/label/model/sheetJob';
import {useLoadKit} from '@/entities/label/model/useLabelKit';
import {
  useBluetoothJob,
  type Broken,
  type Sending,
} from '@/entities/printer/model/useBluetoothJob';
import {useLabelOptions} from '@/entities/settings/model/useSettings';
import type {LabelRange} from '@/entities/sheet/model/placement';
import {useDevice} from '@/shared/device/device';
import {useHoldShares} from '@/shared/device/ShareHold';
import {useQuestion, type OpenQuestion} from '@/shared/lib/useQuestion';
import {useToast} from '@/shared/ui/ToastProvider';
import type {Concern} from './concerns';
import {
  dialogParts,
  partOfJob,
  type PrinterPlan,
  type PrintPlan,
} from './printPlan';
import {usePreparation, type Preparation} from './usePreparation';
import {useRecordPrinted} from './useRecordPrinted';

/** A part of the job that has just gone to a printer. */
export interface SentPart {
  labelCount: number;
  number: number;
  total: number;
}

export type Outcome = 'printed' | 'printed-and-stop' | 'not-printed';

interface PrintFlow extends Pick<Preparation, 'progress' | 'cancel'> {
  concernsQuestion: OpenQuestion<Concern[], boolean> | null;
  outcomeQuestion: OpenQuestion<SentPart, Outcome> | null;
  bluetoothStep: Sending | Broken | null;
  print: () => Promise<void>;
  savePdf: (job: SheetJob) => Promise<void>;
}

/** Check, send, ask whether it printed, and only then change the queue. */
export function usePrintFlow(
  plan: PrintPlan,
  onPartPrinted: (rowIds: string[]) => void,
  onAllPrinted: () => Promise<void>,
): PrintFlow {
  const {t} = useTranslation();
  const {printDialog, filePicker} = useDevice();
  const toast = useToast();
  const options = useLabelOptions();
  const loadKit = useLoadKit();
  const {progress, cancel, check, buildPdf} = usePreparation();
  const bluetooth = useBluetoothJob();
  const recordPrinted = useRecordPrinted();
  const [concernsQuestion, askToGoOn] = useQuestion<Concern[], boolean>(false);
  const [outcomeQuestion, askOutcome] = useQuestion<SentPart, Outcome>(
    'not-printed',
  );

  const holdShares = useHoldShares();
  const isRunning = useRef(false);

  /** Tells whether the next part should follow. */
  async function settle(
    range: LabelRange,
    number: number,
    total: number,
  ): Promise<boolean> {
    const outcome = await askOutcome({
      labelCount: range.end - range.first,
      number,
      total,
    });
    if (outcome === 'not-printed') {
      return false;
    }
    const finishedIds = await recordPrinted(plan, range);
    if (!finishedIds) {
      // The save failed. Asking again spares the seller from printing again.
      return settle(range, number, total);
    }
    if (range.end === plan.labels.length) {
      await onAllPrinted();
    } else {
      onPartPrinted(finishedIds);
    }
    return outcome === 'printed';
  }

  async function printSheets(job: SheetJob, kit: LabelKit): Promise<void> {
    const parts = dialogParts(job, printDialog.shrinksLongJobs);
    for (const [index, range] of parts.entries()) {
      const part = await buildPdf(partOfJob(job, range), kit);
      if (!part) {
        return;
      }
      await printDialog.print(part);
      if (!(await settle(range, index + 1, parts.length))) {
        return;
      }
    }
  }

  async function printStrip(
    {printer, labels}: PrinterPlan,
    kit: LabelKit,
  ): Promise<void> {
    const end = await bluetooth.send({
      printer,
      labels,
      kit,
    });
    if (end > 0) {
      await settle({first: 0, end}, 1, 1);
    }
  }

  async function print(): Promise<void> {
    const kit = await loadKit(plan.labels, options);
    const concerns = await check(plan, kit);
    if (concerns && (concerns.length === 0 || (await askToGoOn(concerns)))) {
      await (plan.kind === 'sheet'
        ? printSheets(plan, kit)
        : printStrip(plan, kit));
    }
  }

  async function savePdf(job: SheetJob): Promise<void> {
    const built = await buildPdf(job, await loadKit(job.labels, options));
    const file = built && {
      name: `${built.name}.pdf`,
      mimeType: 'application/pdf',
      bytes: built.pdf,
    };
    if (file && (await filePicker.save(file)) === 'saved') {
      toast(t('print.pdfSaved'));
    }
  }

  function setRunning(running: boolean): void {
    isRunning.current = running;
    holdShares(running);
  }

  /** A second tap does not start a second job. */
  async function runAlone(
    work: () => Promise<void>,
    failure: string,
  ): Promise<void> {
    if (!isRunning.current) {
      setRunning(true);
      await work().catch(() => toast(failure, 'error'));
      setRunning(false);
    }
  }

  return {
    progress,
    cancel,
    concernsQuestion,
    outcomeQuestion,
    bluetoothStep: bluetooth.step,
    print: () => runAlone(print, t('print.failed')),
    savePdf: job => runAlone(() => savePdf(job), t('print.pdfFailed')),
  };
}
