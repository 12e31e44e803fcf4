import {
  endsLine,
  lastOf,
  pinPosition,
  type Message,
  type Run,
} from '../message';
import {
  freePhrases,
  isHouseNumber,
  looksLikeAddress,
  namesStreet,
} from '../phrases';

/** From the first word that is plainly address to the last. */
export interface Body {
  first: number;
  last: number;
  /** Where the PIN stands. An address that has begun ends at it or soon after. */
  pin: number;
}

/** "F-3" opens an address, even where the building after it has an everyday name. */
function isPlainlyAddress(phrase: Run): boolean {
  const isDoor =
    phrase.length > 1 && isHouseNumber(phrase) && !endsLine(lastOf(phrase));
  return isDoor || looksLikeAddress(phrase);
}

/** Talk may start an address, but "the hostel closes at six" does not lengthen one. */
export function bodyOf(message: Message, remains: Run[]): Body {
  const inTalk = new Set(remains.map(piece => piece[0]));
  const indexes = [
    ...freePhrases(message)
      .filter(phrase => !inTalk.has(phrase[0]) && isPlainlyAddress(phrase))
      .flat(),
    ...message.words.filter(
      word => word.role === 'pin' && word.label !== 'pin',
    ),
  ].map(word => word.index);
  const firstInTalk = remains.find(namesStreet)?.[0].index ?? Infinity;
  return {
    first: Math.min(firstInTalk, ...indexes),
    last: Math.max(...indexes),
    pin: pinPosition(message),
  };
}

export function isInside({first, last}: Body, [word]: Run): boolean {
  return word.index >= first && word.index <= last;
}

export function isAfterEnd({first, last, pin}: Body, [word]: Run): boolean {
  return first < pin && word.index > Math.max(last, pin);
}

export function leadsInto({first}: Body, words: Run): boolean {
  return lastOf(words).index + 1 === first;
}
