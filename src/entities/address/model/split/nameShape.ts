import {createLexicon, termsOf, wordSet} from '../lexicon';
import {HOUSE_NAME_WORDS} from '../words/addressWords';
import {
  FORMS_OF_ADDRESS,
  PREMISES_WORDS,
  RELATIONS,
  SHOP_WORDS,
  TRADE_WORDS,
  WORDS_AFTER_PLACE,
} from '../words/nameWords';
import {endsLine, isRun, lastOf, type Run, type Word} from './message';
import {hasPlaceEnding, isTitle, looksLikeAddress, textOf} from './phrases';
import {isAddressWord, isNumber, isOpener, isProper} from './wordKinds';

/** The words at the start of a phrase that could be a name. */
export interface NameShape {
  words: Run;
  /** Whether it reads as a name and nothing else, and plainly ends where it does. */
  isClear: boolean;
}

const RELATION = createLexicon([[true, termsOf(RELATIONS)]]);
const ENDS_HOUSE_NAME = wordSet(HOUSE_NAME_WORDS);
const SHOPS = wordSet(SHOP_WORDS);
const PREMISES = wordSet(PREMISES_WORDS);
const TRADES = wordSet(TRADE_WORDS);
const CALLS = wordSet(FORMS_OF_ADDRESS);
const FOLLOWS_PLACE = wordSet(WORDS_AFTER_PLACE);
const INITIALS = /^(?:[a-z]|[A-Z]{1,2})$/;
const RELATION_WITHOUT_SLASH = /^[sdwc]o$/;
/** "Pala P.O" is a post office, though "Thomas P.O" is a man. */
const POST_OFFICE = /\bp\W{0,2}o\b/i;
const BLOCK_LETTER = /^[a-h]$/;
const ORDINAL = /^(?:st|nd|rd|th)$/;
const MOST_NAME_WORDS = 4;
const MOST_SHOP_WORDS = 7;
/** A given name and a surname. */
export const USUAL_NAME_WORDS = 2;

/** "S/O", "C/O" and their like. A message that opens with "C. O. Thomas" has initials. */
export function isRelationAt(words: Word[], position: number): boolean {
  const word = words[position];
  const isInitials = word?.index === 0 && word.after.includes('.');
  const lacksSlash =
    word?.before === ' ' &&
    RELATION_WITHOUT_SLASH.test(word.key) &&
    word.after === ' ' &&
    isProper(words[position + 1]);
  return (
    lacksSlash ||
    (!isInitials && RELATION.matchAt(words, position) !== undefined)
  );
}

function isTrade({key, kind}: Word): boolean {
  return kind === 'goods' || TRADES.has(key) || SHOPS.has(key);
}

export function isShop(words: Run): boolean {
  const {key} = lastOf(words);
  const endsAsShop =
    SHOPS.has(key) || (PREMISES.has(key) && words.slice(1, -1).some(isTrade));
  const hasMessrs = words[0].key === 'm' && words[0].after === '/';
  return hasMessrs || (words.length > 1 && endsAsShop);
}

function isFullWord(word: Word): boolean {
  return !isTitle(word) && !INITIALS.test(word.text);
}

/** How many words a name has without its titles and initials. */
export function fullWordCount(words: Word[]): number {
  return words.filter(isFullWord).length;
}

function fitsPerson(word: Word, _: number, words: Word[]): boolean {
  const isPlain = isProper(word)
    ? !hasPlaceEnding(word)
    : ENDS_HOUSE_NAME.has(word.key) && word === words.find(isFullWord);
  return isPlain || word.kind === 'filler' || !isFullWord(word);
}

function readsAsName(words: Run): boolean {
  return isShop(words)
    ? fullWordCount(words) <= MOST_SHOP_WORDS
    : fullWordCount(words) <= MOST_NAME_WORDS &&
        words.every(fitsPerson) &&
        words.some(isProper);
}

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
  return (place < 0 || guess.length <= room) && guess.every(fitsPerson)
    ? guess
    : [];
}

/** Reads the name that a phrase starts with, if it may start with one. */
export function nameShapeOf(written: Word[]): NameShape | null {
  const phrase = written.slice(CALLS.has(written[0]?.key ?? '') ? 1 : 0);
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
