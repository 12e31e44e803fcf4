import {cleanText} from './cleanText';

const WORD = /\S+/g;
const UP_TO_PUNCTUATION = /[^-/.,]*[-/.,]+|[^-/.,]+/g;
/** A virama ties the next consonant to its own, so the two stay together. */
const VIRAMA = '\u094d|\u09cd|\u0a4d|\u0acd|\u0b4d|\u0c4d|\u0ccd|\u0d4d';
const SYLLABLE = new RegExp(
  `.(?:(?:${VIRAMA})\u200d?\\p{L}|\\p{M}|\u200c|\u200d)*`,
  'gu',
);

/** The places where text too wide for a line may break, from best to worst. */
export const BREAKS = [
  {pattern: WORD, separator: ' '},
  {pattern: UP_TO_PUNCTUATION, separator: ''},
  {pattern: SYLLABLE, separator: ''},
];

export function wordsOf(text: string): string[] {
  return cleanText(text).match(WORD) ?? [];
}

/** The smallest parts that keep their shape when they are set apart. */
export function syllablesOf(text: string): string[] {
  return cleanText(text).match(SYLLABLE) ?? [];
}
