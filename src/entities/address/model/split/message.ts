import {cleanText, type CleanText} from '../cleanText';
import {keyOf} from '../lexicon';
import type {LabelKind} from '../words/labelWords';
import {kindOf, type WordKind} from './wordKinds';

export const MAX_MESSAGE_LENGTH = 20_000;

/**
 * What a step has taken a word for. An "aside" stands in the middle of
 * chatter: it is left out unless it turns out to be the name.
 */
export type Role =
  | 'name'
  | 'pin'
  | 'phone'
  | 'place'
  | 'line'
  | 'location'
  | 'label'
  | 'aside'
  | 'dropped';

/** A run of letters or a run of digits. */
export interface Word {
  text: string;
  key: string;
  kind: WordKind;
  /** Its position among the words, and its range in the clean text. */
  index: number;
  start: number;
  end: number;
  /** The spaces and marks on each side. The text begins and ends with a line break. */
  before: string;
  after: string;
  /** Null until a step takes the word. */
  role: Role | null;
  /** The label that it is written under, as in "City: Pune". */
  label: LabelKind | null;
  /** Whether it is in a From block. */
  isSenders: boolean;
}

export interface Message extends CleanText {
  words: Word[];
}

/** A scan's O, l or S in place of a digit stays in the number, which is then seen to be faulty. */
const MISREAD_ENDS = String.raw`(?=\w{0,2}\d)[\dOIl][\dOoIlSBZ]{3,12}[\dOoIl]\b`;
const MISREAD_PIN = String.raw`(?:[SBZ]\d{5}|\d{5}[SBZ])\b`;
const DIGITS = String.raw`\d(?:[OoIlSBZ]{0,3}\d)*`;
const LETTERS = String.raw`\p{L}(?:[\p{L}\p{M}]|\u200c|\u200d|'(?=\p{L}))*`;
const WORD = new RegExp(
  `${MISREAD_ENDS}|${MISREAD_PIN}|${DIGITS}|${LETTERS}`,
  'gu',
);

export function readMessage(original: string): Message {
  const {text, origins} = cleanText(original);
  const words: Word[] = [];
  for (const {0: written, index: start} of text.matchAll(WORD)) {
    const previous = words.at(-1);
    const key = keyOf(written);
    const gap = text.slice(previous?.end, start);
    if (previous) {
      previous.after = gap;
    }
    words.push({
      text: written,
      key,
      kind: kindOf(key),
      index: words.length,
      start,
      end: start + written.length,
      before: previous ? gap : `\n${gap}`,
      after: '',
      role: null,
      label: null,
      isSenders: false,
    });
  }
  const last = words.at(-1);
  if (last) {
    last.after = `${text.slice(last.end)}\n`;
  }
  return {text, origins, words};
}

export function isFree(word?: Word): boolean {
  return word?.role === null;
}

export function startsLine(word: Word): boolean {
  return word.before.includes('\n');
}

export function endsLine(word: Word): boolean {
  return word.after.includes('\n');
}

export function fillsLine(run: Run): boolean {
  return startsLine(run[0]) && endsLine(lastOf(run));
}

export function take(words: Word[], role: Role): void {
  for (const word of words) {
    word.role = role;
  }
}

/** Takes the free words that begin inside a match of a global pattern. */
export function takeMatches(
  {text, words}: Message,
  pattern: RegExp,
  role: Role,
): void {
  let next = 0;
  for (const {0: matched, index: start} of text.matchAll(pattern)) {
    const passed = wordsWhile(
      words,
      next,
      word => word.start < start + matched.length,
    );
    take(
      passed.filter(word => word.start >= start && isFree(word)),
      role,
    );
    next += passed.length;
  }
}

/** The words from a position on, for as long as they pass a test. */
export function wordsWhile(
  words: Word[],
  start: number,
  passes: (word: Word, count: number) => boolean,
): Word[] {
  const passed: Word[] = [];
  let word = words[start];
  while (word && passes(word, passed.length)) {
    passed.push(word);
    word = words[start + passed.length];
  }
  return passed;
}

/** Gathers words that are neighbours in the message, unless a test parts them. */
export function runsOf(
  words: Word[],
  areParted?: (previous: Word, word: Word) => boolean,
): Run[] {
  const runs: Run[] = [];
  let previous: Word | undefined;
  for (const word of words) {
    if (previous?.index === word.index - 1 && !areParted?.(previous, word)) {
      runs.at(-1)?.push(word);
    } else {
      runs.push([word]);
    }
    previous = word;
  }
  return runs;
}

export function linesOf(words: Word[]): Run[] {
  return runsOf(words, (_, word) => startsLine(word));
}

/** One or more neighbouring words. */
export type Run = [Word, ...Word[]];

export function isRun(words: Word[]): words is Run {
  return words.length > 0;
}

export function lastOf(run: Run): Word {
  return run.at(-1) ?? run[0];
}

export function wordBefore({words}: Message, run: Run): Word | undefined {
  return words[run[0].index - 1];
}

export function wordAfter({words}: Message, run: Run): Word | undefined {
  return words[lastOf(run).index + 1];
}

/** The position of the first PIN among the words. With no PIN, every word is before it. */
export function pinPosition({words}: Message): number {
  return words.find(word => word.role === 'pin')?.index ?? Infinity;
}
