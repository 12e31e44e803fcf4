import {createLexicon, termsOf, wordSet} from '../../lexicon';
import {
  COD_LINKS,
  COD_TERMS,
  REFUSING_WORDS,
  RUPEE_WORDS,
  TOTAL_WORDS,
} from '../../words/codWords';
import {mentionsOf, type Mention} from '../mentions';
import {
  isFree,
  lastOf,
  runsOf,
  startsLine,
  take,
  wordAfter,
  wordBefore,
  type Message,
  type Run,
  type Word,
} from '../message';
import {
  endsPhrase,
  freePhrases,
  SEPARATOR,
  startsPhrase,
  textOf,
} from '../phrases';
import {isNumber, isSmallTalk} from '../wordKinds';

const COD = createLexicon([[true, termsOf(COD_TERMS)]]);
const MONEY = wordSet(`${RUPEE_WORDS} ${TOTAL_WORDS}`);
const LINKS = new Set([...MONEY, ...wordSet(COD_LINKS)]);
const REFUSALS = wordSet(REFUSING_WORDS);

/** Six plain digits are a PIN unless they are marked as money. */
const PLAIN_AMOUNT = /^[1-9](?:\d{1,4}|\d?(?:,\d\d)?,\d{3})(?:\.00?)?$/;
const MARKED_AMOUNT = /^[1-9]\d{5}$/;
const INSIDE_NUMBER = /^[,./+-]$/;
const MONEY_SIGN = /₹|\/-/;
/** As far as the amount is in "COD amount to be Rs 1450". */
const MOST_LINKS = 4;
/** Each is compared with every amount, so a page of them must not slow the split. */
const MOST_MENTIONS = 4;

/** Numbers as they were written. "98765 43210" is one, and so no amount. */
function numbersOf({words}: Message): Run[] {
  return runsOf(
    words.filter(word => isNumber(word) && isFree(word)),
    (previous, word) => {
      const isSecondHalf =
        word.before === ' ' && word.text.length === previous.text.length;
      return !isSecondHalf && !INSIDE_NUMBER.test(word.before);
    },
  );
}

function isMarkedAsMoney(message: Message, number: Run): boolean {
  return (
    MONEY_SIGN.test(number[0].before + lastOf(number).after) ||
    [wordBefore(message, number), wordAfter(message, number)].some(
      word => word && MONEY.has(word.key),
    )
  );
}

/** In "COD 12 MG Road" and "Sector 15 COD", the number is the address's. */
function isAmount(message: Message, number: Run): boolean {
  const written = textOf(number);
  const next = wordAfter(message, number);
  if (isMarkedAsMoney(message, number)) {
    return PLAIN_AMOUNT.test(written) || MARKED_AMOUNT.test(written);
  }
  return (
    PLAIN_AMOUNT.test(written) &&
    (startsPhrase(message, number[0]) ||
      isSmallTalk(wordBefore(message, number))) &&
    (endsPhrase(message, lastOf(number)) || isSmallTalk(next) || isNumber(next))
  );
}

/** "COD", the amount and the words between them, if they belong together. */
function statementOf({words}: Message, cod: Run, amount: Run): Word[] {
  const [first, second] =
    cod[0].index < amount[0].index ? [cod, amount] : [amount, cod];
  const linkCount = second[0].index - lastOf(first).index - 1;
  if (linkCount > MOST_LINKS || SEPARATOR.test(second[0].before)) {
    return [];
  }
  const links = words.slice(lastOf(first).index + 1, second[0].index);
  const areLinked = links.every(word =>
    (startsLine(word) ? MONEY : LINKS).has(word.key),
  );
  return areLinked ? [...first, ...links, ...second] : [];
}

/** "No COD" refuses it, but "COD 500 mob no 98…" does not. */
function isRefused({leading, following}: Mention<unknown>): boolean {
  return (
    leading.at(-1)?.key === 'no' ||
    [...leading, ...following].some(word => REFUSALS.has(word.key))
  );
}

export function mentionsCod(line: Run): boolean {
  return mentionsOf(COD, [line]).length > 0;
}

/** The cash-on-delivery amount that a message mentions, in whole rupees. A later one corrects an earlier. */
export function takeCod(message: Message): number | null {
  const mentions = mentionsOf(COD, freePhrases(message)).slice(-MOST_MENTIONS);
  if (mentions.length === 0 || mentions.some(isRefused)) {
    return null;
  }
  const amounts = numbersOf(message).filter(number =>
    isAmount(message, number),
  );
  let rupees = null;
  for (const amount of amounts) {
    const statement = mentions.flatMap(({words}) =>
      statementOf(message, words, amount),
    );
    if (statement.length > 0) {
      take(statement, 'dropped');
      rupees = Number(textOf(amount).replaceAll(',', ''));
    }
  }
  return rupees;
}
