import {toAsciiDigits} from '@/shared/lib/numbers';

export interface CleanText {
  text: string;
  /** For each position in `text`, the position in the original that it came from. */
  origins: number[];
}

const INDIAN_SCRIPT = /[\u0900-\u0d7f]/;
const HINDI_LETTER = /[\u0900-\u0963]/;
/** Hindi ends a short form with a small circle, and most people type a zero for it: "मो०". */
const SHORT_FORM_MARK = /[०॰]/;
const JOINER = /\u200c|\u200d/;
const VIRAMA = /\u094d|\u09cd|\u0a4d|\u0acd|\u0b4d|\u0bcd|\u0c4d|\u0ccd|\u0d4d/;
const INVISIBLE = /[\p{Cf}\p{Cc}\p{Cs}]|\ufe0e|\ufe0f/u;
const LINE_BREAK = /[\r\u2028\u2029]/;
const EMOJI_OR_BULLET =
  /[\p{So}\p{Sk}\p{Co}\u{1f000}-\u{1faff}\u2190-\u21ff•·]/u;

const PLAIN_MARKS: Record<string, string> = {
  '‐': '-',
  '‑': '-',
  '‒': '-',
  '–': '-',
  '−': '-',
  '—': ' - ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '°': '°',
  // The frame of a keycap emoji, which numbers a list.
  '\u20e3': ')',
};

function isPlain(character: string): boolean {
  return (character >= ' ' && character <= '~') || '\n\t'.includes(character);
}

function cleanCharacter(character: string, before = '', after = ''): string {
  if (SHORT_FORM_MARK.test(character) && HINDI_LETTER.test(before)) {
    return '.';
  }
  if (INDIAN_SCRIPT.test(character)) {
    return toAsciiDigits(character);
  }
  if (LINE_BREAK.test(character)) {
    return after === '\n' ? '' : '\n';
  }
  if (INVISIBLE.test(character)) {
    // After a half letter, a joiner is part of the spelling.
    return JOINER.test(character) && VIRAMA.test(before) ? character : '';
  }
  // An emoji often stands where a comma would, so it leaves a tab behind.
  return (
    PLAIN_MARKS[character] ??
    (EMOJI_OR_BULLET.test(character) ? '\t' : character.normalize('NFKC'))
  );
}

/** Makes digits, spaces, dashes and fancy letters plain, and removes emoji and invisible characters. */
export function cleanText(original: string): CleanText {
  const origins: number[] = [];
  let text = '';
  let position = 0;
  for (const character of original) {
    text += isPlain(character)
      ? character
      : cleanCharacter(
          character,
          original[position - 1],
          original[position + 1],
        );
    while (origins.length < text.length) {
      origins.push(position);
    }
    position += character.length;
  }
  return {text, origins};
}

/** A typed field or a cell, cleaned and on one line. */
export function cleanField(original: string): string {
  return cleanText(original).text.replace(/\s+/g, ' ').trim();
}
