import {CITIES, TOWN_STARTS} from '../../cities';
import {wordSet} from '../../lexicon';
import type {PinRef} from '../../pinDirectory';
import {TOWN_SIDES} from '../../words/placeWords';
import {addressStart, isBeforeStateOrPin} from '../mentions';
import {
  isFree,
  isRun,
  lastOf,
  wordsWhile,
  type Message,
  type Run,
  type Word,
} from '../message';
import {isProper} from '../wordKinds';
import {isCityLabel, MOST_TOWN_WORDS, type Town} from './townAt';

const SIDES = wordSet(TOWN_SIDES);
/** Any more are likely a neighbourhood and its town. */
const MOST_BARE_WORDS = 2;
const LATIN = /^[a-z]/;

/**
 * The phrase in which the address runs out, at a phone, a label or the end. With nobody named
 * above the address it may be a signature, and with no street before it, a house.
 */
function closingPhrase({words}: Message, phrases: Run[]): Word[] {
  const start = addressStart(phrases);
  const address = wordsWhile(words, start, isFree);
  const closing = phrases.find(phrase => lastOf(phrase) === address.at(-1));
  return closing &&
    words.slice(0, start).some(isFree) &&
    address
      .slice(0, -closing.length)
      .some(word => word.kind === 'area' || isProper(word))
    ? closing
    : [];
}

function endsStreet(word: Word, previous?: Word): boolean {
  return (
    (word.kind === 'area' || word.key === 'street') &&
    !SIDES.has(word.key) &&
    (isProper(previous) || previous?.kind === 'area')
  );
}

function isNameWord(word: Word): boolean {
  return isProper(word) || (word.kind === 'filler' && word.key.length > 2);
}

/** Words that are a name, with no more than "City", "New" or "East" beside it. */
function bareTown(phrase: Word[], mostNameWords: number): Town | undefined {
  const labels = phrase.slice(0, 1).filter(isCityLabel);
  const words = phrase.slice(labels.length);
  const name = words.filter(
    (word, position) => !(position === 0 ? TOWN_STARTS : SIDES).has(word.key),
  );
  const most = labels.length > 0 ? MOST_TOWN_WORDS : mostNameWords;
  const isBare = isRun(name) && name.length <= most && name.every(isNameWord);
  return isBare && isRun(words) ? {words, labels} : undefined;
}

/** In a large city, an unknown name is a neighbourhood, unless its script hides the city's. */
function unlessInCity(town?: Town, record?: PinRef): Town | undefined {
  const isInCity = CITIES.find(record?.place ?? '')?.state !== undefined;
  return town && isInCity && LATIN.test(town.words[0].key) ? undefined : town;
}

/** A town that no list knows stands alone before the state or the PIN, or else ends the address. */
export function placedTown(
  message: Message,
  phrases: Run[],
  record?: PinRef,
): Town | undefined {
  const open = phrases.filter(([first]) => first.label !== 'landmark');
  const beforePin = open.find(each => isBeforeStateOrPin(message, each)) ?? [];
  const closing = closingPhrase(message, open);
  // Outside a form's answer, two names at the end may be a signature.
  const mostClosingWords =
    closing[0]?.label === 'address' ? MOST_BARE_WORDS : 1;
  return unlessInCity(
    bareTown(beforePin, MOST_BARE_WORDS) ?? bareTown(closing, mostClosingWords),
    record,
  );
}

/** With no comma, a town may follow "Station Road", but what follows "opp Hotel" is the hotel. */
export function townAfterStreet(
  message: Message,
  phrases: Run[],
  record?: PinRef,
): Town | undefined {
  const phrase: Word[] =
    phrases.find(each => isBeforeStateOrPin(message, each)) ?? [];
  const streetEnd = phrase
    .map((word, position) => endsStreet(word, phrase[position - 1]))
    .lastIndexOf(true);
  return unlessInCity(bareTown(phrase.slice(streetEnd + 1), 1), record);
}
