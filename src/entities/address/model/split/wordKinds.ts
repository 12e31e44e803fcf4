import {wordSet} from '../lexicon';
import {
  AREA_WORDS,
  BUILDERS_WORDS,
  BUILDING_WORDS,
  HOUSE_NAME_WORDS,
  JOB_WORDS,
  LANDMARK_WORDS,
  NUMBERED_WORDS,
  POSTAL_WORDS,
} from '../words/addressWords';
import {
  EVERYDAY_WORDS,
  FILLER_WORDS,
  GOODS_WORDS,
  JOINING_WORDS,
} from '../words/everydayWords';
import {TALK_WORDS} from '../words/talkWords';

/** The lists say what each kind means. A word in two lists has the later kind. */
const LISTS = [
  ['everyday', EVERYDAY_WORDS],
  ['goods', GOODS_WORDS],
  ['talk', TALK_WORDS],
  ['filler', FILLER_WORDS],
  ['joining', JOINING_WORDS],
  ['area', AREA_WORDS + JOB_WORDS],
  ['area', BUILDING_WORDS + HOUSE_NAME_WORDS + BUILDERS_WORDS],
  ['numbered', NUMBERED_WORDS],
  ['landmark', LANDMARK_WORDS],
  ['postal', POSTAL_WORDS],
] as const;

/** A word in no list is "proper": the name of a person, a building or a place. */
export type WordKind = (typeof LISTS)[number][0] | 'number' | 'proper';

interface Kinded {
  kind: WordKind;
}

const KINDS = new Map<string, WordKind>();
for (const [kind, list] of LISTS) {
  wordSet(list).forEach(key => KINDS.set(key, kind));
}

const DIGIT = /\d/;
/** As in "hiiii" and "pleaseee". */
const DRAWN_OUT = /([a-z])\1{2,}/g;

/** A shorter stem would catch names, such as Hans. */
const STEM_AND_ENDING = /^([a-z]{4,}?)(?:s|es|d|ed|ing|ly)$/;

/** "Comes" and "opening" are as ordinary as "come" and "open". */
function isInflected(key: string): boolean {
  const stem = STEM_AND_ENDING.exec(key)?.[1];
  const kind = stem && (KINDS.get(stem) ?? KINDS.get(`${stem}e`));
  return kind === 'talk' || kind === 'everyday';
}

export function kindOf(key: string): WordKind {
  if (DIGIT.test(key)) {
    return 'number';
  }
  return (
    KINDS.get(key) ??
    KINDS.get(key.replace(DRAWN_OUT, '$1')) ??
    (isInflected(key) ? 'everyday' : 'proper')
  );
}

function isOneOf(...kinds: WordKind[]): (word?: Kinded) => boolean {
  return word => word !== undefined && kinds.includes(word.kind);
}

export const isNumber = isOneOf('number');
export const isProper = isOneOf('proper');
export const isTalk = isOneOf('talk');
export const isSmallTalk = isOneOf(
  'talk',
  'everyday',
  'goods',
  'filler',
  'joining',
);
export const isAddressWord = isOneOf('area', 'numbered', 'landmark', 'postal');
/** "Flat", "near" and "Vill" belong to the words after them. */
export const isOpener = isOneOf('numbered', 'landmark', 'postal');
