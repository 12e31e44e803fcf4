import type {ReactNode} from 'react';
import {useWatch, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  ROLL_LIMITS,
  ROLL_SIZES,
  type LabelRoll,
} from '@/entities/printer/model/printer';
import {OffsetField} from '@/entities/sheet/ui/OffsetField';
import {FormField} from '@/shared/ui/FormField';
import {Notice} from '@/shared/ui/Notice';
import {SectionTitle} from '@/shared/ui/SectionTitle';
import {Segmented} from '@/shared/ui/Segmented';
import {SideBySide} from '@/shared/ui/SideBySide';
import type {PrinterValues} from '../model/printerForm';

export function RollFields({
  form: {control, setValue},
}: {
  form: UseFormReturn<PrinterValues>;
}): ReactNode {
  const {t} = useTranslation();
  const roll = useWatch({control, name: 'roll'});
  const measure = {
    control,
    unit: t('common.mm'),
    keyboardType: 'decimal-pad',
  } as const;
  const sizeOptions = ROLL_SIZES.map(({widthMm, heightMm}) => {
    const label = `${widthMm} × ${heightMm}`;
    return {value: label, label};
  });

  function set(name: keyof LabelRoll, text: string): void {
    setValue(`roll.${name}`, text, {shouldDirty: true, shouldValidate: true});
  }

  function chooseSize(size: string): void {
    const [width = '', height = ''] = size.split(' × ');
    set('widthMm', width);
    set('heightMm', height);
  }

  return (
    <>
      <Notice icon="flask-outline" text={t('printers.setup.beta')} />
      <SectionTitle>{t('printers.setup.size')}</SectionTitle>
      <Segmented
        label={t('printers.setup.size')}
        options={sizeOptions}
        value={`${roll.widthMm} × ${roll.heightMm}`}
        onChange={chooseSize}
      />
      <SideBySide>
        <FormField
          {...measure}
          name="roll.widthMm"
          label={t('printers.setup.width')}
        />
        <FormField
          {...measure}
          name="roll.heightMm"
          label={t('printers.setup.height')}
        />
        <FormField
          {...measure}
          name="roll.gapMm"
          label={t('printers.setup.gap')}
        />
      </SideBySide>
      <OffsetField
        axis="x"
        text={roll.offsetXmm}
        limits={ROLL_LIMITS.offsetXmm}
        onChange={text => set('offsetXmm', text)}
      />
      <OffsetField
        axis="y"
        text={roll.offsetYmm}
        limits={ROLL_LIMITS.offsetYmm}
        onChange={text => set('offsetYmm', text)}
      />
    </>
  );
}
