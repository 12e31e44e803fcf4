import {wordSet} from '../../lexicon';
import {
  AMOUNT_WORDS,
  LINKING_WORDS,
  REFERENCE_WORDS,
} from '../../words/referenceWords';
import {
  endsLine,
  isFree,
  startsLine,
  take,
  takeMatches,
  wordsWhile,
  type Message,
  type Word,
} from '../message';
import {SEPARATOR} from '../phrases';
import {isNumber} from '../wordKinds';

const EMAIL_OR_UPI_ID = /(?<![\w.+])[\w.+]{0,64}@[a-z][\w.-]*/gi;
const PRICES = [
  /₹ ?\d+(?:,\d{2,3}\b)*/g,
  /\b\d{1,6}(?:,\d{2,3}){0,2} ?(?:\/-|₹|rupees|रुपये|रुपए)/gi,
  /\b\d{1,6}(?:,\d{2,3}){0,2} ?rs\b(?!\.? ?(?:puram|road|nagar))/gi,
];
const NUMBERS_IN_SENTENCES = [
  /\b\d+ is (?:my|the) (?:order|otp|ref|trans|txn|utr|invoice)/gi,
  /\b\d+ (?:se|pe|par) (?:payment|gpay|paise)/gi,
  /\b(?:paid|payment|transferred)[a-z\d ]{0,20} to \d{10,}/gi,
  /\ba\/c[a-z .:-]{0,10}\d{10,}/gi,
];
const PARCEL_CODES = [
  /(?<=^|, )#\d{6,}/gm,
  // Speed Post's EM123456789IN.
  /\b[A-Z]{2}\d{9}IN\b/g,
  // A courier's code on a line of its own, unless its letters label a phone.
  /^(?!PH|MO|MB|TEL|CELL|CALL|NO|WA)[A-Z]{2,5}\d{10,}$/gm,
];
/** The marks inside a code such as "INV-24/0815" or an amount such as "1,450.00". */
const INSIDE_CODE = /^[-/_.,]?$/;

const ANNOUNCER = /^(?:id|no|num|number)$/;

const REFERENCES = wordSet(REFERENCE_WORDS);
const AMOUNTS = wordSet(AMOUNT_WORDS);
const LINKS = wordSet(LINKING_WORDS);

/** In "send my order 12 MG Road", 12 is too short to be the order's number. */
const FEWEST_REFERENCE_DIGITS = 4;
const MOST_AMOUNT_DIGITS = 8;
const MOST_LINKS = 4;

/** Long references are written in groups of four or five digits. */
function isDigitGroup(word?: Word): boolean {
  return isNumber(word) && [4, 5].includes(word?.text.length ?? 0);
}

/** The code after "Order ID" may be alone on the next line. */
function startsCode(word: Word, previous?: Word): boolean {
  const isBelow =
    ANNOUNCER.test(previous?.key ?? '') && startsLine(word) && endsLine(word);
  return isFree(word) && (isBelow || !SEPARATOR.test(word.before));
}

function codeAt(words: Word[], start: number): Word[] {
  return wordsWhile(words, start, (word, count) => {
    if (count === 0) {
      return startsCode(word, words[start - 1]);
    }
    if (word.before === ',' || word.before === '.') {
      return isNumber(word) && word.text.length <= 3;
    }
    const continuesGroups =
      isDigitGroup(word) && isDigitGroup(words[word.index - 1]);
    return (
      INSIDE_CODE.test(word.before) || (word.before === ' ' && continuesGroups)
    );
  });
}

/** The words of "order no 482915" or "paid Rs 1450", given the first of them. */
function referenceFrom(words: Word[], head: Word): Word[] {
  const links = wordsWhile(
    words,
    head.index + 1,
    (word, count) =>
      count < MOST_LINKS && LINKS.has(word.key) && !SEPARATOR.test(word.before),
  );
  const code = codeAt(words, head.index + 1 + links.length);
  const digits = code
    .filter(isNumber)
    .reduce((sum, word) => sum + word.text.length, 0);
  const isAnnounced =
    links.some(word => word.kind === 'numbered') || head.after.includes('#');
  // "RS No 45" is a revenue survey number.
  if (head.key === 'rs' && isAnnounced) {
    return [];
  }
  const fits = AMOUNTS.has(head.key)
    ? digits <= MOST_AMOUNT_DIGITS || links.length > 0
    : digits >= FEWEST_REFERENCE_DIGITS || isAnnounced;
  // "Payment done" is a whole remark, and the number after it is the phone.
  const isLinked = links.at(-1)?.key !== 'done';
  return digits > 0 && fits && isLinked ? [head, ...links, ...code] : [];
}

/** Drops numbers that are neither PIN nor phone: emails, UPI ids, prices and references. */
export function dropReferences(message: Message): void {
  const {words} = message;
  takeMatches(message, EMAIL_OR_UPI_ID, 'dropped');
  for (const word of words) {
    if (isFree(word) && (REFERENCES.has(word.key) || AMOUNTS.has(word.key))) {
      take(referenceFrom(words, word), 'dropped');
    }
  }
  for (const pattern of [...PRICES, ...NUMBERS_IN_SENTENCES, ...PARCEL_CODES]) {
    takeMatches(message, pattern, 'dropped');
  }
}
