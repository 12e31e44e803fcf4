import {wordSet} from '../lexicon';
import {
  SENDING_WORDS,
  WORDS_AFTER_NAME,
  WORDS_BEFORE_NAME,
} from '../words/nameWords';
import {
  endsLine,
  isFree,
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
  isTitle,
  looksLikeAddress,
  namesStreet,
  textOf,
} from './phrases';
import {isNumber, isProper, isSmallTalk} from './wordKinds';

const BEFORE_NAME = wordSet(WORDS_BEFORE_NAME);
const AFTER_NAME = wordSet(WORDS_AFTER_NAME);
const SENDING = wordSet(SENDING_WORDS);
/** As far back as "send" is in "send the two blue ones to". */
const VERB_REACH = 6;
const SELF_INTRODUCTION = /\b(?:this is|i am|i'?m|myself)$/i;

function clearIf(isClear: boolean, shape: NameShape): NameShape {
  return {...shape, isClear: shape.isClear && isClear};
}

function fillsLine(words: Run): boolean {
  return startsLine(words[0]) && endsLine(lastOf(words));
}

function isBeforePhone(message: Message, words: Run): boolean {
  const next = wordAfter(message, words);
  return (
    !endsLine(lastOf(words)) &&
    (next?.role === 'phone' || next?.label === 'phone')
  );
}

function isSentTo({words}: Message, [{index}]: Run): boolean {
  const before = words.slice(Math.max(0, index - VERB_REACH), index);
  const last = before.at(-1);
  return (
    (last?.key === 'to' || last?.key === 'for') &&
    (last.role === 'label' || before.some(word => SENDING.has(word.key)))
  );
}

function isIntroduced(message: Message, words: Run): boolean {
  const next = wordAfter(message, words);
  return (
    isSentTo(message, words) ||
    BEFORE_NAME.has(wordBefore(message, words)?.key ?? '') ||
    (next?.before === ' ' && AFTER_NAME.has(next.key))
  );
}

function isSelfIntroduced(message: Message, words: Run): boolean {
  const {index} = words[0];
  const before = textOf(message.words.slice(Math.max(0, index - 2), index));
  return (
    SELF_INTRODUCTION.test(before) || wordAfter(message, words)?.key === 'here'
  );
}

/** After "Name:", even "A2Z Mobile Point" and a surname like Nagar are names. */
function labelledShapeOf(message: Message, phrase: Run): NameShape | null {
  const shape = nameShapeOf(phrase);
  const next = wordAfter(message, phrase);
  const hasRelation = phrase.some((_, position) =>
    isRelationAt(phrase, position),
  );
  // The address has a label of its own, so this number is no house number.
  if (next?.label === 'address' && phrase.some(isNumber) && !hasRelation) {
    return {words: phrase, isClear: isShop(phrase) || isProper(lastOf(phrase))};
  }
  const isShort =
    fullWordCount(phrase) <= USUAL_NAME_WORDS + (namesStreet(phrase) ? 0 : 1);
  const isPerson =
    isShort &&
    phrase.some(isProper) &&
    !phrase.some(word => isNumber(word) || isSmallTalk(word));
  return !shape?.isClear && (isPerson || isShop(phrase))
    ? {words: phrase, isClear: true}
    : shape;
}

/** "Hostel name" and "gaon ka naam" ask for the name of something else. */
function hasOwner({words}: Message, answer: Run): boolean {
  let previous = words[answer[0].index - 1];
  while (previous?.role === 'label' && previous.label === 'name') {
    previous = words[previous.index - 1];
  }
  return previous?.after === ' ' && isFree(previous) && !isNumber(previous);
}

/** The answers to "Name:" labels. */
export function labelledNames(message: Message, phrases: Run[]): NameShape[] {
  return phrases
    .filter(
      phrase =>
        phrase[0].label === 'name' &&
        wordBefore(message, phrase)?.role === 'label',
    )
    .flatMap(phrase => {
      const shape = labelledShapeOf(message, phrase);
      return shape ? clearIf(!hasOwner(message, phrase), shape) : [];
    });
}

/** Names in the middle of talk. Only "send to Ravi Kumar" and its like are clear. */
export function namesInTalk(message: Message): NameShape[] {
  const asides = message.words.filter(word => word.role === 'aside');
  return runsOf(asides, areParted).flatMap(aside => {
    const shape = nameShapeOf(aside);
    if (!shape?.isClear) {
      return [];
    }
    const signs = [
      isIntroduced(message, shape.words),
      shape.words.length > 1 || isSelfIntroduced(message, shape.words),
    ];
    return signs.includes(true) ? clearIf(signs.every(Boolean), shape) : [];
  });
}

/** One word may as well be a house or a village, unless it is set apart like a name. */
function isSetApart(message: Message, words: Run): boolean {
  const {label, index} = words[0];
  const opensOneLiner = index === 0 && !message.words.slice(1).some(startsLine);
  return (
    opensOneLiner ||
    (endsLine(lastOf(words)) && (label !== 'address' || fillsLine(words))) ||
    isIntroduced(message, words) ||
    isBeforePhone(message, words) ||
    isRelationAt(message.words, lastOf(words).index + 1)
  );
}

/** Under a person's full name, another name is most likely a house's or a firm's. */
function mayRival(first: NameShape, {words}: NameShape): boolean {
  const isPerson = first.words.length > 1 && !isShop(first.words);
  const signs = [words.length > 1, fillsLine(words)];
  const isLikely = isPerson ? signs.every(Boolean) : signs.includes(true);
  return (
    words[0].label === 'to' ||
    (!isShop(words) && (isLikely || isTitle(words[0])))
  );
}

/** Names written above the street address, or at the start of its first phrase. */
export function openingNames(message: Message, phrases: Run[]): NameShape[] {
  const street = phrases.findIndex(looksLikeAddress);
  const opening = street < 0 ? phrases : phrases.slice(0, street + 1);
  const shapes = opening.flatMap(phrase => nameShapeOf(phrase) ?? []);
  const [first, ...later] = shapes.filter(shape => shape.isClear);
  if (!first) {
    return shapes;
  }
  const followsRelation = opening.some(
    phrase => phrase[0].index < first.words[0].index && isRelationAt(phrase, 0),
  );
  const isFirm = first.words.length > 1 || isSetApart(message, first.words);
  const wholePhrases = new Set(opening.map(lastOf));
  const rivals = later.filter(
    shape => wholePhrases.has(lastOf(shape.words)) && mayRival(first, shape),
  );
  return [clearIf(isFirm && !followsRelation, first), ...rivals];
}

/** Names written below the town or the PIN, like a signature. */
export function closingNames(message: Message, phrases: Run[]): NameShape[] {
  const place = message.words.find(
    word => word.role === 'pin' || word.role === 'place',
  );
  const below = phrases.filter(
    phrase => phrase[0].index > (place?.index ?? Infinity),
  );
  return below.flatMap(phrase => {
    const shape = nameShapeOf(
      phrase[0].key === 'for' ? phrase.slice(1) : phrase,
    );
    if (!shape?.isClear || looksLikeAddress(phrase)) {
      return [];
    }
    const isAmongLines =
      isFree(wordBefore(message, phrase)) && isFree(wordAfter(message, phrase));
    const isFirm = shape.words.length > 1 || isBeforePhone(message, phrase);
    return clearIf(isFirm && !isAmongLines, shape);
  });
}
