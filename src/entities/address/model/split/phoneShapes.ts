import {WELL_FORMED_PIN} from '../checkPin';
import type {Word} from './message';
import type {Reading} from './steps/sender';

export interface PhoneReading extends Reading {
  /** A mobile's value is its ten digits. Any other is kept as it was written. */
  kind: 'mobile' | 'not-mobile' | 'malformed';
}

export const MOBILE_DIGITS = 10;
/** One digit to a group, after a prefix. */
export const MOST_PHONE_GROUPS = 12;

const MOBILE = /^(?:0{0,2}91)?0?[6-9]\d{9}$/;
const MOBILE_AFTER_PLUS = /^910?[6-9]\d{9}$/;
/** Groups are joined by spaces here: an area code, then a number that starts with 2 to 6. */
const AREA_CODE_THEN_NUMBER =
  /^(?:0\d{2,4} [2-6]\d{5,7}|(?:91 )?0?(?:79|80) [2-6]\d{3} ?\d{4}|0\d{3} [2-4]\d\d \d{4}|91 \d{3} [2-4]\d{6})$/;
const LANDLINE = /^(?:91|0)[1-5]\d{9}$/;
const FOREIGN_PREFIX = /^00(?!91)[1-9]/;

export function digitsOf(groups: Word[]): string {
  return groups.map(group => group.text).join('');
}

export function hasPlus([first]: Word[]): boolean {
  return first?.before.trimEnd().endsWith('+') ?? false;
}

export function isForeign(groups: Word[]): boolean {
  const digits = digitsOf(groups);
  return hasPlus(groups)
    ? !digits.startsWith('91')
    : FOREIGN_PREFIX.test(digits);
}

/** "080 2345 6789" has the digits of a mobile, so only its grouping gives it away. */
export function isLandline(groups: Word[]): boolean {
  const grouped = groups.map(group => group.text).join(' ');
  return AREA_CODE_THEN_NUMBER.test(grouped) || LANDLINE.test(digitsOf(groups));
}

export function isMobile(groups: Word[]): boolean {
  const hasCountryCode =
    hasPlus(groups) || (groups[0]?.text === '91' && groups.length < 4);
  const shape = hasCountryCode ? MOBILE_AFTER_PLUS : MOBILE;
  return shape.test(digitsOf(groups)) && !isLandline(groups);
}

/** The groups at the start that make a PIN: "411001" or "411 001". */
export function leadingPin(groups: Word[]): Word[] {
  const pin = groups.slice(0, groups[0]?.text.length === 3 ? 2 : 1);
  return WELL_FORMED_PIN.test(digitsOf(pin)) && !hasPlus(pin) ? pin : [];
}
