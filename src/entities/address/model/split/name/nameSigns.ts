import {wordSet} from '../../lexicon';
import {
  SENDING_WORDS,
  WORDS_AFTER_NAME,
  WORDS_BEFORE_NAME,
} from '../../words/nameWords';
import {
  endsLine,
  fillsLine,
  isFree,
  lastOf,
  startsLine,
  wordAfter,
  wordBefore,
  type Message,
  type Run,
} from '../message';
import {isRelationAt} from './nameParts';
import {textOf} from '../phrases';
import {isTalk} from '../wordKinds';

const BEFORE_NAME = wordSet(WORDS_BEFORE_NAME);
const AFTER_NAME = wordSet(WORDS_AFTER_NAME);
const SENDING = wordSet(SENDING_WORDS);
const QUOTE = /["']/;
const SELF_INTRODUCTION = /\b(?:this is|i am|i'?m|my ?self)$/i;
/** As far back as "send" is in "send the two blue ones to". */
const VERB_REACH = 6;
/** Where the address follows the name, a whole order may stand between. */
const SENTENCE_WORDS = 16;

export function isBeforePhone(message: Message, words: Run): boolean {
  const next = wordAfter(message, words);
  return (
    !endsLine(lastOf(words)) &&
    (next?.role === 'phone' || next?.label === 'phone')
  );
}

function isSentTo(message: Message, name: Run): boolean {
  const {index} = name[0];
  const last = wordBefore(message, name);
  const leadsIntoAddress =
    last?.key === 'to' &&
    !endsLine(lastOf(name)) &&
    isFree(wordAfter(message, name));
  const reach = leadsIntoAddress ? SENTENCE_WORDS : VERB_REACH;
  const before = message.words.slice(Math.max(0, index - reach), index);
  return (
    (last?.key === 'to' || last?.key === 'for') &&
    (last.role === 'label' || before.some(word => SENDING.has(word.key)))
  );
}

export function isIntroduced(message: Message, words: Run): boolean {
  const next = wordAfter(message, words);
  return (
    isSentTo(message, words) ||
    BEFORE_NAME.has(wordBefore(message, words)?.key ?? '') ||
    (next?.before === ' ' && AFTER_NAME.has(next.key))
  );
}

export function isSelfIntroduced(message: Message, words: Run): boolean {
  const {index} = words[0];
  const before = textOf(message.words.slice(Math.max(0, index - 2), index));
  return (
    SELF_INTRODUCTION.test(before) || wordAfter(message, words)?.key === 'here'
  );
}

/** "Sunita, please send it to…" speaks to the seller. */
export function isSpokenTo(message: Message, words: Run): boolean {
  const next = wordAfter(message, words);
  return words.length === 1 && next?.role === 'dropped' && isTalk(next);
}

/** Whether what stands around a name shows it to be a person's and not a house's. */
export function isMarkedAsPerson(message: Message, words: Run): boolean {
  return (
    isIntroduced(message, words) ||
    isBeforePhone(message, words) ||
    isRelationAt(message.words, lastOf(words).index + 1)
  );
}

/** One word may as well be a house or a village, unless it is set apart like a name. */
export function isSetApart(message: Message, words: Run): boolean {
  const {label, index} = words[0];
  const opensOneLiner = index === 0 && !message.words.slice(1).some(startsLine);
  const closesLine =
    endsLine(lastOf(words)) && (label !== 'address' || fillsLine(words));
  return (
    ((opensOneLiner || closesLine) && !isSpokenTo(message, words)) ||
    isMarkedAsPerson(message, words)
  );
}

/** A name in quotes, after another part or "S/O", or under "Address:" in a form that asks for the name apart. */
export function isInsideAddress({words}: Message, name: Run): boolean {
  const above = words.slice(0, name[0].index);
  return (
    (QUOTE.test(name[0].before) && QUOTE.test(lastOf(name).after)) ||
    (isFree(above.at(-1)) &&
      name[0].before.trim() === ',' &&
      !startsLine(name[0])) ||
    above.some(word => isFree(word) && isRelationAt(words, word.index)) ||
    (name[0].label === 'address' && words.some(word => word.label === 'name'))
  );
}
