import type {TFunction} from 'i18next';
import * as yup from 'yup';
import {MEASURE_LIMITS, type Measure} from '@/entities/sheet/model/layoutRules';
import {PAPER_SIZES, type SheetLayout} from '@/entities/sheet/model/sheet';
import {MAX_SHEET_NAME_LENGTH} from '@/entities/sheet/model/sheetSchemas';
import {numberRule, textRule} from '@/shared/lib/formRules';
import {isWithin, parseDecimal} from '@/shared/lib/numbers';

/** A sheet as it is typed. */
export type SheetValues = Record<Measure | 'name', string>;

function perMeasure<Value>(
  valueOf: (measure: Measure) => Value,
): Record<Measure, Value> {
  return {
    pageWmm: valueOf('pageWmm'),
    pageHmm: valueOf('pageHmm'),
    cols: valueOf('cols'),
    rows: valueOf('rows'),
    labelWmm: valueOf('labelWmm'),
    labelHmm: valueOf('labelHmm'),
    marginLeftMm: valueOf('marginLeftMm'),
    marginTopMm: valueOf('marginTopMm'),
    gapXmm: valueOf('gapXmm'),
    gapYmm: valueOf('gapYmm'),
  };
}

export function sheetValuesOf(
  name: string,
  layout: Partial<SheetLayout>,
): SheetValues {
  return {name, ...perMeasure(measure => String(layout[measure] ?? ''))};
}

export const BLANK_SHEET_VALUES = sheetValuesOf('', {
  ...PAPER_SIZES.A4,
  marginLeftMm: 0,
  marginTopMm: 0,
  gapXmm: 0,
  gapYmm: 0,
});

function isWholeIfCount(measure: Measure, value: number): boolean {
  return (measure !== 'cols' && measure !== 'rows') || Number.isInteger(value);
}

export function sheetRules(t: TFunction): yup.ObjectSchema<SheetValues> {
  return yup.object({
    name: textRule(MAX_SHEET_NAME_LENGTH, t).required(
      t('sheetEditor.nameMissing'),
    ),
    ...perMeasure(measure =>
      numberRule(MEASURE_LIMITS[measure], t).test(
        'whole',
        t('sheetEditor.notWhole'),
        text => isWholeIfCount(measure, parseDecimal(text)),
      ),
    ),
  });
}

/** Null until every measure is a number within its limits. The labels may still overhang the page. */
export function layoutOf(values: Partial<SheetValues>): SheetLayout | null {
  const layout = perMeasure(measure => parseDecimal(values[measure] ?? ''));
  const isValid = perMeasure(
    measure =>
      isWithin(layout[measure], MEASURE_LIMITS[measure]) &&
      isWholeIfCount(measure, layout[measure]),
  );
  return Object.values(isValid).every(Boolean) ? layout : null;
}
