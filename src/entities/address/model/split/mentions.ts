import type {Lexicon} from '../lexicon';
import {
  isRun,
  wordAfter,
  wordBefore,
  type Message,
  type Run,
  type Word,
} from './message';
import {looksLikeAddress} from './phrases';
import {isNumber} from './wordKinds';

/** A term of a lexicon where it stands in a phrase. */
export interface Mention<Meaning> {
  meaning: Meaning;
  words: Run;
  /** The nearest words before and after it in the same phrase. */
  leading: Word[];
  following: Word[];
}

const NEAREST_WORDS = 3;

export function mentionsOf<Meaning>(
  lexicon: Lexicon<Meaning>,
  phrases: Run[],
): Mention<Meaning>[] {
  const mentions: Mention<Meaning>[] = [];
  for (const phrase of phrases) {
    for (let start = 0; start < phrase.length; start++) {
      const match = lexicon.matchAt(phrase, start);
      const words = match ? phrase.slice(start, start + match.length) : [];
      if (match && isRun(words)) {
        const end = start + words.length;
        mentions.push({
          meaning: match.meaning,
          words,
          leading: phrase.slice(Math.max(0, start - NEAREST_WORDS), start),
          following: phrase.slice(end, end + NEAREST_WORDS),
        });
        start = end - 1;
      }
    }
  }
  return mentions;
}

/** Whether words stand right beside the PIN or the state. */
export function touchesPlace(message: Message, words: Run): boolean {
  return [wordBefore(message, words), wordAfter(message, words)].some(
    word =>
      word?.role === 'pin' ||
      word?.role === 'place' ||
      (word?.role === 'label' && word.label === 'pin'),
  );
}

/** Where the street address begins. A place's name before that may be a person's. */
export function addressStart(phrases: Run[]): number {
  const first = phrases.find(
    phrase => looksLikeAddress(phrase) || phrase.some(isNumber),
  );
  return first?.[0].index ?? Infinity;
}
