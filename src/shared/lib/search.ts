const HINDI_DIGIT = /[०-९]/g;
const HINDI_ZERO = 0x966;
/** Typed in some spellings and not in others: the nukta and the joiners. */
const OPTIONAL_MARKS = /\u093c|\u200c|\u200d/g;
const CHANDRABINDU = /\u0901/g;
const ANUSVARA = '\u0902';
const COUNTRY_CODE = /\+91|^0(?=[6-9])/;
const WORD_BREAKS = /[\s,.-]+/;

/** Text in the form that searches compare. Work it out once for each entry. */
export function searchable(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(HINDI_DIGIT, digit => String(digit.charCodeAt(0) - HINDI_ZERO))
    .replace(OPTIONAL_MARKS, '')
    .replace(CHANDRABINDU, ANUSVARA);
}

/** Tests whether a searchable text holds every word of the query. */
export function matcherFor(query: string): (searchableText: string) => boolean {
  const words = searchable(query).replace(COUNTRY_CODE, '').split(WORD_BREAKS);
  return text => words.every(word => text.includes(word));
}
