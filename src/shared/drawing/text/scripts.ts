/** Sets Latin and Devanagari, and is asked for any letter of no other family. */
export const MAIN_FAMILY = 'Mukta';

/** Unicode gives the Indian scripts a block of 128 each, in this order. */
const FAMILY_BY_BLOCK = [
  MAIN_FAMILY,
  'NotoSansBengali',
  'NotoSansGurmukhi',
  'NotoSansGujarati',
  'NotoSansOriya',
  'NotoSansTamil',
  'NotoSansTelugu',
  'NotoSansKannada',
  'NotoSansMalayalam',
];
const FIRST_BLOCK_START = 0x900;
const BLOCK_SIZE = 128;

function blockPattern(index: number): string {
  const start = FIRST_BLOCK_START + index * BLOCK_SIZE;
  const first = String.fromCharCode(start);
  const last = String.fromCharCode(start + BLOCK_SIZE - 1);
  return `[${first}-${last}\u200c\u200d]+`;
}

/** Digits go singly: every phone number is new, but there are only ten digits. */
const DIGIT_OR_GAP = '[\\d, ]';
const OTHER_LETTERS = '[^\\d, \u0900-\u0d7f]+';
const PIECE = new RegExp(
  [
    DIGIT_OR_GAP,
    OTHER_LETTERS,
    ...FAMILY_BY_BLOCK.map((_, index) => blockPattern(index)),
  ].join('|'),
  'g',
);
const NOTO_LETTER = /[\u0980-\u0d7f]/g;

/**
 * The pieces to shape, each in one script. A shaper follows the rules of the
 * first script it meets, so "B-शिव" in one piece would misplace its vowel sign.
 */
export function splitByScript(text: string): string[] {
  return text.match(PIECE) ?? [];
}

export function familyOf(piece: string): string {
  const block = (piece.charCodeAt(0) - FIRST_BLOCK_START) / BLOCK_SIZE;
  return FAMILY_BY_BLOCK[Math.floor(block)] ?? MAIN_FAMILY;
}

/** The families besides the main one that these texts need. */
export function familiesFor(texts: readonly string[]): string[] {
  const letters = new Set(texts.join('').match(NOTO_LETTER));
  return [...new Set(Array.from(letters, familyOf))];
}
