import {CITIES} from '@/entities/address/model/cities';
import {cleanField} from '@/entities/address/model/cleanText';
import {keyOf} from '@/entities/address/model/lexicon';
import {
  isAddressWord,
  kindOf,
  type WordKind,
} from '@/entities/address/model/split/wordKinds';
import {findState} from '@/entities/address/model/states';

/** 411001.0, or 411001,00 from a computer that writes decimal commas. */
const EMPTY_DECIMALS = /(?<=^\+?[\d,. ]+)[.,]0{1,2}$/;
const GROUPED_NUMBER = /^\d{1,3}([,.' ]\d{2,3})*[,.' ]\d{3}$/;
const NOT_A_DIGIT = /\D/g;
const SCIENTIFIC = /^\d([.,]\d+)?e\+?\d+$/i;

const PIN = /^[1-9]\d\d[ -]?\d{3}$/;
const PIN_IN_TEXT = /(?<!\d)[1-9]\d\d ?\d{3}(?!\d)/;
const PHONE = /^(\+?91|0)?[6-9]\d{9}(?!\d)/;
const PHONE_IN_TEXT = /[6-9]([ -]?\d){9}/;
const DIGIT = /\p{Nd}/u;
const PHONE_SPACING = /[ ()-]/g;
const LONG_NUMBER = /\p{Nd}([ ,-]?\p{Nd}){5}/u;
const WORDS_ONLY = /^[\p{L}\p{M}\p{Cf} .'’&/()-]{2,}$/u;
const WORD = /[\p{L}\p{M}]{2,}/gu;
const DIGIT_OR_COMMA = /[\p{Nd},]/u;
const LINK_OR_TIME = /@|:\/\/|\d:\d\d/;
const REFERENCE = /^#? ?[\w/-]*\d[\w/-]*$/;
const DATE = /^(\d\d?[/-](\d\d?|[a-z]{3})[/-](20)?\d\d|20\d\d-\d\d-\d\d)$/i;
const COURIER =
  /^(by)?(delhivery|dtdc|bluedart|ekart|xpressbees|shadowfax|shiprocket|ecomexpress|trackon|fedex|dhl|(india|speed|regd|registered)?post|courier|transport|hand|pickup)$/i;
const MOST_WORDS_IN_NAME = 4;

/** 9.87654E+09 has lost digits, while 4.11001E+05 still has them all. */
export function isRoundedNumber(cell: string): boolean {
  if (!SCIENTIFIC.test(cell)) {
    return false;
  }
  const [mantissa = '', exponent] = cell.toUpperCase().split('E');
  return mantissa.replace(NOT_A_DIGIT, '').length <= Number(exponent);
}

/** Undoes a spreadsheet's number formats. No digit is ever added. */
export function plainDigits(cell: string): string {
  const text = cleanField(cell).replace(EMPTY_DECIMALS, '');
  if (SCIENTIFIC.test(text) && !isRoundedNumber(text)) {
    return String(Number(text.replace(',', '.')));
  }
  return GROUPED_NUMBER.test(text) ? text.replace(NOT_A_DIGIT, '') : text;
}

export function countWords(cell: string): number {
  return cell.match(WORD)?.length ?? 0;
}

export function hasWord(cell: string): boolean {
  return cell.search(WORD) >= 0;
}

export function hasLongNumber(cell: string): boolean {
  return LONG_NUMBER.test(cell);
}

export function hasPin(cell: string): boolean {
  return hasLongNumber(cell) && PIN_IN_TEXT.test(plainDigits(cell));
}

export function hasPhone(cell: string): boolean {
  return hasLongNumber(cell) && PHONE_IN_TEXT.test(cleanField(cell));
}

export function hasDigit(cell: string): boolean {
  return DIGIT.test(cell);
}

export function mentions(text: string, name: string | undefined): boolean {
  return name ? text.toLowerCase().includes(name.toLowerCase()) : false;
}

export function isCity(cell: string): boolean {
  return CITIES.find(cell) !== undefined;
}

export function isState(cell: string): boolean {
  return findState(cell) !== undefined;
}

/** "DTDC", "Speed Post" or "by hand". */
export function isCourier(cell: string): boolean {
  return COURIER.test(cell.replaceAll(' ', ''));
}

export function looksLikePin(cell: string): boolean {
  return PIN.test(plainDigits(cell));
}

export function looksLikePhone(cell: string): boolean {
  return PHONE.test(plainDigits(cell).replace(PHONE_SPACING, ''));
}

/** A person's name or a town's: a few words and no number. */
export function looksLikeName(cell: string): boolean {
  return (
    WORDS_ONLY.test(cleanField(cell)) &&
    countWords(cell) <= MOST_WORDS_IN_NAME &&
    !isCourier(cell)
  );
}

function kindsOfWords(cell: string): WordKind[] {
  return cell.match(WORD)?.map(word => kindOf(keyOf(word))) ?? [];
}

/** "Road", "Nagar", "near" and their like. */
export function hasAddressWord(cell: string): boolean {
  return kindsOfWords(cell).some(kind => isAddressWord({kind}));
}

export function namesGoods(cell: string): boolean {
  return kindsOfWords(cell).includes('goods') && !hasAddressWord(cell);
}

export function looksLikeAddress(cell: string): boolean {
  if (countWords(cell) < 2) {
    return false;
  }
  const hasParts = DIGIT_OR_COMMA.test(cell) || hasAddressWord(cell);
  return (hasParts && !LINK_OR_TIME.test(cell)) || hasPin(cell);
}

export function looksLikeStreet(cell: string): boolean {
  return looksLikeAddress(cell) && hasAddressWord(cell);
}

export function looksLikeReference(cell: string): boolean {
  return REFERENCE.test(plainDigits(cell)) && !DATE.test(cell);
}
