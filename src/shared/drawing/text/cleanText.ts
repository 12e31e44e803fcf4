const PLAIN_ASCII = /^[ -~]*$/;
/** NFKC would turn house number 12½ into 121⁄2, so such figures are spared. */
const ALL_BUT_FRACTIONS = /[^¼½¾¹²³]+/g;
const OTHER_FIGURE_AFTER_DIGIT = /(?<=\d)(?![¼½¾¹²³])(?=\p{No})/gu;
const EMOJI = /(?![©®])[\p{Extended_Pictographic}\p{Regional_Indicator}]/gu;
const EMOJI_TRIMMINGS = /\p{Emoji_Modifier}|\p{Variation_Selector}|\u20e3/gu;
/** Joiners choose the form of an Indian conjunct, and mean nothing elsewhere. */
const STRAY_JOINER = /(?<![\u0900-\u0d7f])\p{Join_Control}/gu;
const INVISIBLE = /(?!\s|\p{Join_Control})[\p{Cc}\p{Cf}\p{Cs}]/gu;
const WHITE_SPACE = /\s+/g;

function withoutDecoration(text: string): string {
  return text
    .replace(OTHER_FIGURE_AFTER_DIGIT, ' ')
    .replace(ALL_BUT_FRACTIONS, part => part.normalize('NFKC'))
    .replace(EMOJI, ' ')
    .replace(EMOJI_TRIMMINGS, '')
    .replace(INVISIBLE, '')
    .replace(STRAY_JOINER, '');
}

/** What is printed of a chat's text: plain letters, no emoji, single spaces. */
export function cleanText(text: string): string {
  const plain = PLAIN_ASCII.test(text) ? text : withoutDecoration(text);
  return plain.replace(WHITE_SPACE, ' ').trim();
}
