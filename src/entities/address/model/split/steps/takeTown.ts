import {CITIES} from '../../cities';
import {createLexicon, keyOf, wordSet} from '../../lexicon';
import type {PinRef} from '../../pinDirectory';
import {CITY_WORDS, DISTRICT_WORDS, TOWN_PARTS} from '../../words/placeWords';
import {
  addressStart,
  mentionsOf,
  touchesPlace,
  type Mention,
} from '../mentions';
import {
  isRun,
  lastOf,
  take,
  wordAfter,
  wordsWhile,
  type Message,
  type Run,
  type Word,
} from '../message';
import {freePhrases, textOf} from '../phrases';
import {isOpener, isProper} from '../wordKinds';

const CITY_LABELS = wordSet(CITY_WORDS);
const DISTRICT_LABELS = wordSet(DISTRICT_WORDS);
const PARTS = wordSet(TOWN_PARTS);
const MOST_TOWN_WORDS = 2;
const LATIN = /^[a-z]/;
const UNSTEADY_LETTERS = /[aeiouyh ]|(.)(?=\1)/g;

function isDistrictLabel(word?: Word): boolean {
  return DISTRICT_LABELS.has(word?.key ?? '');
}

function isSameTown(one: string, other: string): boolean {
  const city = CITIES.find(one);
  return city ? city === CITIES.find(other) : keyOf(one) === keyOf(other);
}

/** The town with its part, as in "Thane West". "Delhi Road" and "PO Alwar" give none. */
function townWordsOf({words, leading, following}: Mention<unknown>): Word[] {
  const previous = leading.at(-1);
  const [next, afterNext] = following;
  const isOwned =
    isOpener(previous) &&
    previous?.kind !== 'numbered' &&
    (leading.length === 1 || previous?.key !== 'po');
  if (isOwned || previous?.key === 'of') {
    return [];
  }
  if (next && !afterNext) {
    return PARTS.has(next.key)
      ? [...words, next]
      : words.filter(() => next.kind === 'filler' || next.kind === 'joining');
  }
  return !next || isOpener(next) || next.kind === 'joining' ? words : [];
}

/** Towns that are well known, or that the directory gives for the PIN. */
function knownTowns(message: Message, phrases: Run[], record?: PinRef): Run[] {
  const own = createLexicon([
    [true, record ? [record.place, record.district].map(keyOf) : []],
  ]);
  const listed = mentionsOf(CITIES, phrases);
  const listedWords = new Set(listed.flatMap(mention => mention.words));
  const local = mentionsOf(own, phrases).filter(
    ({words}) => !words.some(word => listedWords.has(word)),
  );
  return [...listed, ...local]
    .map(townWordsOf)
    .filter(isRun)
    .filter(town => town[0].label !== 'name' || touchesPlace(message, town))
    .sort((a, b) => a[0].index - b[0].index);
}

/** The name in "Dist Kangra" or "Kollam District". */
function takeDistrict(phrases: Run[]): Word[] | undefined {
  for (const phrase of phrases) {
    const position = phrase.findIndex(isDistrictLabel);
    const after =
      position < 0
        ? []
        : wordsWhile(phrase, position + 1, word => !isOpener(word));
    const before = position === phrase.length - 1 ? phrase.slice(0, -1) : [];
    const name = after.length > 0 ? after : before;
    if (name.some(isProper) && name.length <= MOST_TOWN_WORDS + 1) {
      take(phrase.slice(position, position + 1), 'label');
      return name;
    }
  }
  return undefined;
}

/** "Hydrabad" and "Hyderabad" have the same consonants. */
function soundsLike(word: Word, town: string): boolean {
  const sound = keyOf(town).replace(UNSTEADY_LETTERS, '');
  return sound.length > 2 && word.key.replace(UNSTEADY_LETTERS, '') === sound;
}

/** A town that no list knows is the last name before the state or the PIN. */
function townByPosition(
  message: Message,
  phrases: Run[],
  record?: PinRef,
): Word[] | undefined {
  const phrase = phrases.find(each => {
    const next = wordAfter(message, each);
    return (
      next?.role === 'pin' ||
      next?.role === 'place' ||
      next?.label === 'pin' ||
      next?.label === 'state'
    );
  });
  if (!phrase) {
    return undefined;
  }
  const last = lastOf(phrase);
  if (record && soundsLike(last, record.place)) {
    return isOpener(phrase.at(-2)) ? undefined : [last];
  }
  // In a large city, an unknown name there is a neighbourhood.
  const isInCity =
    CITIES.find(record?.place ?? '')?.state !== undefined &&
    LATIN.test(last.key);
  const isBareName = phrase.length <= MOST_TOWN_WORDS && phrase.every(isProper);
  return isBareName && !isInCity ? phrase : undefined;
}

/** Takes the town, and any repeat of it, so that it is not printed twice. */
function takeKnownTown(message: Message, town: Run, known: Run[]): void {
  const name = textOf(town);
  for (const mention of [
    town,
    ...known.filter(other => isSameTown(name, textOf(other))),
  ]) {
    const previous = message.words[mention[0].index - 1];
    const isLabelled =
      previous &&
      CITY_LABELS.has(previous.key) &&
      previous.before !== ' ' &&
      previous.after === ' ';
    take(isLabelled ? [previous] : [], 'label');
    take(mention, 'place');
  }
}

/** Takes the town that the customer wrote, in the customer's spelling. */
export function takeTown(
  message: Message,
  record: PinRef | undefined,
  hasName: boolean,
): string {
  const phrases = freePhrases(message);
  const start = addressStart(phrases);
  const [opening] = phrases;
  const mayBeName = (words: Run): boolean =>
    hasName &&
    opening !== undefined &&
    opening.includes(words[0]) &&
    words[0].index < start;

  const known = knownTowns(message, phrases, record).filter(
    town =>
      !mayBeName(town) ||
      touchesPlace(message, town) ||
      (town.length === opening?.length && CITIES.find(textOf(town))),
  );
  const labelled = phrases.find(phrase => phrase[0].label === 'city');
  const own = known.find(
    town =>
      CITIES.find(textOf(town)) &&
      isSameTown(textOf(town), record?.place ?? ''),
  );
  const town = labelled ?? own ?? known.at(-1);
  if (town) {
    takeKnownTown(message, town, known);
    return textOf(town);
  }
  const others = phrases.filter(phrase => !mayBeName(phrase));
  const words =
    takeDistrict(phrases) ?? townByPosition(message, others, record) ?? [];
  take(words, 'place');
  return textOf(words);
}
