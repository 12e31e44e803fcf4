import {createLexicon, termsOf} from '../../lexicon';
import {SET_PHRASES} from '../../words/talkWords';
import {
  isFree,
  lastOf,
  runsOf,
  startsLine,
  wordAfter,
  wordBefore,
  wordsWhile,
  type Message,
  type Run,
  type Word,
} from '../message';
import {endsPhrase, LOWER_CASE, startsPhrase} from '../phrases';
import {
  isAddressWord,
  isNumber,
  isOpener,
  isSmallTalk,
  isTalk,
} from '../wordKinds';

const GREETINGS = createLexicon([[true, termsOf(SET_PHRASES)]]);
/** As far as the bridge is in "below the old bridge". */
const LANDMARK_REACH = 4;
const BLOCK_LETTERS = /^[A-Z]{2}$/;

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

/** "Below" is a direction in "below the post office", and "no" numbers nothing in "no glass bottles". */
function markSecondSenses(phrase: Run): void {
  phrase.forEach((word, position) => {
    if (word.key === 'below') {
      const landmark = phrase.slice(position + 1, position + LANDMARK_REACH);
      const isNamed = !landmark.every(isSmallTalk) && !landmark.some(isTalk);
      word.kind = isNamed ? 'landmark' : 'talk';
    }
  });
  const [first, ...rest] = phrase;
  if (
    first.key === 'no' &&
    rest.some(word => word.kind === 'everyday' || word.kind === 'goods') &&
    !rest.some(word => isNumber(word) || isAddressWord(word))
  ) {
    first.kind = 'talk';
  }
}

/** One word of talk may belong to a place: "Namaste Chowk", "near Hello Point", "HE Block". */
function isPartOfPlace(message: Message, run: Run): boolean {
  const [word] = run;
  const previous = startsPhrase(message, word)
    ? undefined
    : wordBefore(message, run);
  const next = endsPhrase(message, word) ? undefined : wordAfter(message, run);
  const isBlock =
    BLOCK_LETTERS.test(word.text) &&
    (isNumber(next) || next?.kind === 'numbered');
  return (
    run.length === 1 &&
    (isBlock ||
      next?.kind === 'area' ||
      (isOpener(previous) && next !== undefined))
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

/** Capitalised words between a door number and the street name a building: "12, Best Choice, MG Road". */
function isBuildingName(message: Message, phrase: Run): boolean {
  const door = wordBefore(message, phrase);
  const isBetween =
    isFree(door) &&
    isNumber(door) &&
    !startsLine(phrase[0]) &&
    isFree(wordAfter(message, phrase));
  return isBetween && !phrase.some(word => LOWER_CASE.test(word.text));
}

/** The words of a phrase that are conversation: ordinary words around a word of plain talk. */
export function talkIn(message: Message, phrase: Run): Word[] {
  if (isBuildingName(message, phrase)) {
    return [];
  }
  markSetPhrases(message, phrase);
  markSecondSenses(phrase);
  return runsOf(phrase.filter(isSmallTalk))
    .filter(run => run.some(isTalk) && !isPartOfPlace(message, run))
    .map(run => withoutAttachedFillers(phrase, run))
    .flatMap(run => withoutStartOfPlace(message, run));
}
