import {CITIES} from '../cities';
import {createLexicon, keyOf, wordSet} from '../lexicon';
import type {PinRef} from '../pinDirectory';
import {
  CITY_WORDS,
  DISTRICT_WORDS,
  INSTITUTES,
  TOWN_PARTS,
} from '../words/placeWords';
import {mentionsOf, type Mention} from './mentions';
import type {Run, Word} from './message';
import {textOf} from './phrases';
import {isOpener} from './wordKinds';

export interface Town {
  words: Run;
  /** "City" or "Dist" beside it, which is not printed in the town's own field. */
  labels: Word[];
}

const CITY_LABELS = wordSet(CITY_WORDS);
const DISTRICT_LABELS = wordSet(DISTRICT_WORDS);
const PARTS = wordSet(TOWN_PARTS);
const PO_OR_PS = /\bp\. ?[os]$/i;
const OWNERS = wordSet(`of ${INSTITUTES}`);

export function isDistrictLabel(word: Word): boolean {
  return DISTRICT_LABELS.has(word.key);
}

export function isSameTown({words}: Town, name: string): boolean {
  const city = CITIES.find(name);
  return city
    ? city === CITIES.find(textOf(words))
    : keyOf(name) === keyOf(textOf(words));
}

function labelsOf({leading, following}: Mention<unknown>): Word[] {
  const before = leading
    .slice(-1)
    .filter(
      word =>
        isDistrictLabel(word) ||
        (leading.length === 1 && CITY_LABELS.has(word.key)),
    );
  return before.length === 0 && following.length === 1
    ? following.filter(isDistrictLabel)
    : before;
}

/** Whether the name after these words is a post office's, a landmark's or an institute's. */
export function claimsNextName(leading: Word[]): boolean {
  const last = leading.at(-1);
  return (
    last?.kind === 'postal' ||
    last?.kind === 'landmark' ||
    OWNERS.has(last?.key ?? '') ||
    PO_OR_PS.test(textOf(leading))
  );
}

/** "Thane West" is a town. "Delhi Road", "PO Alwar" and "Bank of Baroda" are not. */
function toTown(mention: Mention<unknown>): Town[] {
  const {words, leading, following} = mention;
  const [next, afterNext] = following;
  const labels = labelsOf(mention);
  if (claimsNextName(leading) && labels.length === 0) {
    return [];
  }
  if (next && !afterNext && PARTS.has(next.key)) {
    return [{words: [...words, next], labels}];
  }
  const endsThere =
    !next ||
    isOpener(next) ||
    next.kind === 'joining' ||
    (next.kind === 'filler' && !afterNext);
  return endsThere ? [{words, labels}] : [];
}

/** Towns that are well known, or that the directory gives for the PIN, in the order written. */
export function knownTowns(phrases: Run[], record?: PinRef): Town[] {
  const ownNames = record ? [record.place, record.district].map(keyOf) : [];
  const listed = mentionsOf(CITIES, phrases);
  const listedWords = new Set(listed.flatMap(mention => mention.words));
  const own = mentionsOf(createLexicon([[true, ownNames]]), phrases).filter(
    ({words}) => !words.some(word => listedWords.has(word)),
  );
  return [...listed, ...own]
    .flatMap(toTown)
    .sort((a, b) => a.words[0].index - b.words[0].index);
}
