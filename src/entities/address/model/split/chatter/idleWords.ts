import type {LabelKind} from '../../words/labelWords';
import {COLON} from '../label/readLabel';
import {
  isFree,
  lastOf,
  linesOf,
  type Message,
  type Run,
  type Word,
} from '../message';
import {isCall, isRelationAt} from '../name/nameParts';
import {looksLikeAddress, LOWER_CASE, namesStreet} from '../phrases';
import {isAddressWord, isNumber, isProper, isSmallTalk} from '../wordKinds';
import {isAfterEnd, isInside, leadsInto, type Body} from './body';

const ANSWER_LABELS: (LabelKind | null)[] = [
  'name',
  'city',
  'state',
  'part',
  'firm',
  'landmark',
];
const NUMBER_WORD = /^(?:no|num|number|नंबर)$/;

/** Whether words answer a label that asks for a part of the address. */
export function isAnswer([first]: Run): boolean {
  return ANSWER_LABELS.includes(first.label);
}

/** Below the address, unknown words among ordinary ones are talk that no list holds. */
function isAfterthought(phrase: Run, body: Body): boolean {
  const ordinary = phrase.filter(
    word => isSmallTalk(word) && word.kind !== 'filler',
  );
  return (
    isAfterEnd(body, phrase) &&
    ordinary.length > 1 &&
    !looksLikeAddress(phrase) &&
    !phrase.some(isAddressWord)
  );
}

/** Chatter with no word of talk in it: "very nice", "2 cotton kurtis", "Size: M". */
export function isIdle(phrase: Run, body: Body): boolean {
  const {label} = phrase[0];
  if (label === 'other') {
    return !namesStreet(phrase);
  }
  const hasGoods = phrase.some(word => word.kind === 'goods');
  const isEmpty =
    (hasGoods || phrase.some(word => word.kind === 'everyday')) &&
    phrase.every(word => isSmallTalk(word) || NUMBER_WORD.test(word.key));
  if (label === 'phone' || label === 'pin') {
    return isEmpty;
  }
  // "502 Blue Bells" just above the street is a house.
  const mayBeHouse =
    leadsInto(body, phrase) &&
    (phrase.some(isProper) || lastOf(phrase).kind === 'everyday');
  const isOrder = hasGoods && phrase.some(isNumber) && !mayBeHouse;
  return (
    !isAnswer(phrase) &&
    !isInside(body, phrase) &&
    (isOrder || isEmpty || isAfterthought(phrase, body))
  );
}

/** Below the PIN and the phone, a form goes on to ask about the order: "Waist: 32". */
export function extraQuestions({words}: Message, body: Body): Word[] {
  if (!words.some(word => word.label === 'name' && isFree(word))) {
    return [];
  }
  const phone = words.find(word => word.role === 'phone')?.index ?? Infinity;
  const end = Math.max(body.first, body.pin, phone);
  return linesOf(words)
    .filter(
      line =>
        line[0].index > end &&
        line.some(word => COLON.test(word.after)) &&
        !line.some(word => isAnswer([word]) || word.label === 'printed') &&
        line[0].label === null &&
        !namesStreet(line) &&
        !isRelationAt(line, 0),
    )
    .flat()
    .filter(isFree);
}

/** A first line that says "here is the address" is known by that word, whatever its language. */
export function leadIn({words}: Message, body: Body): Word[] {
  const line = linesOf(words).find(each => each.some(isFree));
  if (!line || line[0].role === 'label' || lastOf(line).index >= body.first) {
    return [];
  }
  const loose = line.filter(isFree);
  const names = loose.filter(word => !isSmallTalk(word) && !isCall(word));
  const mayBeName =
    names.some(word => !LOWER_CASE.test(word.text)) ||
    (loose.length > 1 && names.length === loose.length);
  return line.some(word => word.label === 'address') && !mayBeName ? loose : [];
}
