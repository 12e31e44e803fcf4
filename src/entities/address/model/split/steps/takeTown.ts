import {CITIES, findCity} from '../../cities';
import {keyOf} from '../../lexicon';
import type {PinRef} from '../../pinDirectory';
import {addressStart, touchesPlace} from '../mentions';
import {isRun, take, wordsWhile, type Message, type Run} from '../message';
import {freePhrases, textOf} from '../phrases';
import {knownTowns} from '../town/knownTowns';
import {placedTown, townAfterStreet} from '../town/placedTown';
import {isDistrictLabel, MOST_TOWN_WORDS, type Town} from '../town/townAt';
import {isOpener, isProper} from '../wordKinds';

function isSameTown({words}: Town, name: string): boolean {
  const city = CITIES.find(name);
  return city
    ? city === CITIES.find(textOf(words))
    : keyOf(name) === keyOf(textOf(words));
}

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
  const last = own.at(-1) ?? towns.at(-1);
  const name = textOf(last?.words ?? []);
  // Of "New Delhi, Delhi", the longer name is the town's.
  return (
    towns.find(town => town.words.length > 1 && isSameTown(town, name)) ?? last
  );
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
  const isName = words.some(isProper) && words.length <= MOST_TOWN_WORDS;
  return isRun(words) && isName
    ? [{words, labels: phrase.slice(position, position + 1)}]
    : [];
}

/** The directory's place may be only a post office, and a name written after it is then the town. */
function outranks(placed: Town, known: Town[], record?: PinRef): boolean {
  return known.every(
    town =>
      town.words[0].index < placed.words[0].index &&
      !findCity(textOf(town.words)) &&
      !(town.labels.length === 0 && isSameTown(town, record?.district ?? '')),
  );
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
    message,
    all.filter(
      phrase =>
        !mayBeName(phrase) ||
        touchesPlace(message, phrase) ||
        CITIES.find(textOf(phrase)),
    ),
    record,
  );

  const placed = placedTown(message, phrases, record);
  const town =
    labelledTown(phrases) ??
    (placed && outranks(placed, known, record) ? placed : undefined) ??
    bestKnownTown(known, record) ??
    known.at(-1) ??
    phrases.flatMap(districtIn).at(0) ??
    townAfterStreet(message, phrases, record);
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
