import {createLexicon, termsOf, wordSet} from '../../lexicon';
import {LABEL_QUALIFIERS, LABELS, type LabelKind} from '../../words/labelWords';
import {
  endsLine,
  isFree,
  isRun,
  lastOf,
  startsLine,
  wordsWhile,
  type Message,
  type Run,
  type Word,
} from '../message';
import {startsPhrase} from '../phrases';
import {isAddressWord, isSmallTalk} from '../wordKinds';

export interface FormLabel {
  kind: LabelKind;
  words: Run;
}

export const HEADS = createLexicon(
  LABELS.map(([kind, list]) => [kind, termsOf(list)]),
);
export const QUALIFIERS = wordSet(LABEL_QUALIFIERS);

const INSIDE_LABEL = /^[ ./&+*_']*$|^-$/;
export const COLON = /^[^\n,]*[:=]/;
export const DASH_OR_ARROW = /^[^\n,]*(?:[-\t>;?]|\.\.|__)/;
const LABEL_NUMBER = /^[1-3]$/;
const MOST_LABEL_WORDS = 8;
const MOST_HINT_WORDS = 12;

/** In "Address Flat 2", with no colon, the flat is part of the answer. */
function withoutStartOfAnswer(words: Word[]): Word[] {
  const start = words.findIndex(
    (word, position) =>
      position > 0 && isAddressWord(word) && !QUALIFIERS.has(word.key),
  );
  const isClosed = words.some(
    word => COLON.test(word.after) || endsLine(word) || word.kind === 'joining',
  );
  return start < 0 || isClosed ? words : words.slice(0, start);
}

/** "Full address with PIN code" is one label, and its first head gives its kind. */
function readHeads(message: Message, first: Word): FormLabel | null {
  const opensPhrase = startsPhrase(message, first);
  const reach = wordsWhile(
    message.words,
    first.index,
    (word, count) =>
      count === 0 ||
      (count < MOST_LABEL_WORDS &&
        isFree(word) &&
        INSIDE_LABEL.test(word.before)),
  );
  let kind: LabelKind | undefined;
  let length = 0;
  for (let word = reach[0]; word; word = reach[length]) {
    const head = HEADS.matchAt(reach, length);
    // In "Model Town Pin: 124001", the town is no part of the label.
    const continuesLabel =
      !kind || opensPhrase || (kind === head?.meaning && !isAddressWord(first));
    if (head && continuesLabel) {
      // "Phone model" asks for no phone.
      const isOther = kind === 'phone' && head.meaning === 'other';
      kind = kind && !isOther ? kind : head.meaning;
      length += head.length;
    } else if (
      QUALIFIERS.has(word.key) &&
      (kind || opensPhrase || !isAddressWord(word))
    ) {
      length += 1;
    } else {
      break;
    }
  }
  const words =
    kind === 'address'
      ? withoutStartOfAnswer(reach.slice(0, length))
      : reach.slice(0, length);
  return kind && isRun(words) ? {kind, words} : null;
}

function fitsBareHint(word: Word): boolean {
  const isOrdinary = isSmallTalk(word) && word.kind !== 'filler';
  return word.before === ' ' && (isOrdinary || LABEL_NUMBER.test(word.text));
}

/** A form's own addition: "Mobile 2:", "Mobile (10 digits):", "Name in capital letters:". */
function hintAfter({words}: Message, last: Word): Word[] {
  if (COLON.test(last.after)) {
    return [];
  }
  const isBracketed = last.after.includes('(');
  const hint = wordsWhile(
    words,
    last.index + 1,
    (word, count) =>
      count < MOST_HINT_WORDS &&
      (isBracketed
        ? !startsLine(word) && !word.before.includes(')')
        : fitsBareHint(word)),
  );
  const end = hint.at(-1)?.after ?? '';
  const mayEndInDash = isBracketed || hint.length > 1;
  return COLON.test(end) ||
    (mayEndInDash && DASH_OR_ARROW.test(end) && end !== '-')
    ? hint
    : [];
}

/** The words from here on that could be a label, with any hint after them. */
export function readLabel(message: Message, first: Word): FormLabel | null {
  const mayStart =
    QUALIFIERS.has(first.key) || HEADS.matchAt(message.words, first.index);
  const bare = mayStart ? readHeads(message, first) : null;
  return (
    bare && {
      kind: bare.kind,
      words: [...bare.words, ...hintAfter(message, lastOf(bare.words))],
    }
  );
}
