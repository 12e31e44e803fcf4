import {termsOf} from '../../lexicon';
import {LABELS, type LabelKind} from '../../words/labelWords';
import {isFree, type Message, type Word} from '../message';
import {startsPhrase} from '../phrases';
import {isProper} from '../wordKinds';
import {COLON, DASH_OR_ARROW, HEADS, QUALIFIERS} from './readLabel';

const FIELD_KINDS: LabelKind[] = [
  'name',
  'address',
  'landmark',
  'city',
  'state',
  'pin',
  'phone',
];
const FIELDS = LABELS.filter(([kind]) => FIELD_KINDS.includes(kind)).map(
  ([kind, list]) => ({kind, heads: termsOf(list)}),
);
const LONG_NUMBER = /^\d{5}/;
const FEWEST_FORM_LABELS = 2;
/** Each is compared with every head, so a page of them must not slow the split. */
const MOST_CAPTIONS = 20;

/** Whether a letter after the first is added, left out, changed or swapped with the next. */
function isSlipFor(head: string, key: string): boolean {
  let same = 0;
  while (same < key.length && key[same] === head[same]) {
    same++;
  }
  const [meant, typed] = [head.slice(same), key.slice(same)];
  const swapped = typed.charAt(1) + typed.charAt(0) + typed.slice(2);
  return (
    same > 0 &&
    ([swapped, typed.slice(1)].includes(meant) ||
      [typed, typed.slice(1)].includes(meant.slice(1)))
  );
}

function captionEnd({words}: Message, first: Word): Word {
  const next = words[first.index + 1];
  return next && first.after === ' ' && QUALIFIERS.has(next.key) ? next : first;
}

function isUnknown(word: Word): boolean {
  return isProper(word) && word.key.length > 2 && !HEADS.find(word.key);
}

/** A word that stands where a form's label does: "Adres:", "Pim code -". */
function isCaption(message: Message, word: Word): boolean {
  const {after} = captionEnd(message, word);
  return (
    after !== ' ' &&
    isFree(word) &&
    (COLON.test(after) || DASH_OR_ARROW.test(after)) &&
    (HEADS.find(word.key) !== undefined || startsPhrase(message, word))
  );
}

/** In a form, an unknown caption that is one slip from a label that the form lacks is that label. */
export function respellLabels(message: Message): void {
  const captions = message.words
    .filter(word => isCaption(message, word))
    .slice(0, MOST_CAPTIONS);
  const asked = captions.flatMap(word => HEADS.find(word.key) ?? []);
  if (asked.length < FEWEST_FORM_LABELS) {
    return;
  }
  const lacking = FIELDS.filter(({kind}) => !asked.includes(kind));
  for (const word of captions.filter(isUnknown)) {
    const answer = message.words[captionEnd(message, word).index + 1];
    // "Pala - 686575" is a town with its PIN, and no "pata".
    const isLongNumber = LONG_NUMBER.test(answer?.text ?? '');
    const heads = lacking
      .filter(({kind}) => (kind === 'pin' || kind === 'phone') === isLongNumber)
      .flatMap(field => field.heads);
    word.key = heads.find(head => isSlipFor(head, word.key)) ?? word.key;
  }
}
