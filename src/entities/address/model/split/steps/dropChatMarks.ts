import {
  isFree,
  startsLine,
  take,
  takeMatches,
  wordsWhile,
  type Message,
  type Word,
} from '../message';
import {nameShapeOf} from '../name/nameShape';
import {SEPARATOR, namesStreet} from '../phrases';
import {isNumber} from '../wordKinds';

const DATE = String.raw`\d{1,4}[/.-]\d{1,2}(?:[/.-]\d{2,4})?`;
const TIME = String.raw`\d{1,2}[:.]\d\d(?::\d\d)?(?: ?[ap]\.?m\b\.?)?`;
const SENDER = String.raw`(?:([^:\n]{1,60}):)?`;
/** "[14/08, 6:42 pm] Sender:" or "21/09/2026, 20:05 - Sender:". */
const HEADER = new RegExp(
  String.raw`(?:\[[^[\]\n]{0,20}${TIME}[^[\]\n]{0,20}\]|${DATE},? ${TIME} - )${SENDER}`,
  'i',
);

const CHAT_MARKS = [
  new RegExp(HEADER, 'gi'),
  // <Media omitted>
  /<[a-z ]{1,30}(?:omitted|edited)>|<attached:[^>\n]{1,80}>/gi,
  // The status bar, the clock and the date in a screenshot.
  /^.{0,24}\b\d{1,3}%$/gm,
  /\b\d{1,2}[:.]\d\d ?[ap]m\b|\b\d{1,2}:[0-5]\d\b/gi,
  /(?<![\d/.-])[0-3]?\d[/.][01]?\d[/.]20[2-4]\d\b/g,
  // An hour, but not the house in "12 PM Road".
  /\b\d{1,2}[ap]m\b|(?<=[a-z] )\d{1,2} [ap]m\b(?! (?:road|marg|nagar))/gi,
  // A list that is lettered: a) b) c)
  /^\(?[a-h]\) /gm,
  // The tag that a shopping app puts beside a saved address's name.
  /(?<=[a-z] )(?:HOME|WORK)\b|(?<=[([\t]| {2})(?:Home|Work|Office|HOME|WORK|OFFICE)(?=[),\]]| *$| +\d{10})/gm,
  /^(?:home|work|office)$/gim,
];

const AFTER_ITEM_NUMBER = /^ ?[.):\]-]/;
const AFTER_INLINE_ITEM_NUMBER = /^(?:\)|\.)/;
export const AFTER_LIST_NUMBER = /^(?:\)|\.\s)/;

/** Who sent a line, if it has a chat header. */
export function chatSenderIn(line: string): string | undefined {
  const header = HEADER.exec(line);
  return header ? (header[1] ?? '').trim() : undefined;
}

function mayNumberItem(word: Word): boolean {
  if (!isNumber(word) || !isFree(word)) {
    return false;
  }
  return startsLine(word)
    ? AFTER_ITEM_NUMBER.test(word.after)
    : word.before.includes(' ') && AFTER_INLINE_ITEM_NUMBER.test(word.after);
}

/** Numbers count a list only if they run 1, 2, 3. One alone may be a house. */
function listNumbers({words}: Message): Word[] {
  let list: Word[] = [];
  const lists = [list];
  for (const word of words.filter(mayNumberItem)) {
    // A form's questions may be followed by a list of answers.
    if (
      word.text === '1' &&
      startsLine(word) &&
      word.after === list[0]?.after
    ) {
      list = [];
      lists.push(list);
    }
    if (word.text === String(list.length + 1)) {
      list.push(word);
    }
  }
  return lists.filter(each => each.length > 1).flat();
}

/** "3. Ravi Kumar" is one entry cut from a longer list. */
function entryNumber({words}: Message): Word[] {
  const first = words.find(isFree);
  if (!first || !isNumber(first) || first.text.length > 2) {
    return [];
  }
  const entry = wordsWhile(
    words,
    first.index + 1,
    word => !SEPARATOR.test(word.before),
  );
  const mayBeHouse =
    first.after.startsWith('.') &&
    namesStreet(entry) &&
    !nameShapeOf(entry)?.isClear;
  return AFTER_LIST_NUMBER.test(first.after) && !mayBeHouse ? [first] : [];
}

/** Drops what the chat app or a list added: headers, times and item numbers. */
export function dropChatMarks(message: Message): void {
  for (const pattern of CHAT_MARKS) {
    takeMatches(message, pattern, 'dropped');
  }
  const numbers = listNumbers(message);
  take(numbers.length > 0 ? numbers : entryNumber(message), 'dropped');
}
