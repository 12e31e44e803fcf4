import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {PRINTER_KINDS} from '@/entities/printer/model/printer';
import {BluetoothJobPanel} from '@/entities/printer/ui/BluetoothJobPanel';
import type {ScreenProps} from '@/shared/navigation/screenProps';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {FormField} from '@/shared/ui/FormField';
import {Screen} from '@/shared/ui/Screen';
import {SectionTitle} from '@/shared/ui/SectionTitle';
import {Segmented} from '@/shared/ui/Segmented';
import {SwitchRow} from '@/shared/ui/SwitchRow';
import {usePrinterSetup} from '../model/usePrinterSetup';
import {RollFields} from './RollFields';

export function PrinterSetupScreen({
  route: {params},
}: ScreenProps<'PrinterSetup'>): ReactNode {
  const {t} = useTranslation();
  const {form, jobStep, submit, printTest} = usePrinterSetup(params);
  const {control, setValue} = form;
  const [kind, cut, slow] = useWatch({control, name: ['kind', 'cut', 'slow']});

  return (
    <Screen
      title={t('printers.setup.title')}
      footer={<Button label={t('printers.setup.save')} onPress={submit} />}>
      <FormField
        control={control}
        name="name"
        label={t('printers.setup.name')}
      />
      <SectionTitle>{t('printers.setup.paper')}</SectionTitle>
      <Segmented
        label={t('printers.setup.paper')}
        options={PRINTER_KINDS.map(value => ({
          value,
          label: t(`printers.setup.${value}`),
        }))}
        value={kind}
        onChange={value => setValue('kind', value, {shouldDirty: true})}
      />
      {kind === 'labelRoll' && <RollFields form={form} />}
      <Card>
        {kind !== 'labelRoll' && (
          <SwitchRow
            label={t('printers.setup.cut')}
            detail={t('printers.setup.cutDetail')}
            value={cut}
            onChange={value => setValue('cut', value, {shouldDirty: true})}
          />
        )}
        <SwitchRow
          label={t('printers.setup.slow')}
          detail={t('printers.setup.slowDetail')}
          value={slow}
          onChange={value => setValue('slow', value, {shouldDirty: true})}
        />
      </Card>
      <Button
        kind="soft"
        icon="printer-outline"
        label={t('printers.setup.test')}
        onPress={printTest}
      />
      <BluetoothJobPanel step={jobStep} />
    </Screen>
  );
}
