import {CITIES} from '../../cities';
import {createLexicon, termsOf, wordSet} from '../../lexicon';
import {statesOf, type PinRef} from '../../pinDirectory';
import {STATE_CODE_LENGTH, STATES} from '../../states';
import {COUNTRY_NAMES, STATE_WORDS} from '../../words/placeWords';
import {
  addressStart,
  mentionsOf,
  touchesPlace,
  type Mention,
} from '../mentions';
import {take, type Message} from '../message';
import {freePhrases, textOf} from '../phrases';
import {isOpener} from '../wordKinds';

const COUNTRY = createLexicon([[true, termsOf(COUNTRY_NAMES)]]);
const STATE_LABELS = wordSet(STATE_WORDS);

/** "India" on its own or after a place, but not in "Bank of India" or "Bharat Nagar". */
function dropCountry(message: Message): void {
  for (const {words, leading, following} of mentionsOf(
    COUNTRY,
    freePhrases(message),
  )) {
    const followsPlace = leading.some((_, start) => {
      const text = textOf(leading.slice(start));
      return STATES.find(text) ?? CITIES.find(text);
    });
    const standsAlone =
      leading.length === 0 && words[0].index > 0 && words[0].label !== 'name';
    if (following.length === 0 && (standsAlone || followsPlace)) {
      take(words, 'place');
    }
  }
}

/** "Punjab National Bank", "Delhi Road" and "Bank of Maharashtra" name no state. */
function isPartOfName({leading, following}: Mention<string>): boolean {
  const [next] = following;
  const endsThere =
    !next ||
    STATE_LABELS.has(next.key) ||
    next.kind === 'postal' ||
    next.kind === 'joining' ||
    CITIES.find(textOf(following));
  return !endsThere || leading.at(-1)?.key === 'of';
}

/** A state that the PIN does not confirm must be written where a state belongs. */
function standsAsState(
  message: Message,
  {words, leading}: Mention<string>,
): boolean {
  const previous = leading.at(-1);
  const followsCity = CITIES.find(previous?.key ?? '') !== undefined;
  if (words[0].kind === 'joining' || isOpener(previous)) {
    return false;
  }
  if (isCode(words)) {
    return (
      followsCity ||
      (previous ? touchesPlace(message, words) && words.length > 1 : true)
    );
  }
  return followsCity || !leading.some(word => word.kind === 'landmark');
}

function isCode(words: {key: string}[]): boolean {
  return words.map(word => word.key).join('').length <= STATE_CODE_LENGTH;
}

function isState(
  message: Message,
  mention: Mention<string>,
  start: number,
  record?: PinRef,
): boolean {
  const {words, meaning} = mention;
  const {label, index} = words[0];
  if (label === 'state') {
    return true;
  }
  // Before the address, "M.P." is somebody's initials.
  const isInitials =
    isCode(words) && index < start && !touchesPlace(message, words);
  if (isInitials || isPartOfName(mention)) {
    return false;
  }
  const isConfirmed =
    record !== undefined && statesOf(record).includes(meaning);
  return isConfirmed || standsAsState(message, mention);
}

/** Takes the state that the customer wrote, and returns its English name. */
export function takeState(message: Message, record?: PinRef): string {
  dropCountry(message);
  const phrases = freePhrases(message);
  const start = addressStart(phrases);
  const mentions = mentionsOf(STATES, phrases).filter(mention =>
    isState(message, mention, start, record),
  );
  // Delhi and Chandigarh are towns as well, and are left for that step.
  const plain = mentions.filter(
    ({words}) => words[0].label === 'state' || !CITIES.find(textOf(words)),
  );
  const state = (plain.at(-1) ?? mentions.at(-1))?.meaning ?? '';
  for (const {words, leading, following} of plain.filter(
    ({meaning}) => meaning === state,
  )) {
    const neighbours = [...leading.slice(-1), ...following.slice(0, 1)];
    take(
      [...words, ...neighbours.filter(word => STATE_LABELS.has(word.key))],
      'place',
    );
  }
  return state;
}
