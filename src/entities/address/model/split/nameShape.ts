import {createLexicon, termsOf, wordSet} from '../lexicon';
import {RELATIONS, SHOP_WORDS, WORDS_AFTER_PLACE} from '../words/nameWords';
import {isRun, lastOf, type Run, type Word} from './message';
import {hasPlaceEnding, isTitle} from './phrases';
import {isAddressWord, isNumber, isOpener, isProper} from './wordKinds';

/** The words at the start of a phrase that could be a name. */
export interface NameShape {
  words: Run;
  /** Whether it reads as a name and nothing else, and plainly ends where it does. */
  isClear: boolean;
}

const RELATION = createLexicon([[true, termsOf(RELATIONS)]]);
const SHOPS = wordSet(SHOP_WORDS);
const FOLLOWS_PLACE = wordSet(WORDS_AFTER_PLACE);
const INITIALS = /^(?:[a-z]|[A-Z]{1,2})$/;
const ORDINAL = /^(?:st|nd|rd|th)$/;
const MOST_NAME_WORDS = 4;
const MOST_SHOP_WORDS = 7;
/** A given name and a surname. */
export const USUAL_NAME_WORDS = 2;

/** "S/O", "C/O" and their like. "S. O. Thomas" has initials instead. */
export function isRelationAt(words: Word[], position: number): boolean {
  const isInitials =
    position === 0 && words[0]?.after.includes('.') && words[0].index === 0;
  return !isInitials && RELATION.matchAt(words, position) !== undefined;
}

export function isShop(words: Word[]): boolean {
  const hasMessrs = words[0]?.key === 'm' && words[0].after === '/';
  return hasMessrs || (words.length > 1 && SHOPS.has(words.at(-1)?.key ?? ''));
}

/** How many words a name has without its titles and initials. */
export function fullWordCount(words: Word[]): number {
  return words.filter(word => !isTitle(word) && !INITIALS.test(word.text))
    .length;
}

function fitsPerson(word: Word): boolean {
  const isPlain =
    (isProper(word) && !hasPlaceEnding(word)) || word.kind === 'filler';
  return isPlain || isTitle(word) || INITIALS.test(word.text);
}

function readsAsName(words: Word[]): boolean {
  const count = fullWordCount(words);
  return isShop(words)
    ? count <= MOST_SHOP_WORDS
    : count > 0 && count <= MOST_NAME_WORDS && words.every(fitsPerson);
}

/** Whether the address starts at a word: "Flat 2", "B-304", "near", "S/O". */
function startsAddress(phrase: Run, word: Word, position: number): boolean {
  const next = phrase[position + 1];
  const isNumbered = isNumber(next) || next?.kind === 'numbered';
  if (word.kind === 'numbered') {
    return (
      position === 0 ||
      isNumbered ||
      (next !== undefined && next.key.length <= 2)
    );
  }
  const isBlock =
    word.key.length <= 2
      ? isNumbered
      : word.key.length === 3 && isNumber(next) && !word.after.includes(' ');
  const isBlockOfHouse =
    isBlock && (isNumber(next) || next?.key === 'no' || next?.key === 'नं');
  return (
    isNumber(word) ||
    (isOpener(word) &&
      !(INITIALS.test(word.text) && (!next || position === 0))) ||
    isBlockOfHouse ||
    isRelationAt(phrase, position)
  );
}

/** With no comma after it, a name is clear only if what follows cannot belong to it. */
function endsPlainly(name: Run, rest: Word[]): boolean {
  const [next, afterNext] = rest;
  if (!next || isRelationAt(rest, 0)) {
    return true;
  }
  const count = fullWordCount(name);
  // In "Suresh K 12 Main Road", K is an initial or a block.
  if (
    !isNumber(next) &&
    !isOpener(next) &&
    next.after === ' ' &&
    isNumber(afterNext)
  ) {
    return false;
  }
  // A neighbourhood may stand before these: "Jayanagar 4th Block", "Rohini Sector 9".
  const mayFollowPlace =
    next.kind === 'landmark' ||
    ORDINAL.test(afterNext?.key ?? '') ||
    FOLLOWS_PLACE.has(next.key);
  if (mayFollowPlace) {
    return count === USUAL_NAME_WORDS;
  }
  const isBuildingNumber = isNumber(next) && rest.length === 1;
  return !isBuildingNumber && (isShop(name) || count < MOST_NAME_WORDS);
}

/** Reads the name that a phrase starts with, if it may start with one. */
export function nameShapeOf(phrase: Run): NameShape | null {
  const end = phrase.findIndex((word, position) =>
    startsAddress(phrase, word, position),
  );
  const head = end < 0 ? phrase : phrase.slice(0, end);
  const words =
    head.at(-1)?.kind === 'joining' && end > 0 ? head.slice(0, -1) : head;
  if (!isRun(words) || fullWordCount(words) === 0) {
    return null;
  }
  if (readsAsName(words)) {
    return {words, isClear: endsPlainly(words, phrase.slice(head.length))};
  }
  // In "Anu Thomas Kizhakkel House", the word before "House" is the house's.
  const place = words.findIndex(
    word => isAddressWord(word) || hasPlaceEnding(word),
  );
  if (place < 0 && words.length <= MOST_NAME_WORDS) {
    return words.some(isProper) ? {words, isClear: false} : null;
  }
  const titles = words.findIndex(word => fullWordCount([word]) > 0);
  const guess = words.slice(0, titles + USUAL_NAME_WORDS);
  const room = isAddressWord(words[place]) ? place - 1 : place;
  const hasRoom = place < 0 || guess.length <= room;
  return hasRoom && isRun(guess) && isProper(lastOf(guess))
    ? {words: guess, isClear: false}
    : null;
}
