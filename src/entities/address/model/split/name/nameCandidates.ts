import {
  fillsLine,
  isFree,
  lastOf,
  runsOf,
  wordAfter,
  wordBefore,
  type Message,
  type Run,
} from '../message';
import {
  fullWordCount,
  isRelationAt,
  isShop,
  USUAL_NAME_WORDS,
} from './nameParts';
import {nameShapeOf, type NameShape} from './nameShape';
import {
  isBeforePhone,
  isInsideAddress,
  isIntroduced,
  isMarkedAsPerson,
  isSelfIntroduced,
  isSetApart,
} from './nameSigns';
import {
  areParted,
  isHouseNumber,
  isTitle,
  looksLikeAddress,
  LOWER_CASE,
  namesStreet,
} from '../phrases';
import {isNumber, isProper, isSmallTalk} from '../wordKinds';

/** "Jai Prakash" is a man, and "Jai Bhole" is a greeting. */
const MAY_BE_GREETING = /^(?:ja[iy]|om|hare|shubh|जय|ॐ|ओम|शुभ)$/;
const SRI = /^(?:sh?r(?:i|ee)|श्री)$/;

function clearIf(isClear: boolean, shape: NameShape): NameShape {
  return {...shape, isClear: shape.isClear && isClear};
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
  const asides = message.words.filter(
    word => word.role === 'aside' && !['from', 'to'].includes(word.key),
  );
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

/** Under a person's full name, another name is most likely a house's or a firm's. */
function mayRival(message: Message, first: Run, other: Run): boolean {
  // "Sri Lakshmi" is as often a house.
  const isTitled =
    isTitle(other[0]) && (other.length > 2 || !SRI.test(other[0].key));
  if (
    isTitled ||
    first[0].label === 'firm' ||
    isMarkedAsPerson(message, other)
  ) {
    return !isShop(other);
  }
  const isPerson =
    first.length > 1 && !isShop(first) && !MAY_BE_GREETING.test(first[0].key);
  const signs = [other.length > 1, fillsLine(other)];
  return (
    !isShop(other) && (isPerson ? signs.every(Boolean) : signs.includes(true))
  );
}

/** Names written above the street address, or at the start of its first phrase. */
export function openingNames(message: Message, phrases: Run[]): NameShape[] {
  const street = phrases.findIndex(
    phrase => looksLikeAddress(phrase) || isHouseNumber(phrase),
  );
  const opening = street < 0 ? phrases : phrases.slice(0, street + 1);
  const shapes = opening.flatMap(phrase => nameShapeOf(phrase) ?? []);
  const [first, ...later] = shapes.filter(shape => shape.isClear);
  if (!first) {
    return shapes;
  }

  const isFirm = first.words.length > 1 || isSetApart(message, first.words);
  const rivals = later.filter(({words}) =>
    mayRival(message, first.words, words),
  );
  const isClear = isFirm && !isInsideAddress(message, first.words);
  return [first, ...rivals].map(shape => clearIf(isClear, shape));
}

/** Names written below the town or the PIN, like a signature. */
export function closingNames(message: Message, phrases: Run[]): NameShape[] {
  const place = message.words.find(
    word => word.role === 'pin' || word.role === 'place',
  );
  const below = phrases.filter(
    phrase => phrase[0].index > (place?.index ?? Infinity),
  );
  const hasCapitals = message.words.some(
    word => word.role === 'place' && !LOWER_CASE.test(word.text),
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
    const ownsFirstPhone =
      isBeforePhone(message, phrase) &&
      wordBefore(message, phrase)?.role !== 'phone';
    const isFirm = shape.words.length > 1 || ownsFirstPhone;
    // Someone who gives the town a capital gives their own name one too.
    const isOffhand = LOWER_CASE.test(shape.words[0].text) && hasCapitals;
    return clearIf(isFirm && !isAmongLines && !isOffhand, shape);
  });
}

/** Lines anywhere that read as a full name. Inside an address, one may be a house's. */
export function namesAmongLines(phrases: Run[]): NameShape[] {
  return phrases
    .filter(
      phrase =>
        phrase.length > 1 && fillsLine(phrase) && phrase.every(isProper),
    )
    .flatMap(phrase => nameShapeOf(phrase) ?? [])
    .map(shape => clearIf(false, shape));
}
