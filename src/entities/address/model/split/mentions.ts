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

/** Some words, with the nearest ones before and after them in the same phrase. */
export interface Surroundings {
  words: Run;
  leading: Word[];
  following: Word[];
}

/** A term of a lexicon where it stands in a phrase. */
export interface Mention<Meaning> extends Surroundings {
  meaning: Meaning;
}

const NEAREST_WORDS = 3;

export function surroundingsOf(
  phrase: Run,
  start: number,
  end: number,
): Surroundings[] {
  const words = phrase.slice(start, end);
  const leading = phrase.slice(Math.max(0, start - NEAREST_WORDS), start);
  const following = phrase.slice(end, end + NEAREST_WORDS);
  return isRun(words) ? [{words, leading, following}] : [];
}

export function mentionsOf<Meaning>(
  lexicon: Lexicon<Meaning>,
  phrases: Run[],
): Mention<Meaning>[] {
  const mentions: Mention<Meaning>[] = [];
  for (const phrase of phrases) {
    for (let start = 0; start < phrase.length; start++) {
      const match = lexicon.matchAt(phrase, start);
      if (match) {
        const {meaning, length} = match;
        const found = surroundingsOf(phrase, start, start + length);
        mentions.push(...found.map(each => ({...each, meaning})));
        start += length - 1;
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

export function isBeforeStateOrPin(message: Message, phrase: Run): boolean {
  const after = wordAfter(message, phrase);
  // The number of a form's next item may stand between.
  const isItemNumber = after?.role === 'dropped' && isNumber(after);
  const next = isItemNumber ? wordAfter(message, [after]) : after;
  return (
    next?.role === 'pin' ||
    next?.role === 'place' ||
    next?.label === 'pin' ||
    next?.label === 'state'
  );
}

/** Where the street address begins. A place's name before that may be a person's. */
export function addressStart(phrases: Run[]): number {
  const first = phrases.find(
    phrase => looksLikeAddress(phrase) || phrase.some(isNumber),
  );
  return first?.[0].index ?? Infinity;
}
