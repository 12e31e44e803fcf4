import {wordSet} from '../lexicon';
import {PLACE_ENDINGS} from '../words/addressWords';
import {TITLES} from '../words/nameWords';
import {
  endsLine,
  isFree,
  runsOf,
  type Message,
  type Run,
  type Word,
} from './message';
import {
  isAddressWord,
  isNumber,
  isOpener,
  isProper,
  isSmallTalk,
} from './wordKinds';

/** Marks that always end a phrase. */
export const SEPARATOR =
  /[\n\t,;|।॥!?>]|\.\.|--|\/\/|__|^[*~_]$|^ {3,}$| [*~_] /;
/** Marks that end a phrase unless they follow a word like "Sector" or "Dr". */
const PAUSE = /[:=()[\]{}"]|[-/] | [-/']/;
export const LOWER_CASE = /^[a-z]/;
const BRACKET = /[()[\]{}]/;
const FORMATTING = /[*_~`]/g;
/** Initials, and words with no vowel such as "Pvt". A full stop after one ends nothing. */
const SHORT_FORM = /^(?:..?|[b-df-hj-np-tv-xz]+)$/;

const TITLE_KEYS = wordSet(TITLES);
/** Bhatnagar is the one common surname with such an ending. */
const PLACE_ENDING = new RegExp(
  `...(?<!bhat|भट)(?:${[...wordSet(PLACE_ENDINGS)].join('|')})$`,
);

export function isTitle(word: Word): boolean {
  return TITLE_KEYS.has(word.key);
}

function isShortForm(word: Word): boolean {
  const isWholeWord = word.key.length > 1 && isSmallTalk(word);
  return SHORT_FORM.test(word.key) && !isWholeWord;
}

/** Whether the marks between two neighbours end a phrase. */
export function areParted(previous: Word, word: Word): boolean {
  const gap = word.before;
  if (gap === ' ' || gap === '') {
    return false;
  }
  if (SEPARATOR.test(gap)) {
    return true;
  }
  if (BRACKET.test(gap)) {
    return !isTitle(previous) && !(isTitle(word) && BRACKET.test(word.after));
  }
  if (isOpener(previous) || isTitle(previous) || previous.key === 'o') {
    return false;
  }
  const isStop = gap.includes('.') || gap.includes('/');
  const isInitial =
    word.key.length === 1 &&
    (gap === '.' || (endsLine(word) && !isNumber(word)));
  return PAUSE.test(gap) || (isStop && !isShortForm(previous) && !isInitial);
}

export function startsPhrase({words}: Message, word: Word): boolean {
  const previous = words[word.index - 1];
  return !previous || !isFree(previous) || areParted(previous, word);
}

export function endsPhrase({words}: Message, word: Word): boolean {
  const next = words[word.index + 1];
  return !next || !isFree(next) || areParted(word, next);
}

/** The words that no step has taken yet, in the groups that punctuation makes. */
export function freePhrases({words}: Message): Run[] {
  return runsOf(words.filter(isFree), areParted);
}

/** The words as they were written, with the marks between them. */
export function textOf(words: Word[]): string {
  return words
    .map((word, position) => (position > 0 ? word.before : '') + word.text)
    .join('')
    .replace(FORMATTING, ' ')
    .replace(/\s+/g, ' ');
}

/** The same, with the other half of a bracket that the words begin or end inside. */
export function printedTextOf(words: Word[]): string {
  const text = textOf(words);
  const unclosed = text.split('(').length - text.split(')').length;
  if (unclosed === 0) {
    return text;
  }
  return unclosed > 0 ? `${text})` : `(${text}`;
}

/** "Indiranagar" and "Marathahalli" are places by their endings. */
export function hasPlaceEnding(word: Word): boolean {
  return isProper(word) && PLACE_ENDING.test(word.key);
}

/** "Flat 2" and "MG Road" say where; "the gate" alone does not. */
export function namesStreet(words: Word[]): boolean {
  const isParticular = words.some(word => isNumber(word) || isProper(word));
  return (
    (isParticular && words.some(isAddressWord)) || words.some(hasPlaceEnding)
  );
}

/** A street, or a number with a name, as in "73 Vishrambag". */
export function looksLikeAddress(words: Word[]): boolean {
  const isOrder = words.some(
    word => word.kind === 'goods' || word.kind === 'talk',
  );
  return (
    namesStreet(words) ||
    (words.some(isNumber) && words.some(isProper) && !isOrder)
  );
}

/** A phrase such as "148" or "B-52". */
export function isHouseNumber(words: Word[]): boolean {
  return (
    words.some(isNumber) &&
    words.every(word => isNumber(word) || word.key.length === 1)
  );
}
