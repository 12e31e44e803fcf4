import {STATES} from '../../states';
import {
  endsLine,
  fillsLine,
  lastOf,
  startsLine,
  wordBefore,
  wordsWhile,
  type Message,
  type Word,
} from '../message';
import {endsPhrase, startsPhrase} from '../phrases';
import {isNumber, isOpener, isProper, isTalk} from '../wordKinds';
import {COLON, DASH_OR_ARROW, HEADS, type FormLabel} from './readLabel';

/** "Ph 2" is a phase; a phone or a PIN has more digits than any house or sector. */
const FEWEST_DIGITS = 5;

function isLongNumberAt({words}: Message, start: number): boolean {
  const groups = wordsWhile(
    words,
    start,
    (word, count) =>
      count < FEWEST_DIGITS && isNumber(word) && !word.before.includes(','),
  );
  return groups.map(group => group.text).join('').length >= FEWEST_DIGITS;
}

/** "City is Hardoi" and "State Goa" need no colon. */
function leadsToPlace({words}: Message, last: Word): boolean {
  const next = last.index + 1;
  return (
    (last.key === 'is' && isProper(words[next])) ||
    STATES.matchAt(words, next) !== undefined
  );
}

/** Most label words also occur in addresses, so each kind needs its own proof. */
export function isUsedAsLabel(
  message: Message,
  {kind, words}: FormLabel,
): boolean {
  const last = lastOf(words);
  const next = message.words[last.index + 1];
  const opensPhrase = startsPhrase(message, words[0]);
  const hasColon = COLON.test(last.after);
  const isMarked = hasColon || (opensPhrase && DASH_OR_ARROW.test(last.after));
  const asksForName = words.some(word => HEADS.find(word.key) === 'name');
  const isBareNumber =
    next !== undefined &&
    !endsLine(last) &&
    isNumber(next) &&
    endsPhrase(message, next);
  // "Road - 12" and "New Town" ask for nothing.
  const isPlaceName =
    isBareNumber || (words.length > 1 && words[0].kind === 'everyday');
  switch (kind) {
    case 'name':
    case 'surname':
      return true;
    case 'address':
      return (
        words[0].key !== 'add' ||
        opensPhrase ||
        !isTalk(wordBefore(message, words))
      );
    case 'pin':
    case 'phone':
      return (
        hasColon ||
        fillsLine(words) ||
        isLongNumberAt(message, last.index + 1) ||
        (kind === 'pin' && isBareNumber && next.text.length > 2) ||
        (isMarked && !isNumber(next))
      );
    case 'to':
      return isMarked || startsLine(words[0]);
    case 'from':
      return (
        isMarked ||
        fillsLine(words) ||
        ((startsLine(words[0]) || words[0].text === 'From') && isProper(next))
      );
    case 'printed':
      return isMarked || asksForName;
    case 'other':
      return (isMarked || asksForName) && opensPhrase;
    case 'landmark':
      return isMarked || fillsLine(words) || isOpener(next);
    case 'part':
    case 'firm':
      return isMarked && opensPhrase && !isPlaceName;
    case 'city':
    case 'state':
      return (
        (isMarked ||
          fillsLine(words) ||
          (opensPhrase && leadsToPlace(message, last))) &&
        !isPlaceName
      );
  }
}
