import compareSpelling from 'damerau-levenshtein';
import {
  FILLERS,
  MARKS,
  OFTEN_MISSPELT,
  OTHER_THINGS,
  PARTY_WORDS,
  TOPIC_WORDS,
} from './headerWords';

const KNOWN_WORDS = new Set(
  [
    ...[...TOPIC_WORDS, ...PARTY_WORDS].map(([, words]) => words),
    ...Object.values(MARKS),
    OTHER_THINGS,
    FILLERS,
  ].flatMap(words => [...words]),
);

const CAMEL_HUMP = /(?<=[a-z])(?=[A-Z])/g;
/** The marks inside "C.O.D." and "M/s". */
const BETWEEN_INITIALS = /(?<=\b[a-z])[./](?=[a-z]\b)/gi;
const WORD_OR_NUMBER = /[\p{L}\p{M}]+|\d+/gu;
const NUMBER = /^\d+$/;
/** The dot that tells फ़ from फ, which few people type. */
const NUKTA = /\u093c/g;
const SHORTEST_MISSPELLING = 4;
const LONG_WORD_LETTERS = 8;
const LONGEST_GLUED_WORD = 32;
/** These are inside many words by chance: "margin" is not "marg in". */
const NEVER_GLUED = ['in', 'is', 'be', 'or'];

export function isKnownWord(word: string): boolean {
  return KNOWN_WORDS.has(word) || NUMBER.test(word);
}

function isGluable(word: string): boolean {
  return isKnownWord(word) && !NEVER_GLUED.includes(word);
}

/** "mobileno" is "mobile no". */
function unglue(word: string): string[] | undefined {
  if (isGluable(word)) {
    return [word];
  }
  if (word.length > LONGEST_GLUED_WORD) {
    return undefined;
  }
  for (let cut = word.length - 1; cut >= 2; cut--) {
    const rest = isGluable(word.slice(0, cut)) && unglue(word.slice(cut));
    if (rest) {
      return [word.slice(0, cut), ...rest];
    }
  }
  return undefined;
}

function isMisspelling(word: string, right: string): boolean {
  const slips =
    right.length >= LONG_WORD_LETTERS || right === 'address' ? 2 : 1;
  return (
    word.length >= SHORTEST_MISSPELLING &&
    word.startsWith(right.charAt(0)) &&
    Math.abs(word.length - right.length) <= slips &&
    compareSpelling(word, right).steps <= slips
  );
}

function respell(word: string): string {
  return [...OFTEN_MISSPELT].find(right => isMisspelling(word, right)) ?? word;
}

/** "postal code" is "postalcode", and "e-mail" is "email". */
function joinPairs(words: string[]): string[] {
  const joined: string[] = [];
  for (const word of words) {
    const pair = `${joined.at(-1) ?? ' '}${word}`;
    if (KNOWN_WORDS.has(pair)) {
      joined[joined.length - 1] = pair;
    } else {
      joined.push(word);
    }
  }
  return joined;
}

/** A header's words, spelt as the word lists spell them. */
export function splitHeader(text: string): string[] {
  const plain = text
    .replace(CAMEL_HUMP, ' ')
    .replace(BETWEEN_INITIALS, '')
    .normalize('NFKD')
    .replace(NUKTA, '')
    .toLowerCase();
  return joinPairs(plain.match(WORD_OR_NUMBER) ?? []).flatMap(
    word => unglue(word) ?? respell(word),
  );
}
