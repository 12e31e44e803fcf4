import {certain, doubtful, type CheckedField} from '../../checkedField';
import {keyOf} from '../../lexicon';
import {isFree, lastOf, take, wordAfter, type Message} from '../message';
import {
  closingNames,
  labelledNames,
  namesInTalk,
  openingNames,
  phrasesOpenToName,
} from '../nameCandidates';
import type {NameShape} from '../nameShape';
import {textOf} from '../phrases';

/** Clear names first. A label outranks any position. */
function findCandidates(message: Message): NameShape[] {
  const phrases = phrasesOpenToName(message);
  const labelled = labelledNames(message, phrases);
  const inTalk = namesInTalk(message);
  const all =
    labelled.length > 0
      ? [...labelled, ...inTalk.filter(shape => shape.isClear)]
      : [
          ...openingNames(message, phrases),
          ...closingNames(message, phrases),
          ...inTalk,
        ];
  return [
    ...all.filter(shape => shape.isClear),
    ...all.filter(shape => !shape.isClear),
  ];
}

/** "Ravi" at the foot of a message from Ravi Kumar is the same person. */
function isSamePerson(name: string, other: NameShape): boolean {
  return ` ${keyOf(name)} `.includes(` ${keyOf(textOf(other.words))} `);
}

/** "Ravi (Bunty)" may go on in the brackets, and in "Ravi M: 98…" M may mean mobile. */
function hasUnclearEnd(message: Message, {words}: NameShape): boolean {
  const last = lastOf(words);
  const next = wordAfter(message, words);
  const mayMeanMobile =
    last.key === 'm' && next?.role === 'phone' && !last.after.includes('\n');
  return (
    mayMeanMobile ||
    (last.after.trim() === '(' && !last.after.includes('\n') && isFree(next))
  );
}

/** Takes the receiver's name. It is certain only if it is clear and has no clear rival. */
export function takeName(message: Message): CheckedField {
  const [best, ...others] = findCandidates(message);
  if (!best) {
    return doubtful('name', 'missing');
  }
  const surname = message.words.filter(
    word => word.label === 'surname' && isFree(word),
  );
  const name = `${textOf(best.words)} ${textOf(surname)}`.trim();
  const repeats = others.filter(other => isSamePerson(name, other));
  const rivals = others.filter(other => !isSamePerson(name, other));
  const isCertain =
    best.isClear &&
    !hasUnclearEnd(message, best) &&
    !rivals.some(rival => rival.isClear);

  take(
    repeats.flatMap(repeat => repeat.words),
    'dropped',
  );
  take([...best.words, ...surname], 'name');
  const candidates = new Set([
    name,
    ...rivals.map(rival => textOf(rival.words)),
  ]);
  return isCertain
    ? certain(name)
    : doubtful('name', 'unsure', [...candidates]);
}
