import {CITIES} from '../../cities';
import {soundOf} from '../../lexicon';
import type {PinRef} from '../../pinDirectory';
import {
  claimsNextName,
  isDistrictLabel,
  isSameTown,
  knownTowns,
  type Town,
} from '../knownTowns';
import {addressStart, touchesPlace} from '../mentions';
import {
  isRun,
  lastOf,
  startsLine,
  take,
  wordAfter,
  wordsWhile,
  type Message,
  type Run,
} from '../message';
import {freePhrases, SEPARATOR, textOf} from '../phrases';
import {isNumber, isOpener, isProper} from '../wordKinds';

const MOST_TOWN_WORDS = 2;
const MOST_DISTRICT_WORDS = 3;
const LATIN = /^[a-z]/;

function labelledTown(phrases: Run[]): Town | undefined {
  const words = phrases.find(phrase => phrase[0].label === 'city');
  return words && {words, labels: []};
}

/** The PIN's own city, or else the last town that is not called a district. */
function bestKnownTown(known: Town[], record?: PinRef): Town | undefined {
  const towns = known.filter(town => !town.labels.some(isDistrictLabel));
  const place = record?.place ?? '';
  const own = CITIES.find(place)
    ? towns.filter(town => isSameTown(town, place))
    : [];
  // Of "New Delhi, Delhi", the longer name is the town's.
  return own.find(town => town.words.length > 1) ?? own.at(-1) ?? towns.at(-1);
}

/** The name in "Dist Kangra" or "Kollam District". */
function districtIn(phrase: Run): Town[] {
  const position = phrase.findIndex(isDistrictLabel);
  if (position < 0) {
    return [];
  }
  const words =
    position === phrase.length - 1
      ? phrase.slice(0, position)
      : wordsWhile(phrase, position + 1, word => !isOpener(word));
  const isName = words.some(isProper) && words.length <= MOST_DISTRICT_WORDS;
  return isRun(words) && isName
    ? [{words, labels: phrase.slice(position, position + 1)}]
    : [];
}

function soundsLike(key: string, town: string): boolean {
  const sound = soundOf(town);
  return sound.length > 2 && soundOf(key) === sound;
}

function isBeforeStateOrPin(message: Message, phrase: Run): boolean {
  const after = wordAfter(message, phrase);
  // The number of a form's next item may stand between.
  const isItemNumber = after?.role === 'dropped' && isNumber(after);
  const next = isItemNumber ? wordAfter(message, [after]) : after;
  return (
    next?.role === 'pin' ||
    next?.role === 'place' ||
    next?.label === 'pin' ||
    next?.label === 'state'
  );
}

/** A town that no list knows is the last name before the state or the PIN. */
function townByPosition(
  message: Message,
  phrases: Run[],
  record?: PinRef,
): Town | undefined {
  const phrase = phrases.find(each => isBeforeStateOrPin(message, each));
  if (!phrase) {
    return undefined;
  }
  const last = lastOf(phrase);
  const place = record?.place ?? '';
  if (soundsLike(last.key, place) && !claimsNextName(phrase.slice(0, -1))) {
    return {words: [last], labels: []};
  }
  // In a large city, an unknown name there is a neighbourhood.
  const isInCity =
    CITIES.find(place)?.state !== undefined && LATIN.test(last.key);
  const isBareName =
    phrase.length <= MOST_TOWN_WORDS &&
    phrase.every(
      word => isProper(word) || (word.kind === 'filler' && word.key.length > 2),
    );
  return isBareName && !isInCity ? {words: phrase, labels: []} : undefined;
}

/** A name with the PIN, or on a line of its own, outranks a post office named before it. */
function townAfterPostOffice(
  message: Message,
  known: Town[],
  placed?: Town,
): Town | undefined {
  if (!placed) {
    return undefined;
  }
  const next = wordAfter(message, placed.words);
  const isSetAsTown =
    startsLine(placed.words[0]) ||
    (next?.role === 'pin' && !SEPARATOR.test(next.before));
  const areAllOffices = known.every(
    ({words}) =>
      !CITIES.find(textOf(words)) && words[0].index < placed.words[0].index,
  );
  return isSetAsTown && areAllOffices ? placed : undefined;
}

/** Takes the town in the customer's spelling, with any repeat, so that it is printed once. */
export function takeTown(
  message: Message,
  record: PinRef | undefined,
  hasName: boolean,
): string {
  const all = freePhrases(message);
  const start = addressStart(all);
  // Anand is a town, but at the top of a message it is a person.
  const mayBeName = (phrase: Run): boolean =>
    phrase[0].label === 'name' ||
    (hasName && phrase === all[0] && phrase[0].index < start);
  const phrases = all.filter(phrase => !mayBeName(phrase));
  const known = knownTowns(
    all.filter(
      phrase =>
        !mayBeName(phrase) ||
        touchesPlace(message, phrase) ||
        CITIES.find(textOf(phrase)),
    ),
    record,
  );

  const placed = townByPosition(message, phrases, record);
  const town =
    labelledTown(phrases) ??
    townAfterPostOffice(message, known, placed) ??
    bestKnownTown(known, record) ??
    known.at(-1) ??
    phrases.flatMap(districtIn).at(0) ??
    placed;
  if (!town) {
    return '';
  }
  const name = textOf(town.words);
  for (const {words, labels} of [
    town,
    ...known.filter(other => isSameTown(other, name)),
  ]) {
    take(labels, 'label');
    take(words, 'place');
  }
  return name;
}
