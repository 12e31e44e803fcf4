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
const GROUPED_LANDLINES = [
  /^0\d{2,4} [2-6]\d{5,7}$/,
  /^0\d{3} [2-4]\d\d \d{4}$/,
  /^91 \d{3} [2-4]\d{6}$/,
  /^(?:91 )?0?(?:79|80) [2-6]\d{3} ?\d{4}$/,
];
const LANDLINES = [
  /^(?:91|0)[1-5]\d{9}$/,
  // Large cities whose area codes start as a mobile does.
  /^0(?:79|80)[2-4]\d{7}$/,
  /^0(?:612|651|674|712|731|755|821|824|832|866|891)2\d{6}$/,
];
/** Written without a plus: any code after 00, or that of Britain, Nepal or a Gulf state. */
const FOREIGN_PREFIX = /^00(?!91)[1-9]|^(?:44 7|977 9|(?:966|971) 5)/;

export function digitsOf(groups: Word[]): string {
  return groups.map(group => group.text).join('');
}

export function hasPlus([first]: Word[]): boolean {
  return first?.before.trimEnd().endsWith('+') ?? false;
}

function spaced(groups: Word[]): string {
  return groups.map(group => group.text).join(' ');
}

export function isForeign(groups: Word[]): boolean {
  return hasPlus(groups)
    ? !digitsOf(groups).startsWith('91')
    : FOREIGN_PREFIX.test(spaced(groups));
}

/** "080 2345 6789" has the digits of a mobile, so only its grouping gives it away. */
export function isLandline(groups: Word[]): boolean {
  const digits = digitsOf(groups);
  const grouped = spaced(groups);
  return (
    GROUPED_LANDLINES.some(shape => shape.test(grouped)) ||
    LANDLINES.some(shape => shape.test(digits))
  );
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
