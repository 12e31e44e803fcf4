import type {AddressText} from '../../address';
import {
  endsLine,
  isFree,
  isRun,
  lastOf,
  pinPosition,
  runsOf,
  startsLine,
  take,
  wordAfter,
  wordBefore,
  type Message,
  type Run,
  type Word,
} from '../message';
import {printedTextOf, SEPARATOR} from '../phrases';
import {isNumber} from '../wordKinds';

/** An address of up to this many characters is not worth a second line. */
const SHORT_ADDRESS = 25;

/** Taking "Pune" out of "MG Road in Pune" leaves a word hanging. */
function withoutLooseEnds(message: Message, part: Run): Word[] {
  const isSolid = part.map(word => word.kind !== 'joining');
  const isCutBefore =
    part[0].before === ' ' && wordBefore(message, part)?.role !== 'label';
  const isCutAfter =
    !SEPARATOR.test(lastOf(part).after) && !isFree(wordAfter(message, part));
  return part.slice(
    isCutBefore ? Math.max(isSolid.indexOf(true), 0) : 0,
    isCutAfter ? isSolid.lastIndexOf(true) + 1 : part.length,
  );
}

/** "or" between two PINs, "M" or "no" before a phone, and a last line of "Tq" say nothing. */
function saysSomething(message: Message, part: Run): boolean {
  const next = wordAfter(message, part);
  const isBeforePhone = next?.role === 'phone';
  const isInAddress = isFree(next) && !endsLine(lastOf(part));
  return !part.every(
    word =>
      word.kind === 'joining' ||
      (word.kind === 'filler' && !isInAddress) ||
      (word.kind === 'numbered' && isBeforePhone) ||
      (word.kind === 'postal' && !next && startsLine(word)),
  );
}

/** Below the PIN, a word beside a phone says whose it is: "Dubai no +971…", "98… (Imran)". */
function isCaption(message: Message, part: Run): boolean {
  const isBefore =
    startsLine(part[0]) &&
    !endsLine(lastOf(part)) &&
    wordAfter(message, part)?.role === 'phone';
  const isAfter =
    part[0].before.includes('(') && wordBefore(message, part)?.role === 'phone';
  return (
    (isBefore || isAfter) &&
    part.slice(1).every(word => word.kind === 'numbered') &&
    !isNumber(part[0])
  );
}

function partText(part: Run): string {
  const hash = part[0].before.trimEnd().endsWith('#') ? '#' : '';
  return hash + printedTextOf(part);
}

/** Breaks at the comma that is nearest to the middle. */
function inTwoLines(parts: string[]): Pick<AddressText, 'line1' | 'line2'> {
  const total = parts.join(', ').length;
  let length = 0;
  const first = parts.filter((part, position) => {
    const middle = length + part.length / 2;
    length += part.length + ', '.length;
    return position === 0 || total <= SHORT_ADDRESS || middle <= total / 2;
  });
  return {line1: first.join(', '), line2: parts.slice(first.length).join(', ')};
}

/** Whatever no step has taken becomes the address lines, in the customer's order. */
export function keepTheRest(
  message: Message,
): Pick<AddressText, 'line1' | 'line2'> {
  const pin = pinPosition(message);
  const parts = runsOf(message.words.filter(isFree), (_, word) =>
    SEPARATOR.test(word.before),
  )
    .map(part => withoutLooseEnds(message, part))
    .filter(isRun)
    .filter(part => saysSomething(message, part))
    .filter(part => part[0].index < pin || !isCaption(message, part));
  take(parts.flat(), 'line');
  return inTwoLines(parts.map(partText));
}
