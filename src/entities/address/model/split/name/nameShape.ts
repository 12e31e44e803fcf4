import {wordSet} from '../../lexicon';
import {WORDS_AFTER_PLACE} from '../../words/nameWords';
import {endsLine, isRun, lastOf, type Run, type Word} from '../message';
import {hasPlaceEnding, looksLikeAddress, textOf} from '../phrases';
import {isAddressWord, isNumber, isOpener, isProper} from '../wordKinds';
import {
  fitsPerson,
  fullWordCount,
  isCall,
  isFullWord,
  isRelationAt,
  isShop,
  MOST_NAME_WORDS,
  readsAsName,
  USUAL_NAME_WORDS,
} from './nameParts';

/** The words at the start of a phrase that could be a name. */
export interface NameShape {
  words: Run;
  /** Whether it reads as a name and nothing else, and plainly ends where it does. */
  isClear: boolean;
}

const FOLLOWS_PLACE = wordSet(WORDS_AFTER_PLACE);
/** "Pala P.O" is a post office, though "Thomas P.O" is a man. */
const POST_OFFICE = /\b(?:p\W{0,2}o|a\/p)\b/i;
const BLOCK_LETTER = /^[a-h]$/;
const ORDINAL = /^(?:st|nd|rd|th)$/;

/** The letters of "B-304" or "H No 12". */
function isHouseLetter(word: Word, next?: Word): boolean {
  const isNumbered =
    isNumber(next) ||
    next?.key === 'no' ||
    (next !== undefined && word.after === '-');
  return word.key.length <= 2 && word.kind !== 'joining' && isNumbered;
}

/** Whether the address starts at a word: "Flat 2", "B-304", "near", "S/O". */
function startsAddress(word: Word, position: number, phrase: Word[]): boolean {
  const next = phrase[position + 1];
  if (word.kind === 'numbered') {
    const hasNumber =
      isNumber(next) || next?.kind === 'numbered' || next?.key.length === 1;
    return position === 0 || hasNumber;
  }
  if (isOpener(word)) {
    // In "Anil PS" the last word is no police station.
    return next !== undefined || isFullWord(word);
  }
  return (
    isNumber(word) ||
    isHouseLetter(word, next) ||
    isRelationAt(phrase, position)
  );
}

/** The number belongs to the words before it in "Gokul 2", "Gokul-2" and "Mango Thokku 500g". */
function ownsNumber(name: Run, rest: Word[]): boolean {
  if (!isRun(rest) || !isNumber(rest[0])) {
    return false;
  }
  const leadsToStreet = looksLikeAddress(rest) && textOf(rest).includes(' ');
  const mayBeHouse = name.length > 1 && !endsLine(lastOf(rest));
  return !rest[0].before.includes(' ') || !(leadsToStreet || mayBeHouse);
}

/** With no comma after it, a name is clear only if what follows cannot belong to it. */
function endsPlainly(name: Run, rest: Word[]): boolean {
  const [next, afterNext] = rest;
  if (!next || isRelationAt(rest, 0)) {
    return !POST_OFFICE.test(textOf(name));
  }
  // In "Suresh K 12 Main Road", K is an initial or a block.
  const mayBeInitial =
    !isNumber(next) &&
    !isOpener(next) &&
    next.after.includes(' ') &&
    afterNext?.key !== 'no';
  // A neighbourhood may stand before these: "Jayanagar 4th Block", "Rohini Sector 9".
  const mayFollowPlace =
    next.kind === 'landmark' ||
    FOLLOWS_PLACE.has(next.key) ||
    ORDINAL.test(afterNext?.key ?? '');
  if (mayBeInitial && !(BLOCK_LETTER.test(next.key) && next.after === ' ')) {
    return false;
  }
  if (mayBeInitial || mayFollowPlace) {
    return fullWordCount(name) === USUAL_NAME_WORDS;
  }
  return (
    !ownsNumber(name, rest) &&
    (isShop(name) || fullWordCount(name) < MOST_NAME_WORDS)
  );
}

/** In "Anu Thomas Kizhakkel House", the word before "House" is the house's, and perhaps more. */
function guessName(words: Run): Word[] {
  const place = words.findIndex(
    word => isAddressWord(word) || hasPlaceEnding(word),
  );
  if (place < 0 && words.length <= MOST_NAME_WORDS) {
    return words;
  }
  const guess = words.slice(0, words.findIndex(isFullWord) + USUAL_NAME_WORDS);
  const room = isAddressWord(words[place]) ? place - 1 : place;
  return (place < 0 || guess.length <= room) && fitsPerson(guess) ? guess : [];
}

/** Reads the name that a phrase starts with, if it may start with one. */
export function nameShapeOf(written: Word[]): NameShape | null {
  const phrase = written.slice(isCall(written[0]) ? 1 : 0);
  const end = phrase.findIndex(startsAddress);
  const head = end < 0 ? phrase : phrase.slice(0, end);
  const last = head.at(-1);
  const words =
    last?.kind === 'joining' && isFullWord(last) ? head.slice(0, -1) : head;
  if (!isRun(words) || fullWordCount(words) === 0) {
    return null;
  }
  if (readsAsName(words)) {
    return {words, isClear: endsPlainly(words, phrase.slice(head.length))};
  }
  const guess = guessName(words);
  return isRun(guess) && guess.some(isProper)
    ? {words: guess, isClear: false}
    : null;
}
