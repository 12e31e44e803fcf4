import {createLexicon, termsOf, wordSet} from '../../lexicon';
import {HOUSE_NAME_WORDS} from '../../words/addressWords';
import {
  FORMS_OF_ADDRESS,
  PREMISES_WORDS,
  RELATIONS,
  SHOP_WORDS,
  TRADE_WORDS,
} from '../../words/nameWords';
import {lastOf, type Run, type Word} from '../message';
import {hasPlaceEnding, isTitle} from '../phrases';
import {isProper} from '../wordKinds';

const RELATION = createLexicon([[true, termsOf(RELATIONS)]]);
const ENDS_HOUSE_NAME = wordSet(HOUSE_NAME_WORDS);
const CALLS = wordSet(FORMS_OF_ADDRESS);
const SHOPS = wordSet(SHOP_WORDS);
const PREMISES = wordSet(PREMISES_WORDS);
const TRADES = wordSet(TRADE_WORDS);
const INITIALS = /^(?:[a-z]|[A-Z]{1,2})$/;
const RELATION_WITHOUT_SLASH = /^[sdwc]o$/;

export const MOST_NAME_WORDS = 4;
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

export function isCall(word?: Word): boolean {
  return CALLS.has(word?.key ?? '');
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

export function isFullWord(word: Word): boolean {
  return !isTitle(word) && !INITIALS.test(word.text);
}

/** How many words a name has without its titles and initials. */
export function fullWordCount(words: Word[]): number {
  return words.filter(isFullWord).length;
}

export function fitsPerson(words: Word[]): boolean {
  return words
    .filter(isFullWord)
    .every(
      (word, position) =>
        (isProper(word) && !hasPlaceEnding(word)) ||
        word.kind === 'filler' ||
        (position === 0 && ENDS_HOUSE_NAME.has(word.key)),
    );
}

export function readsAsName(words: Run): boolean {
  return isShop(words)
    ? fullWordCount(words) <= MOST_SHOP_WORDS
    : fullWordCount(words) <= MOST_NAME_WORDS &&
        fitsPerson(words) &&
        words.some(isProper);
}
