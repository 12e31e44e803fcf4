import type {TFunction} from 'i18next';
import * as yup from 'yup';
import {
  defaultSetup,
  PRINTER_KINDS,
  ROLL_LIMITS,
  type LabelRoll,
  type Printer,
  type PrinterSetup,
} from '@/entities/printer/model/printer';
import {MAX_PRINTER_NAME_LENGTH} from '@/entities/printer/model/printerStore';
import {numberRule, textRule} from '@/shared/lib/formRules';
import {parseDecimal} from '@/shared/lib/numbers';

type RollValues = Record<keyof LabelRoll, string>;

/** A printer's setup as it is typed. */
export interface PrinterValues extends Omit<PrinterSetup, 'roll'> {
  name: string;
  roll: RollValues;
}

function perMeasure<Value>(
  valueOf: (measure: keyof LabelRoll) => Value,
): Record<keyof LabelRoll, Value> {
  return {
    widthMm: valueOf('widthMm'),
    heightMm: valueOf('heightMm'),
    gapMm: valueOf('gapMm'),
    offsetXmm: valueOf('offsetXmm'),
    offsetYmm: valueOf('offsetYmm'),
  };
}

export function printerRules(t: TFunction): yup.ObjectSchema<PrinterValues> {
  return yup.object({
    name: textRule(MAX_PRINTER_NAME_LENGTH, t).required(
      t('printers.setup.nameMissing'),
    ),
    kind: yup.string().oneOf(PRINTER_KINDS).defined(),
    cut: yup.boolean().defined(),
    slow: yup.boolean().defined(),
    roll: yup.object(perMeasure(() => yup.string().defined())).when('kind', {
      is: 'labelRoll',
      then: () =>
        yup.object(perMeasure(measure => numberRule(ROLL_LIMITS[measure], t))),
    }),
  });
}

export function printerValuesOf(
  name: string,
  {kind, cut, slow, roll}: PrinterSetup,
): PrinterValues {
  return {
    name,
    kind,
    cut,
    slow,
    roll: perMeasure(measure => String(roll[measure])),
  };
}

export function printerOf(id: string, values: PrinterValues): Printer {
  const roll =
    values.kind === 'labelRoll'
      ? perMeasure(measure => parseDecimal(values.roll[measure]))
      : defaultSetup(values.kind).roll;
  return {...values, id, roll};
}
