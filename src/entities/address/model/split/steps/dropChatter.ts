import {CITIES} from '../../cities';
import {STATES} from '../../states';
import type {LabelKind} from '../../words/labelWords';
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
import {freePhrases, looksLikeAddress, namesStreet, textOf} from '../phrases';
import {talkIn} from '../talkIn';
import {isAddressWord, isNumber, isProper, isSmallTalk} from '../wordKinds';

/** From the first word that is plainly address to the last. */
interface Body {
  first: number;
  last: number;
}

const ANSWER_LABELS: LabelKind[] = [
  'name',
  'city',
  'state',
  'part',
  'landmark',
];
const NUMBER_WORD = /^(?:no|num|number|नंबर)$/;

/** Drops the stretches of talk in a phrase, and returns the pieces that remain. */
function dropTalk(message: Message, phrase: Run): Run[] {
  const talk = talkIn(message, phrase);
  take(talk, 'dropped');
  return talk.length > 0 ? runsOf(phrase.filter(isFree)) : [];
}

function bodyOf(message: Message, remains: Run[]): Body {
  const inTalk = new Set(remains.map(piece => piece[0]));
  const indexes = freePhrases(message)
    .filter(phrase =>
      inTalk.has(phrase[0]) ? namesStreet(phrase) : looksLikeAddress(phrase),
    )
    .flat()
    .concat(
      message.words.filter(word => word.role === 'pin' && word.label !== 'pin'),
    )
    .map(word => word.index)
    .sort((a, b) => a - b);
  return {first: indexes[0] ?? Infinity, last: indexes.at(-1) ?? -Infinity};
}

function isInside({first, last}: Body, [word]: Run): boolean {
  return word.index >= first && word.index <= last;
}

function leadsInto({first}: Body, words: Run): boolean {
  return lastOf(words).index + 1 === first;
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
  const text = textOf(piece);
  const isPlace =
    piece.some(isProper) &&
    (CITIES.find(text) ?? STATES.find(text)) !== undefined;
  const isParticular = piece.some(word => isProper(word) || isNumber(word));
  return (
    namesStreet(piece) ||
    isHouseOrArea(message, piece, body) ||
    isPlace ||
    (isParticular && isInside(body, piece))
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
  const isOrder =
    hasGoods &&
    phrase.some(isNumber) &&
    !(leadsInto(body, phrase) && phrase.some(isProper));
  return !isAnswer && !isInside(body, phrase) && (isOrder || isEmpty);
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
