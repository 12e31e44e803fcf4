import {doubtful, type CheckedField} from '../../checkedField';
import {WELL_FORMED_PIN} from '../../checkPin';
import {isFree, runsOf, take, type Message, type Word} from '../message';
import {areParted, looksLikeAddress} from '../phrases';

/** A PIN or a phone, with the words that it was read from. */
export interface Reading {
  value: string;
  words: Word[];
}

export const BLANK_LINE = /\n[^\n]*\n/;

/** A From block runs to the next To, a blank line or the end. */
function fromBlocks(words: Word[]): Word[] {
  let isInside = false;
  return words.filter(word => {
    if (
      word.role === 'label' &&
      (word.label === 'from' || word.label === 'to')
    ) {
      isInside = word.label === 'from';
    } else if (isInside && BLANK_LINE.test(word.before)) {
      isInside = words[word.index - 1]?.role === 'label';
    }
    return isInside;
  });
}

function hasPin(words: Word[]): boolean {
  return words.some(word => isFree(word) && WELL_FORMED_PIN.test(word.text));
}

/** A shop's own slip has its address above "To:", with no "From". */
export function markLetterhead({words}: Message): void {
  const to = words.findIndex(
    word => word.role === 'label' && word.label === 'to' && word.after !== ' ',
  );
  const above = words.slice(0, Math.max(to, 0));
  if (hasPin(above) && hasPin(words.slice(to))) {
    above.forEach(word => (word.isSenders = true));
  }
}

/** Marks the From block, unless it holds the only address in the message. */
export function markSender({words}: Message): void {
  const block = new Set(fromBlocks(words));
  const rest = words.filter(word => isFree(word) && !block.has(word));
  if (block.size === 0 || looksLikeAddress(rest)) {
    for (const word of block) {
      word.isSenders = true;
    }
    return;
  }
  // The only address is the receiver's, though the name above it may not be.
  const name = words.filter(word => word.label === 'from' && isFree(word));
  take(
    runsOf(name, areParted).filter(phrase => !looksLikeAddress(phrase))[0] ??
      [],
    'aside',
  );
}

/** Runs after the numbers are taken, because the sender's own still raise a doubt. */
export function dropSender({words}: Message): void {
  take(
    words.filter(word => word.isSenders && isFree(word)),
    'dropped',
  );
}

function isSenders({words}: Reading): boolean {
  return words.some(word => word.isSenders);
}

export function receiversFirst<Read extends Reading>(readings: Read[]): Read[] {
  return [
    ...readings.filter(each => !isSenders(each)),
    ...readings.filter(isSenders),
  ];
}

/** A number that only the From block gives is offered, but is not put on the label. */
export function doubtIfSenders(
  field: 'pin' | 'phone',
  readings: Reading[],
): CheckedField | null {
  if (readings.length === 0 || !readings.every(isSenders)) {
    return null;
  }
  const candidates = readings.map(reading => reading.value);
  return {...doubtful(field, 'missing', candidates), value: ''};
}
