import {cleanField} from '@/entities/address/model/cleanText';

const CURRENCY_AND_SPACES = /₹|rs\.?|inr|rupees|रुपये|रु\.?|\/[-=]|\s/gi;
const WITH_DECIMAL_POINT = /^(\d+|\d{1,3}(,\d{2,3})*,\d{3})(\.\d+)?$/;
const WITH_DECIMAL_COMMA = /^(\d+|\d{1,3}(\.\d{3})+),\d\d?$/;
/** 1.450 is one rupee or fourteen hundred, depending on who wrote it. */
const AMBIGUOUS = /^\d{1,2}\.\d{3}$/;

/** An amount such as "Rs. 1,450/-", with its paise. Null for anything else. */
export function readRupees(cell: string): number | null {
  const text = cleanField(cell).replace(CURRENCY_AND_SPACES, '');
  if (WITH_DECIMAL_COMMA.test(text)) {
    return Number(text.replaceAll('.', '').replace(',', '.'));
  }
  return WITH_DECIMAL_POINT.test(text) && !AMBIGUOUS.test(text)
    ? Number(text.replaceAll(',', ''))
    : null;
}
