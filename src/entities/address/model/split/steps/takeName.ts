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
  isShop,
  USUAL_NAME_WORDS,
  type NameShape,
} from '../nameShape';
import {freePhrases, textOf} from '../phrases';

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
  const placed =
    labelled.length > 0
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

/** A long name that runs straight out of talk, or into the town, may hold a word of theirs. */
function mayHoldStrayWord(message: Message, words: Run): boolean {
  const previous =
    words[0].before === ' ' ? wordBefore(message, words) : undefined;
  const next =
    lastOf(words).after === ' ' ? wordAfter(message, words) : undefined;
  const touchesPlace = [previous, next].some(
    word => word?.role === 'place' || word?.role === 'pin',
  );
  const followsTalk =
    previous?.role === 'dropped' &&
    previous.kind === 'talk' &&
    previous.key !== 'is';
  return (
    (touchesPlace || followsTalk) &&
    fullWordCount(words) > USUAL_NAME_WORDS &&
    !isShop(words)
  );
}

/** "Ravi (Bunty)" may go on in the brackets, and in "Ravi M: 98…" M may mean mobile. */
function hasUnclearEnd(message: Message, words: Run): boolean {
  const last = lastOf(words);
  const next = endsLine(last) ? undefined : wordAfter(message, words);
  return (
    (last.key === 'm' && next?.role === 'phone') ||
    (last.after.trim() === '(' && isFree(next))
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
  const name = `${nameText(best.words)} ${textOf(surname)}`.trim();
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
    mayHoldStrayWord(message, best.words) ||
    hasUnclearEnd(message, best.words);
  return isInDoubt ? unsure : certain(name);
}
