import {isUsedAsLabel} from '../label/isUsedAsLabel';
import {readLabel, type FormLabel} from '../label/readLabel';
import {respellLabels} from '../label/respellLabels';
import {
  isFree,
  lastOf,
  startsLine,
  take,
  wordsWhile,
  type Message,
  type Word,
} from '../message';

function findLabels(message: Message): FormLabel[] {
  const labels: FormLabel[] = [];
  let next = 0;
  for (const word of message.words) {
    const label =
      word.index >= next && isFree(word) ? readLabel(message, word) : null;
    if (label && isUsedAsLabel(message, label)) {
      labels.push(label);
      next = lastOf(label.words).index + 1;
    }
  }
  return labels;
}

/** An answer runs to the end of its line, or is the next line if the label stands alone. */
function answerTo(
  {words}: Message,
  label: FormLabel,
  nextLabel?: FormLabel,
): Word[] {
  return wordsWhile(words, lastOf(label.words).index + 1, (word, count) => {
    if (word === nextLabel?.words[0]) {
      return false;
    }
    // An answer that will be dropped must not run on into the address.
    return label.kind === 'other'
      ? !startsLine(word) && !word.before.includes(',')
      : count === 0 || !startsLine(word);
  });
}

/** Takes labels such as "Name:", and notes on each answer which label it has. */
export function takeLabels(message: Message): void {
  respellLabels(message);
  const labels = findLabels(message);
  labels.forEach((label, position) => {
    const answer = answerTo(message, label, labels[position + 1]);
    for (const word of [...label.words, ...answer]) {
      word.label = label.kind;
    }
    if (label.kind !== 'printed' || !answer.some(isFree)) {
      take(label.words, 'label');
    }
  });
}
