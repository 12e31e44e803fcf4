import {CITIES} from '../../cities';
import {createLexicon, keyOf, termsOf, wordSet} from '../../lexicon';
import {statesOf, type PinRef} from '../../pinDirectory';
import {findState, STATES} from '../../states';
import {COUNTRY_NAMES, STATE_WORDS} from '../../words/placeWords';
import {
  addressStart,
  mentionsOf,
  touchesPlace,
  type Mention,
} from '../mentions';
import {
  isFree,
  take,
  wordAfter,
  type Message,
  type Run,
  type Word,
} from '../message';
import {freePhrases, textOf} from '../phrases';
import {isOpener, isProper} from '../wordKinds';

const COUNTRY = createLexicon([[true, termsOf(COUNTRY_NAMES)]]);
const STATE_LABELS = wordSet(STATE_WORDS);
const LONGEST_SHORT_FORM = 3;
const CODE_IN_CAPITALS = /^(?!OR)[A-Z]+$/;

/** "India" on its own or after a place, but not in "Bank of India" or "Bharat Nagar". */
export function takeCountry(message: Message): void {
  const phrases = freePhrases(message);
  const start = addressStart(phrases);
  for (const {words, leading, following} of mentionsOf(COUNTRY, phrases)) {
    const followsPlace = leading
      .map((_, position) => textOf(leading.slice(position)))
      .some(text => STATES.find(text) ?? CITIES.find(text));
    const standsAlone =
      leading.length === 0 &&
      words[0].index > start &&
      words[0].label !== 'name';
    if (following.length === 0 && (standsAlone || followsPlace)) {
      take(words, 'place');
    }
  }
}

/** "Punjab National Bank", "Delhi Road" and "Bank of Maharashtra" name no state. */
function isPartOfName({leading, following}: Mention<string>): boolean {
  const [next] = following;
  const endsThere =
    following.every(word => word.kind === 'joining') ||
    next?.kind === 'postal' ||
    STATE_LABELS.has(next?.key ?? '') ||
    CITIES.find(textOf(following)) !== undefined;
  return !endsThere || leading.at(-1)?.key === 'of';
}

function isShortForm({words, meaning}: Mention<string>): boolean {
  const letters = words.map(word => word.key).join('');
  return letters.length <= LONGEST_SHORT_FORM && letters !== keyOf(meaning);
}

function isTown(word: Word | undefined, record?: PinRef): boolean {
  const key = word?.key ?? '';
  const ownTowns = record ? [record.place, record.district].map(keyOf) : [];
  return CITIES.find(key) !== undefined || ownTowns.includes(key);
}

/** A state that the PIN does not confirm must be written where a state belongs. */
function standsAsState(
  message: Message,
  mention: Mention<string>,
  record?: PinRef,
): boolean {
  const {words, leading, meaning} = mention;
  const previous = leading.at(-1);
  const isConfirmed =
    record !== undefined && statesOf(record).includes(meaning);
  // "ka" and "as" are codes of states too.
  const isPlainWord =
    words[0].kind === 'joining' &&
    !(CODE_IN_CAPITALS.test(words[0].text) && touchesPlace(message, words));
  if (!isConfirmed && (isPlainWord || isOpener(previous))) {
    return false;
  }
  if (!previous || isTown(previous, record)) {
    return true;
  }
  if (isShortForm(mention)) {
    return (
      touchesPlace(message, words) &&
      (isConfirmed || words.length > 1 || CODE_IN_CAPITALS.test(words[0].text))
    );
  }
  // "Hotel Rajasthan" in the middle of an address names no state.
  const mayEndAddress =
    isProper(previous) || !isFree(wordAfter(message, words));
  return (
    isConfirmed ||
    (mayEndAddress && !leading.some(word => word.kind === 'landmark'))
  );
}

/** A misspelt state is known only where it stands alone beside the PIN. */
function misspeltStates(message: Message, phrases: Run[]): Mention<string>[] {
  return phrases
    .filter(words => words[0].label === 'state' || touchesPlace(message, words))
    .flatMap(words => {
      const meaning = findState(textOf(words));
      return meaning ? {meaning, words, leading: [], following: []} : [];
    });
}

function stateMentions(message: Message, record?: PinRef): Mention<string>[] {
  const phrases = freePhrases(message);
  const start = addressStart(phrases);
  const spelt = mentionsOf(STATES, phrases);
  const mentions = spelt.length > 0 ? spelt : misspeltStates(message, phrases);
  return mentions.filter(mention => {
    const {label, index} = mention.words[0];
    // Above the address, "M.P." is somebody's initials.
    const isInitials =
      isShortForm(mention) &&
      index < start &&
      !touchesPlace(message, mention.words);
    return (
      label === 'state' ||
      (!isInitials &&
        !isPartOfName(mention) &&
        standsAsState(message, mention, record))
    );
  });
}

/** Delhi and Puducherry are left for the town's step, unless the PIN is of another district in them. */
function isTownToo(
  {words, meaning}: Mention<string>,
  record?: PinRef,
): boolean {
  const city = CITIES.find(textOf(words));
  const isElsewhere =
    record !== undefined &&
    statesOf(record).includes(meaning) &&
    ![record.place, record.district].some(name => CITIES.find(name) === city);
  return city !== undefined && words[0].label !== 'state' && !isElsewhere;
}

/** Takes the state that the customer wrote, and returns its English name. */
export function takeState(message: Message, record?: PinRef): string {
  takeCountry(message);
  const mentions = stateMentions(message, record);
  const plain = mentions.filter(mention => !isTownToo(mention, record));
  const state = (plain.at(-1) ?? mentions.at(-1))?.meaning ?? '';
  for (const mention of mentions.filter(({meaning}) => meaning === state)) {
    const {words, leading, following} = mention;
    const neighbours = [...leading.slice(-1), ...following.slice(0, 1)];
    take(
      neighbours.filter(word => STATE_LABELS.has(word.key)),
      'label',
    );
    take(isTownToo(mention, record) ? [] : words, 'place');
  }
  return state;
}
