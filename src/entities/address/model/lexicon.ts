/** Apostrophes, joiners and the nukta, which people write or leave out at will. */
const OPTIONAL_MARKS = /'|\u200c|\u200d|\u093c/g;
const PLAIN_WORD = /^[a-z\d]*$/;

/** The form in which words are compared. */
export function keyOf(word: string): string {
  const lowerCase = word.toLowerCase();
  return PLAIN_WORD.test(lowerCase)
    ? lowerCase
    : lowerCase.normalize('NFD').replace(OPTIONAL_MARKS, '').replaceAll('ँ', 'ं');
}

/** The keys of a list of single words, written with spaces between them. */
export function wordSet(list: string): Set<string> {
  return new Set(keyOf(list).trim().split(/\s+/));
}

/** The terms of a list that is written with commas or line breaks between them. */
export function termsOf(list: string): string[] {
  return keyOf(list)
    .trim()
    .split(/\s*[,\n]\s*/);
}

export interface Match<Meaning> {
  meaning: Meaning;
  /** How many words the term has. */
  length: number;
}

export interface Lexicon<Meaning> {
  /** The meaning of a whole text, such as a typed field. */
  find(text: string): Meaning | undefined;
  /** The longest term that starts at a word. */
  matchAt(
    words: readonly {key: string}[],
    start: number,
  ): Match<Meaning> | undefined;
}

const BETWEEN_WORDS = /[\s.,&()/-]+/g;

/** The form in which a text of several words is compared. */
export function termOf(text: string): string {
  return keyOf(text).replace(BETWEEN_WORDS, ' ').trim();
}

/** Terms of one or more words, each with a meaning. */
export function createLexicon<Meaning>(
  entries: [meaning: Meaning, terms: string[]][],
): Lexicon<Meaning> {
  const meanings = new Map<string, Meaning>();
  const mostWordsFrom = new Map<string, number>();
  for (const [meaning, terms] of entries) {
    for (const term of terms) {
      const words = term.split(' ');
      const first = words[0] ?? '';
      meanings.set(term, meaning);
      mostWordsFrom.set(
        first,
        Math.max(words.length, mostWordsFrom.get(first) ?? 0),
      );
    }
  }

  return {
    find: text => meanings.get(termOf(text)),
    matchAt(words, start) {
      const most = mostWordsFrom.get(words[start]?.key ?? '') ?? 0;
      for (
        let length = Math.min(most, words.length - start);
        length > 0;
        length--
      ) {
        const keys = words.slice(start, start + length).map(word => word.key);
        const meaning = meanings.get(keys.join(' '));
        if (meaning !== undefined) {
          return {meaning, length};
        }
      }
      return undefined;
    },
  };
}
