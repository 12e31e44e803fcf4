import {certain, doubtful, type CheckedField} from '../../checkedField';
import {keyOf} from '../../lexicon';
import type {LabelKind} from '../../words/labelWords';
import {
  endsLine,
  isFree,
  lastOf,
  take,
  wordAfter,
  wordBefore,
  type Message,
  type Run,
} from '../message';
import {
  closingNames,
  labelledNames,
  namesInTalk,
  openingNames,
} from '../nameCandidates';
import {
  fullWordCount,
  isRelationAt,
  isShop,
  USUAL_NAME_WORDS,
  type NameShape,
} from '../nameShape';
import {freePhrases, textOf} from '../phrases';
import {isTalk} from '../wordKinds';

type PlaceTest = (name: string) => boolean;

const NOT_NAME_LABELS: (LabelKind | null)[] = [
  'part',
  'landmark',
  'printed',
  'state',
  'surname',
];

/** Clear names first. A label outranks any position. */
function findCandidates(message: Message, isPlace: PlaceTest): NameShape[] {
  const phrases = freePhrases(message).filter(
    phrase => !NOT_NAME_LABELS.includes(phrase[0].label),
  );
  const labelled = labelledNames(message, phrases);
  const placed = labelled.some(shape => shape.isClear)
    ? []
    : [...openingNames(message, phrases), ...closingNames(message, phrases)];
  const unlabelled = [...placed, ...namesInTalk(message)].filter(
    ({words}) => !isPlace(textOf(words)),
  );
  const all = [...labelled, ...unlabelled];
  return [
    ...all.filter(shape => shape.isClear),
    ...all.filter(shape => !shape.isClear),
  ];
}

/** A name with no mark around it may hold a word of the talk or the address beside it. */
function mayHoldStrayWord(
  message: Message,
  words: Run,
  isPlace: PlaceTest,
): boolean {
  const neighbours = [
    words[0].before === ' ' ? wordBefore(message, words) : undefined,
    lastOf(words).after === ' ' ? wordAfter(message, words) : undefined,
  ];
  const [previous] = neighbours;
  const touchesAddress = neighbours.some(
    word =>
      word?.role === 'place' ||
      word?.role === 'pin' ||
      (word?.role === null && !isRelationAt(message.words, word.index)),
  );
  const followsTalk =
    previous?.role === 'dropped' && isTalk(previous) && previous.key !== 'is';
  const isSuspect =
    fullWordCount(words) > USUAL_NAME_WORDS ||
    words.some(word => isPlace(word.text));
  return (touchesAddress || followsTalk) && isSuspect && !isShop(words);
}

/** "Ravi (Bunty)" and "Name: Rao, Asha" may go on. A last "M" may mean mobile, and "h" may mean hai. */
function hasUnclearEnd(message: Message, words: Run): boolean {
  const last = lastOf(words);
  const next = endsLine(last) ? undefined : wordAfter(message, words);
  const isHalfAnswer =
    words.length === 1 && next?.label === 'name' && endsLine(next);
  return (
    last.text === 'h' ||
    (last.key === 'm' && next?.role === 'phone') ||
    (isFree(next) && (last.after.trim() === '(' || isHalfAnswer))
  );
}

/** A last initial keeps its full stop. */
function nameText(words: Run): string {
  const {key, after} = lastOf(words);
  return textOf(words) + (key.length === 1 && after.startsWith('.') ? '.' : '');
}

/** "Ravi" at the foot of a message from Ravi Kumar is the same person. */
function isSamePerson(name: string, {words}: NameShape): boolean {
  return ` ${keyOf(name)} `.includes(` ${keyOf(nameText(words))} `);
}

/** Takes the receiver's name. It is certain only if it is clear and has no clear rival. */
export function takeName(message: Message, isPlace: PlaceTest): CheckedField {
  const [best, ...others] = findCandidates(message, isPlace);
  if (!best) {
    return doubtful('name', 'missing');
  }
  const surname = message.words.filter(
    word => word.label === 'surname' && isFree(word),
  );
  const name = [nameText(best.words), ...surname.map(word => word.text)].join(
    ' ',
  );
  const rivals = others.filter(other => !isSamePerson(name, other));
  const unsure = doubtful('name', 'unsure', [
    name,
    ...rivals.map(rival => nameText(rival.words)),
  ]);
  // One unclear word is more often a house than a person, so it stays in the address.
  if (!best.isClear && best.words.length === 1 && isFree(best.words[0])) {
    return {...unsure, value: ''};
  }

  const repeats = others.filter(other => isSamePerson(name, other));
  take(
    repeats.flatMap(repeat => repeat.words),
    'dropped',
  );
  take([...best.words, ...surname], 'name');
  const isInDoubt =
    !best.isClear ||
    rivals.some(rival => rival.isClear) ||
    mayHoldStrayWord(message, best.words, isPlace) ||
    hasUnclearEnd(message, best.words);
  return isInDoubt ? unsure : certain(name);
}
