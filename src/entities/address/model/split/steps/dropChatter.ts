import {CITIES} from '../../cities';
import {STATES} from '../../states';
import type {LabelKind} from '../../words/labelWords';
import {
  bodyOf,
  isAfterEnd,
  isInside,
  leadsInto,
  type Body,
} from '../chatter/body';
import {
  endsLine,
  isFree,
  lastOf,
  runsOf,
  take,
  wordAfter,
  wordBefore,
  type Message,
  type Run,
} from '../message';
import {
  freePhrases,
  isHouseNumber,
  looksLikeAddress,
  namesStreet,
  textOf,
} from '../phrases';
import {talkIn} from '../chatter/talkIn';
import {
  isAddressWord,
  isNumber,
  isOpener,
  isProper,
  isSmallTalk,
} from '../wordKinds';

const ANSWER_LABELS: LabelKind[] = [
  'name',
  'city',
  'state',
  'part',
  'landmark',
];
const FROM_OR_TO = /^(?:from|to)$/;
const NUMBER_WORD = /^(?:no|num|number|नंबर)$/;

/** Drops the stretches of talk in a phrase, and returns the pieces that remain. */
function dropTalk(message: Message, phrase: Run): Run[] {
  const talk = talkIn(message, phrase);
  take(talk, 'dropped');
  return talk.length > 0 ? runsOf(phrase.filter(isFree)) : [];
}

/** "Near the tank", "Sai Residency" and "B-302", but not "the hostel closes". */
function givesDirections(piece: Run): boolean {
  const signs = [
    namesStreet(piece),
    piece.some(isOpener),
    lastOf(piece).kind === 'area',
  ];
  return (
    signs.filter(Boolean).length > 1 ||
    (piece.length > 1 && isHouseNumber(piece) && !piece.every(isNumber))
  );
}

/** A town or a state, unless it is named in passing: "how many days from Jaipur?". */
function isPlace(message: Message, piece: Run, {pin}: Body): boolean {
  const text = textOf(piece);
  const isInPassing =
    Number.isFinite(pin) &&
    FROM_OR_TO.test(wordBefore(message, piece)?.key ?? '') &&
    endsLine(lastOf(piece));
  return (
    piece.some(isProper) &&
    !isInPassing &&
    (CITIES.find(text) ?? STATES.find(text)) !== undefined
  );
}

/** Numbers and plain words such as "first floor" are address by what stands around them. */
function isHouseOrArea(message: Message, piece: Run, body: Body): boolean {
  const last = lastOf(piece);
  if (piece.length === 1) {
    return isNumber(last) && leadsInto(body, piece);
  }
  const leadsOn =
    leadsInto(body, piece) ||
    (!endsLine(last) && isFree(wordAfter(message, piece)));
  const isPointedAt = [
    wordBefore(message, piece),
    wordAfter(message, piece),
  ].some(word => word?.kind === 'joining');
  return (
    last.kind === 'area' ||
    (leadsOn && piece.some(word => isNumber(word) || isAddressWord(word))) ||
    (isPointedAt && looksLikeAddress(piece) && last.index < body.last)
  );
}

/** Whether what talk left of a phrase is address: "send to 45, MG Road" leaves "45". */
function isAddressPiece(message: Message, piece: Run, body: Body): boolean {
  const {label} = piece[0];
  if (
    label &&
    ANSWER_LABELS.includes(label) &&
    wordBefore(message, piece)?.role === 'label'
  ) {
    return true;
  }
  if (isPlace(message, piece, body)) {
    return true;
  }
  if (isAfterEnd(body, piece)) {
    return givesDirections(piece);
  }
  const isParticular = piece.some(word => isProper(word) || isNumber(word));
  return (
    namesStreet(piece) ||
    isHouseOrArea(message, piece, body) ||
    (isParticular && isInside(body, piece))
  );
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
function isIdle(phrase: Run, body: Body): boolean {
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
  const isAnswer = label !== null && ANSWER_LABELS.includes(label);
  // "502 Blue Bells" just above the street is a house.
  const mayBeHouse =
    leadsInto(body, phrase) &&
    (phrase.some(isProper) || lastOf(phrase).kind === 'everyday');
  const isOrder = hasGoods && phrase.some(isNumber) && !mayBeHouse;
  return (
    !isAnswer &&
    !isInside(body, phrase) &&
    (isOrder || isEmpty || isAfterthought(phrase, body))
  );
}

/** Drops greetings and talk. Words that may be address are kept. */
export function dropChatter(message: Message): void {
  const remains = freePhrases(message).flatMap(phrase =>
    dropTalk(message, phrase),
  );
  const body = bodyOf(message, remains);
  take(
    remains.filter(piece => !isAddressPiece(message, piece, body)).flat(),
    'aside',
  );
  take(
    freePhrases(message)
      .filter(phrase => isIdle(phrase, body))
      .flat(),
    'dropped',
  );
}
