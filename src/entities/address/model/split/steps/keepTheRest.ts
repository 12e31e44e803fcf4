import type {AddressText} from '../../address';
import {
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
import {freePhrases, looksLikeAddress, SEPARATOR, textOf} from '../phrases';
import {isOpener} from '../wordKinds';

/** An address of up to this many characters is not worth a second line. */
const SHORT_ADDRESS = 25;

/** A form's title is the seller's own text: whatever stands above its first label. */
function dropFormHeading(message: Message): void {
  const labels = message.words.filter(word => word.role === 'label');
  const isForm = ['name', 'address'].every(kind =>
    labels.some(word => word.label === kind),
  );
  if (isForm) {
    const top = labels.find(word => word.label !== 'other')?.index ?? 0;
    const heading = freePhrases(message).filter(
      phrase => phrase[0].index < top && phrase[0].label === null,
    );
    take(heading.some(looksLikeAddress) ? [] : heading.flat(), 'dropped');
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

/** "or" between two PINs, "M" before a phone and a blank "House no" say nothing. */
function saysSomething(part: Word[]): boolean {
  const isEmptyWord = (word: Word): boolean =>
    word.kind === 'joining' || word.kind === 'filler';
  return !part.every(isEmptyWord) && !(part.length === 1 && isOpener(part[0]));
}

function printedText(part: Run): string {
  const hash = part[0].before.trimEnd().endsWith('#') ? '#' : '';
  const text = hash + textOf(part);
  const unclosed = text.split('(').length - text.split(')').length;
  if (unclosed === 0) {
    return text;
  }
  return unclosed > 0 ? `${text})` : `(${text}`;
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
  dropFormHeading(message);
  const parts = runsOf(message.words.filter(isFree), (_, word) =>
    SEPARATOR.test(word.before),
  )
    .map(part => withoutLooseEnds(message, part))
    .filter(isRun)
    .filter(saysSomething);
  take(parts.flat(), 'line');
  return inTwoLines(parts.map(printedText));
}
