import {CITIES} from '../../cities';
import {STATES} from '../../states';
import {
  bodyOf,
  isAfterEnd,
  isInside,
  leadsInto,
  type Body,
} from '../chatter/body';
import {extraQuestions, isAnswer, isIdle, leadIn} from '../chatter/idleWords';
import {talkIn} from '../chatter/talkIn';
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
import {isAddressWord, isNumber, isOpener, isProper} from '../wordKinds';

const FROM_OR_TO = /^(?:from|to)$/;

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
  const previous = wordBefore(message, piece);
  if (isAnswer(piece) && previous?.role === 'label') {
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
  take(leadIn(message, body), 'dropped');
  take(extraQuestions(message, body), 'aside');
  take(
    freePhrases(message)
      .filter(phrase => isIdle(phrase, body))
      .flat(),
    'dropped',
  );
}
