import {createLexicon, termsOf, wordSet} from '../lexicon';
import {LABEL_QUALIFIERS, LABELS, type LabelKind} from '../words/labelWords';
import {
  endsLine,
  fillsLine,
  isFree,
  isRun,
  lastOf,
  startsLine,
  wordBefore,
  wordsWhile,
  type Message,
  type Run,
  type Word,
} from './message';
import {endsPhrase, startsPhrase} from './phrases';
import {
  isAddressWord,
  isNumber,
  isOpener,
  isProper,
  isSmallTalk,
  isTalk,
} from './wordKinds';

export interface FormLabel {
  kind: LabelKind;
  words: Run;
}

const HEADS = createLexicon(
  LABELS.map(([kind, list]) => [kind, termsOf(list)]),
);
const QUALIFIERS = wordSet(LABEL_QUALIFIERS);

const INSIDE_LABEL = /^[ ./&+*_']*$|^-$/;
const COLON = /^[^\n,]*[:=]/;
const DASH_OR_ARROW = /^[^\n,]*(?:[-\t>;?]|\.\.|__)/;
const LABEL_NUMBER = /^[1-3]$/;
const MOST_LABEL_WORDS = 8;
const MOST_HINT_WORDS = 12;
/** "Ph 2" is a phase; a phone or a PIN has more digits than any house or sector. */
const FEWEST_DIGITS = 5;

/** "Full address with PIN code" is one label, and its first head gives its kind. */
function readLabel(message: Message, first: Word): FormLabel | null {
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
      kind ??= head.meaning;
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
  const words = reach.slice(0, length);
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

function isLongNumberAt({words}: Message, start: number): boolean {
  const groups = wordsWhile(
    words,
    start,
    (word, count) =>
      count < FEWEST_DIGITS && isNumber(word) && !word.before.includes(','),
  );
  return groups.map(group => group.text).join('').length >= FEWEST_DIGITS;
}

/** Most label words also occur in addresses, so each kind needs its own proof. */
function isUsedAsLabel(message: Message, {kind, words}: FormLabel): boolean {
  const last = lastOf(words);
  const next = message.words[last.index + 1];
  const opensPhrase = startsPhrase(message, words[0]);
  const hasColon = COLON.test(last.after);
  const isMarked = hasColon || (opensPhrase && DASH_OR_ARROW.test(last.after));
  const asksForName = words.some(word => HEADS.find(word.key) === 'name');
  const isBareNumber =
    next !== undefined &&
    !endsLine(last) &&
    isNumber(next) &&
    endsPhrase(message, next);
  // "Road - 12" and "New Town" ask for nothing.
  const isPlaceName =
    isBareNumber || (words.length > 1 && words[0].kind === 'everyday');
  switch (kind) {
    case 'name':
    case 'surname':
      return true;
    case 'address':
      return (
        words[0].key !== 'add' ||
        opensPhrase ||
        !isTalk(wordBefore(message, words))
      );
    case 'pin':
    case 'phone':
      return (
        hasColon ||
        fillsLine(words) ||
        isLongNumberAt(message, last.index + 1) ||
        (isMarked && !isNumber(next))
      );
    case 'to':
      return isMarked || startsLine(words[0]);
    case 'from':
      return (
        isMarked ||
        fillsLine(words) ||
        ((startsLine(words[0]) || words[0].text === 'From') && isProper(next))
      );
    case 'printed':
      return isMarked || asksForName;
    case 'other':
      return (isMarked || asksForName) && opensPhrase;
    case 'landmark':
      return isMarked || fillsLine(words) || isOpener(next);
    case 'part':
      return isMarked && opensPhrase && !isPlaceName;
    case 'city':
    case 'state':
      return (isMarked || fillsLine(words)) && !isPlaceName;
  }
}

/** The label that starts at a word, if one does. */
export function labelAt(message: Message, first: Word): FormLabel | null {
  const mayStart =
    QUALIFIERS.has(first.key) || HEADS.matchAt(message.words, first.index);
  const bare = mayStart ? readLabel(message, first) : null;
  if (!bare) {
    return null;
  }
  const label: FormLabel = {
    kind: bare.kind,
    words: [...bare.words, ...hintAfter(message, lastOf(bare.words))],
  };
  return isUsedAsLabel(message, label) ? label : null;
}
