import {createLexicon, termsOf, wordSet} from '../../lexicon';
import type {PlaceTest} from '../../pinDirectory';
import {BUILDING_WORDS, OPENING_TERMS} from '../../words/addressWords';
import {
  endsLine,
  isFree,
  lastOf,
  wordAfter,
  wordBefore,
  type Message,
  type Run,
  type Word,
} from '../message';
import {
  fullWordCount,
  isRelationAt,
  isShop,
  USUAL_NAME_WORDS,
} from './nameParts';
import {isNumber, isOpener, isProper, isTalk} from '../wordKinds';

const BUILDINGS = wordSet(BUILDING_WORDS);
const OPENINGS = createLexicon([[true, termsOf(OPENING_TERMS)]]);
const NO_MARK = /^(?: {1,2}|-)$/;

function isOfAddress({words}: Message, word: Word): boolean {
  return isFree(word)
    ? !isRelationAt(words, word.index)
    : word.role === 'place' || word.role === 'pin';
}

/** A name with no mark around it may hold a word of the talk or the address beside it. */
function mayHoldStrayWord(
  message: Message,
  name: Run,
  isPlace: PlaceTest,
): boolean {
  const previous = NO_MARK.test(name[0].before)
    ? wordBefore(message, name)
    : undefined;
  const next = NO_MARK.test(lastOf(name).after)
    ? wordAfter(message, name)
    : undefined;
  const touchesAddress = [previous, next].some(
    word => word && isOfAddress(message, word),
  );
  const followsTalk =
    previous?.role === 'dropped' && isTalk(previous) && previous.key !== 'is';
  const mayBeLonger =
    isShop(name) ||
    (!previous && next && OPENINGS.matchAt(message.words, next.index));
  const isLong = fullWordCount(name) > USUAL_NAME_WORDS + (mayBeLonger ? 1 : 0);
  return (
    (touchesAddress || followsTalk) &&
    (isLong || name.some(word => isPlace(word.text)))
  );
}

/** "Ravi (Bunty)", "Ravi / Asha" and "Name: Rao, Asha" go on, and a surname such as Kota is also a town. */
function mayGoOn(name: Run, next: Word): boolean {
  if (!isFree(next)) {
    return next.role === 'place' && next.before === ' ';
  }
  const mark = next.before.trim();
  const isHalfAnswer = name.length === 1 && next.label === 'name';
  // A lone number counts goods: "Rose Quartz - 2".
  const closesLine =
    endsLine(next) && (isHalfAnswer || (mark === '-' && isNumber(next)));
  return closesLine || mark === '(' || (mark === '/' && isProper(next));
}

/** "M" before a phone may mean mobile, and "h" may mean hai. */
function mayEndInFalseInitial(name: Run, next?: Word): boolean {
  const last = lastOf(name);
  return last.text === 'h' || (last.key === 'm' && next?.role === 'phone');
}

/** In Kerala, "(H)" follows the name of a house. */
function marksHouse(word: Word): boolean {
  return (
    isNumber(word) ||
    isOpener(word) ||
    BUILDINGS.has(word.key) ||
    word.key === 'h'
  );
}

/** Where the rest names no house or village, a name of unusual length may be or hold it. */
function mayHoldHouse({words}: Message, name: Run): boolean {
  const count = fullWordCount(name);
  if (name[0].label === 'name' || isShop(name) || count === USUAL_NAME_WORDS) {
    return false;
  }
  const rest = words.filter(isFree);
  return (
    rest.length === 0 || !(endsLine(lastOf(name)) || rest.some(marksHouse))
  );
}

/** Whether a name may truly start or end at another word than it seems to. */
export function hasUnclearEdge(
  message: Message,
  name: Run,
  isPlace: PlaceTest,
): boolean {
  const next = endsLine(lastOf(name)) ? undefined : wordAfter(message, name);
  return (
    mayHoldStrayWord(message, name, isPlace) ||
    mayEndInFalseInitial(name, next) ||
    mayHoldHouse(message, name) ||
    (next !== undefined && mayGoOn(name, next))
  );
}
