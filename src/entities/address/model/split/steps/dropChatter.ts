import {CITIES} from '../../cities';
import {createLexicon, termsOf} from '../../lexicon';
import {STATES} from '../../states';
import type {LabelKind} from '../../words/labelWords';
import {SET_PHRASES} from '../../words/talkWords';
import {
  endsLine,
  isFree,
  lastOf,
  runsOf,
  take,
  wordAfter,
  wordBefore,
  wordsWhile,
  type Message,
  type Run,
  type Word,
} from '../message';
import {
  endsPhrase,
  freePhrases,
  looksLikeAddress,
  namesStreet,
  startsPhrase,
  textOf,
} from '../phrases';
import {
  isAddressWord,
  isNumber,
  isOpener,
  isProper,
  isSmallTalk,
  isTalk,
} from '../wordKinds';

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
const GREETINGS = createLexicon([[true, termsOf(SET_PHRASES)]]);

/** "Jai Shri Krishna" is a greeting, but "Jai Shri Krishna Society" is a place. */
function markSetPhrases(message: Message, phrase: Run): void {
  phrase.forEach((_, position) => {
    const length = GREETINGS.matchAt(phrase, position)?.length ?? 0;
    const last = phrase[position + length - 1];
    if (
      length > 0 &&
      last &&
      (endsPhrase(message, last) || phrase[position + length]?.kind !== 'area')
    ) {
      phrase
        .slice(position, position + length)
        .forEach(word => (word.kind = 'talk'));
    }
  });
}

/** One word of talk may belong to a place: "Namaste Chowk", "near Hello Point". */
function isPartOfPlace(message: Message, run: Run): boolean {
  const [word] = run;
  const previous = startsPhrase(message, word)
    ? undefined
    : wordBefore(message, run);
  const next = endsPhrase(message, word) ? undefined : wordAfter(message, run);
  return (
    run.length === 1 &&
    (next?.kind === 'area' || (isOpener(previous) && next !== undefined))
  );
}

/** A filler beside a name or a number is part of it: "Ravi K please", "it is A 12". */
function withoutAttachedFillers(phrase: Run, run: Run): Word[] {
  const isSolid = run.map(word => word.kind !== 'filler');
  const start = run[0] === phrase[0] ? 0 : isSolid.indexOf(true);
  const isInitial = run.map(
    word => word.kind === 'filler' && word.key.length === 1,
  );
  const end =
    lastOf(run) === lastOf(phrase)
      ? run.length
      : isInitial.lastIndexOf(false) + 1;
  return run.slice(start, end);
}

/** An ordinary word may begin a place: "send to Green Park", "deliver at first floor". */
function withoutStartOfPlace(message: Message, talk: Word[]): Word[] {
  const [link, last] = talk.slice(-2);
  if (!link || !last || (link.kind !== 'joining' && link.key !== 'is')) {
    return talk;
  }
  const next = wordsWhile(
    message.words,
    last.index + 1,
    (word, count) =>
      count < 2 && word.before === ' ' && isFree(word) && !isNumber(word),
  );
  const isOrdinary = last.kind === 'everyday' || last.kind === 'goods';
  return isOrdinary && next.some(isAddressWord) ? talk.slice(0, -1) : talk;
}

/** Drops the stretches of talk in a phrase, and returns the pieces that remain. */
function dropTalk(message: Message, phrase: Run): Run[] {
  const talk = runsOf(phrase.filter(isSmallTalk))
    .filter(run => run.some(isTalk) && !isPartOfPlace(message, run))
    .map(run => withoutAttachedFillers(phrase, run))
    .flatMap(run => withoutStartOfPlace(message, run));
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
  const last = lastOf(piece);
  const text = textOf(piece);
  const leadsOn = !endsLine(last) && isFree(wordAfter(message, piece));
  const touchesBody = last.index + 1 === body.first;
  const isHouse =
    piece.some(isNumber) && (touchesBody || (leadsOn && piece.length > 1));
  const isPlace =
    piece.some(isProper) &&
    (CITIES.find(text) ?? STATES.find(text)) !== undefined;
  const isParticular = piece.some(word => isProper(word) || isNumber(word));
  return (
    namesStreet(piece) ||
    (piece.length > 1 && last.kind === 'area') ||
    (touchesBody && piece.length > 1 && piece.some(isAddressWord)) ||
    isHouse ||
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
  const isOrder = hasGoods && phrase.some(isNumber);
  return !isAnswer && !isInside(body, phrase) && (isOrder || isEmpty);
}

/** Drops greetings and talk. Words that may be address are kept. */
export function dropChatter(message: Message): void {
  const phrases = freePhrases(message);
  phrases.forEach(phrase => markSetPhrases(message, phrase));
  const remains = phrases.flatMap(phrase => dropTalk(message, phrase));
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
