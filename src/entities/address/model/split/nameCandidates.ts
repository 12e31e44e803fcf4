import {wordSet} from '../lexicon';
import {WORDS_AFTER_NAME, WORDS_BEFORE_NAME} from '../words/nameWords';
import {
  endsLine,
  isFree,
  isRun,
  lastOf,
  runsOf,
  startsLine,
  wordAfter,
  wordBefore,
  type Message,
  type Run,
} from './message';
import {
  fullWordCount,
  isRelationAt,
  isShop,
  nameShapeOf,
  USUAL_NAME_WORDS,
  type NameShape,
} from './nameShape';
import {
  areParted,
  freePhrases,
  isTitle,
  looksLikeAddress,
  namesStreet,
} from './phrases';
import {isNumber, isProper} from './wordKinds';

const BEFORE_NAME = wordSet(WORDS_BEFORE_NAME);
const AFTER_NAME = wordSet(WORDS_AFTER_NAME);
const MOST_LABELLED_WORDS = 6;

function isOneWord({words}: NameShape): boolean {
  return words.length === 1;
}

function unclear(shape: NameShape): NameShape {
  return {...shape, isClear: false};
}

/** After "Name:", anything short is the name, even "A2Z Mobile Point". */
function labelledShapeOf(phrase: Run): NameShape | null {
  const shape = nameShapeOf(phrase);
  const runsOn =
    looksLikeAddress(phrase) && phrase.some(isNumber) && !isShop(phrase);
  const hasRelation = phrase.some((_, position) =>
    isRelationAt(phrase, position),
  );
  if (
    shape?.isClear ||
    runsOn ||
    hasRelation ||
    fullWordCount(phrase) > MOST_LABELLED_WORDS
  ) {
    return shape;
  }
  const isPlain =
    isShop(phrase) || phrase.length <= USUAL_NAME_WORDS || !namesStreet(phrase);
  return phrase.every(isNumber)
    ? null
    : {
        words: phrase,
        isClear: isPlain && (phrase.some(isProper) || isShop(phrase)),
      };
}

/** The answers to "Name:" labels. */
export function labelledNames(message: Message, phrases: Run[]): NameShape[] {
  return phrases
    .filter(
      phrase =>
        phrase[0].label === 'name' &&
        wordBefore(message, phrase)?.role === 'label',
    )
    .flatMap(phrase => labelledShapeOf(phrase) ?? []);
}

function isIntroduced(message: Message, words: Run): boolean {
  const next = wordAfter(message, words);
  return (
    BEFORE_NAME.has(wordBefore(message, words)?.key ?? '') ||
    (next?.before === ' ' && AFTER_NAME.has(next.key))
  );
}

/** Names in the middle of talk. Only "send to Ravi Kumar" and its like are clear. */
export function namesInTalk(message: Message): NameShape[] {
  return runsOf(
    message.words.filter(word => word.role === 'aside'),
    areParted,
  )
    .flatMap(aside => nameShapeOf(aside) ?? [])
    .filter(shape => shape.isClear)
    .flatMap(shape => {
      const hasCue = isIntroduced(message, shape.words);
      if (isOneWord(shape)) {
        return hasCue ? unclear(shape) : [];
      }
      return hasCue ? shape : unclear(shape);
    });
}

/** One word may as well be a house or a village, unless it is set apart like a name. */
function isSetApart(message: Message, {words}: NameShape): boolean {
  const next = wordAfter(message, words);
  const isOneLine = !message.words.slice(1).some(startsLine);
  const isBesidePhone = next?.role === 'phone' || next?.label === 'phone';
  const hasRelation =
    next !== undefined && isRelationAt(message.words, next.index);
  const fillsLine =
    endsLine(lastOf(words)) &&
    (startsLine(words[0]) || words[0].label !== 'address');
  return (
    isBesidePhone ||
    hasRelation ||
    fillsLine ||
    words[0].label === 'to' ||
    (isOneLine && words[0].index === 0)
  );
}

/** Talk that runs straight into a name may have left a word of its own on it. */
function touchesTalk(message: Message, {words}: NameShape): boolean {
  const followsTalk =
    wordBefore(message, words)?.role === 'dropped' && words[0].before === ' ';
  return (
    followsTalk &&
    fullWordCount(words) !== USUAL_NAME_WORDS &&
    !isIntroduced(message, words)
  );
}

/** The first phrase, and a second one that is as much like a name. */
export function openingNames(
  message: Message,
  [first, second]: Run[],
): NameShape[] {
  const shape = first && nameShapeOf(first);
  if (!shape) {
    return [];
  }
  const isWeak =
    (isOneWord(shape) && !isSetApart(message, shape)) ||
    touchesTalk(message, shape);
  const name = isWeak ? unclear(shape) : shape;
  const next =
    second && shape.words.length === first.length ? nameShapeOf(second) : null;
  if (
    !next?.isClear ||
    next.words.length !== second?.length ||
    isShop(next.words)
  ) {
    return [name];
  }
  const isPerson = name.isClear && !isOneWord(name) && !isShop(name.words);
  const isRival = isTitle(next.words[0]) || (!isPerson && !isOneWord(next));
  return isRival ? [unclear(next), unclear(name)] : [name];
}

/** Names written below the address, like a signature. */
export function closingNames(message: Message, phrases: Run[]): NameShape[] {
  const place = message.words.find(
    word => word.role === 'pin' || word.role === 'place',
  );
  return phrases.flatMap(phrase => {
    const previous = wordBefore(message, phrase);
    const isBelow = place !== undefined && phrase[0].index > place.index;
    const words = phrase[0].kind === 'joining' ? phrase.slice(1) : phrase;
    const shape = isBelow && isRun(words) ? nameShapeOf(words) : null;
    if (
      !shape?.isClear ||
      (shape.words.length < words.length &&
        !isRelationAt(words, shape.words.length))
    ) {
      return [];
    }
    const next = wordAfter(message, phrase);
    const isBesidePhone = next?.role === 'phone' && !startsLine(next);
    const isAmongLines = isFree(previous) && isFree(next);
    return (isOneWord(shape) && !isBesidePhone) || isAmongLines
      ? unclear(shape)
      : shape;
  });
}

/** Phrases that no label has claimed for something else. */
export function phrasesOpenToName(message: Message): Run[] {
  const closedLabels = ['part', 'landmark', 'printed', 'state', 'surname'];
  return freePhrases(message).filter(
    phrase => !closedLabels.includes(phrase[0].label ?? ''),
  );
}
