import type {TFunction} from 'i18next';
import * as yup from 'yup';
import {isWithin, parseDecimal, type Limits} from './numbers';

/** A form's rule for a text that must hold a number within limits. */
export function numberRule(
  limits: Limits,
  t: TFunction,
): yup.StringSchema<string> {
  return yup
    .string()
    .defined()
    .test('within', t('common.numberBetween', {...limits}), text =>
      isWithin(parseDecimal(text), limits),
    );
}

export function textRule(max: number, t: TFunction): yup.StringSchema<string> {
  return yup
    .string()
    .defined()
    .trim()
    .max(max, t('address.error.too-long', {max}));
}
