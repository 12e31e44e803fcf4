import type {AddressText} from '../../address';
import {
  endsLine,
  isFree,
  isRun,
  lastOf,
  runsOf,
  take,
  wordAfter,
  wordBefore,
  type Message,
  type Run,
  type Word,
} from '../message';
import {isRelationAt, nameShapeOf} from '../nameShape';
import {
  freePhrases,
  looksLikeAddress,
  printedTextOf,
  SEPARATOR,
} from '../phrases';

/** An address of up to this many characters is not worth a second line. */
const SHORT_ADDRESS = 25;

/** Above the name stand a form's title, the goods or "HOME", unless the address itself does. */
function dropHeading(message: Message): void {
  const name = message.words.find(word => word.role === 'name');
  const isForm = name?.label === 'name';
  const heading = freePhrases(message).filter(
    phrase => phrase[0].index < (name?.index ?? 0) && phrase[0].label === null,
  );
  const isAddressAbove = message.words
    .slice(0, name?.index)
    .some(word => word.role === 'place');
  if (!isAddressAbove && !heading.some(looksLikeAddress)) {
    const mayBeAddressee = (phrase: Run): boolean =>
      isRelationAt(phrase, 0) ||
      (!isForm && nameShapeOf(phrase)?.isClear === true);
    take(heading.filter(phrase => !mayBeAddressee(phrase)).flat(), 'dropped');
  }
}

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

/** "or" between two PINs, and "M" or "no" before a phone, say nothing. */
function saysSomething(message: Message, part: Run): boolean {
  const next = wordAfter(message, part);
  const isBeforePhone = next?.role === 'phone';
  const isInAddress = isFree(next) && !endsLine(lastOf(part));
  return !part.every(
    word =>
      word.kind === 'joining' ||
      (word.kind === 'filler' && !isInAddress) ||
      (word.kind === 'numbered' && isBeforePhone),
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
  dropHeading(message);
  const parts = runsOf(message.words.filter(isFree), (_, word) =>
    SEPARATOR.test(word.before),
  )
    .map(part => withoutLooseEnds(message, part))
    .filter(isRun)
    .filter(part => saysSomething(message, part));
  take(parts.flat(), 'line');
  return inTwoLines(parts.map(partText));
}
