import {certain, doubtful, type CheckedField} from '../../checkedField';
import {keyOf} from '../../lexicon';
import type {PlaceTest} from '../../pinDirectory';
import type {LabelKind} from '../../words/labelWords';
import {
  fillsLine,
  isFree,
  lastOf,
  pinPosition,
  take,
  type Message,
  type Run,
} from '../message';
import {
  closingNames,
  labelledNames,
  namesAmongLines,
  namesInTalk,
  openingNames,
} from '../name/nameCandidates';
import {hasUnclearEdge} from '../name/nameEdges';
import type {NameShape} from '../name/nameShape';
import {freePhrases, printedTextOf, textOf} from '../phrases';

const NOT_NAME_LABELS: (LabelKind | null)[] = [
  'part',
  'landmark',
  'printed',
  'state',
  'surname',
];

/** Names that are known by where they stand. An answer to "Name:" makes most of them needless. */
function namesByPosition(
  message: Message,
  phrases: Run[],
  answer?: NameShape,
): NameShape[] {
  const opening = openingNames(message, phrases);
  if (!answer) {
    return [
      ...opening,
      ...closingNames(message, phrases),
      ...namesAmongLines(phrases),
    ];
  }
  // Below a whole address, "Name" may ask what to print on the goods.
  return answer.words[0].index > pinPosition(message)
    ? opening.filter(({words}) => words[0].label === null && fillsLine(words))
    : [];
}

/** Clear names first, and a labelled one before any other. */
function findCandidates(message: Message, isPlace: PlaceTest): NameShape[] {
  const phrases = freePhrases(message).filter(
    phrase => !NOT_NAME_LABELS.includes(phrase[0].label),
  );
  const labelled = labelledNames(message, phrases);
  const answer = labelled.find(shape => shape.isClear);
  const unlabelled = [
    ...namesByPosition(message, phrases, answer),
    ...namesInTalk(message),
  ].filter(({words}) => !isPlace(textOf(words)));
  const all = [...labelled, ...unlabelled];
  return [
    ...all.filter(shape => shape.isClear),
    ...all.filter(shape => !shape.isClear),
  ];
}

/** A last initial keeps its full stop. */
function nameText(words: Run): string {
  const {key, after} = lastOf(words);
  return (
    printedTextOf(words) +
    (key.length === 1 && after.startsWith('.') ? '.' : '')
  );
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
    hasUnclearEdge(message, best.words, isPlace);
  return isInDoubt ? unsure : certain(name);
}
