import {TOWN_ENDS, TOWN_STARTS} from '../../cities';
import {wordSet} from '../../lexicon';
import {CITY_WORDS, DISTRICT_WORDS, INSTITUTES} from '../../words/placeWords';
import type {Surroundings} from '../mentions';
import type {Run, Word} from '../message';
import {textOf} from '../phrases';
import {isAddressWord, isOpener} from '../wordKinds';

export interface Town {
  words: Run;
  /** "City" or "Dist" beside it, which is not printed in the town's own field. */
  labels: Word[];
}

export const MOST_TOWN_WORDS = 3;

const CITY_LABELS = wordSet(CITY_WORDS);
const DISTRICT_LABELS = wordSet(DISTRICT_WORDS);
/** P.O, P.S and A/P, which is "at post". */
const POSTAL_INITIALS = /\b(?:p\. ?[os]|a\/p)$/i;
const OWNERS = wordSet(`of ${INSTITUTES}`);

export function isCityLabel(word: Word): boolean {
  return CITY_LABELS.has(word.key);
}

export function isDistrictLabel(word: Word): boolean {
  return DISTRICT_LABELS.has(word.key);
}

function labelsOf({leading, following}: Surroundings): Word[] {
  const before = leading
    .slice(-1)
    .filter(
      word =>
        isDistrictLabel(word) || (leading.length === 1 && isCityLabel(word)),
    );
  return before.length === 0 && following.length === 1
    ? following.filter(isDistrictLabel)
    : before;
}

/** Whether the name after these words is a post office's, a landmark's or an institute's. */
function claimsNextName(leading: Word[]): boolean {
  const last = leading.at(-1);
  return (
    last?.kind === 'postal' ||
    last?.kind === 'landmark' ||
    OWNERS.has(last?.key ?? '') ||
    POSTAL_INITIALS.test(textOf(leading))
  );
}

/** "New Panvel" and "North Paravur" are towns, but in "Andheri East Mumbai" the east is Andheri's. */
function withStart(name: Surroundings): Surroundings {
  const start = name.leading.at(-1);
  const leading = name.leading.slice(0, -1);
  const isFirst = leading.every(word => isOpener(word) || isCityLabel(word));
  return start &&
    TOWN_STARTS.has(start.key) &&
    (isFirst || !isAddressWord(start))
    ? {...name, leading, words: [start, ...name.words]}
    : name;
}

/** The whole town at a name: "Thane West". "Delhi Road", "PO Alwar" and "Bank of Baroda" have none. */
export function townAt(name: Surroundings): Town[] {
  const whole = withStart(name);
  const {words, leading, following} = whole;
  const [next, afterNext] = following;
  const labels = labelsOf(whole);
  if (claimsNextName(leading) && labels.length === 0) {
    return [];
  }
  if (next && !afterNext && TOWN_ENDS.has(next.key)) {
    return [{words: [...words, next], labels}];
  }
  const endsThere =
    !next ||
    (next.kind === 'numbered' ? afterNext !== undefined : isOpener(next)) ||
    next.kind === 'joining' ||
    (next.kind === 'filler' && !afterNext);
  return endsThere ? [{words, labels}] : [];
}
