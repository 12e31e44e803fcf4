import {CITIES} from '../../cities';
import {locationIn} from '../../findLocation';
import type {PinDirectory} from '../../pinDirectory';
import {findState} from '../../states';
import {
  isFree,
  lastOf,
  linesOf,
  runsOf,
  startsLine,
  type Message,
  type Run,
  type Word,
} from '../message';
import {nameShapeOf} from '../name/nameShape';
import {areParted, looksLikeAddress, textOf} from '../phrases';
import {
  AFTER_LIST_NUMBER,
  chatSenderIn,
  dropChatMarks,
} from '../steps/dropChatMarks';
import {dropChatter} from '../steps/dropChatter';
import {dropReferences} from '../steps/dropReferences';
import {BLANK_LINE, dropSender, markSender} from '../steps/sender';
import {mentionsCod} from '../steps/takeCod';
import {takeLabels} from '../steps/takeLabels';
import {takeLocation} from '../steps/takeLocation';
import {takePhones} from '../steps/takePhones';
import {takePins} from '../steps/takePins';
import {takeCountry} from '../steps/takeState';
import {isNumber} from '../wordKinds';

export type Part = 'name' | 'street' | 'pin' | 'phone';

export interface Line {
  /** Where it starts in the clean text. */
  start: number;
  parts: Part[];
  /** The parts of the paragraph that it opens, if it opens one. */
  opens: Part[];
  /** What it holds that belongs to a person, but is no part of an address. */
  extra: 'location' | 'cod' | null;
  /** Where its paragraph or chat message starts. */
  passage: number;
  /** Who sent it, in a copied chat. */
  sender?: string;
}

/** Where one address ends does not depend on which PINs exist. */
export const NO_PINS: PinDirectory = {find: () => undefined};

function takeAllButNamesAndStreets(message: Message): void {
  takeLocation(message);
  dropChatMarks(message);
  dropReferences(message);
  takeLabels(message);
  markSender(message);
  dropSender(message);
  takePhones(message);
  takePins(message, NO_PINS);
  dropChatter(message);
  takeCountry(message);
}

function startsWithName(phrase: Run): boolean {
  const {label} = phrase[0];
  const isOpen = label === null || label === 'to' || label === 'address';
  return (
    label === 'name' ||
    (isOpen &&
      nameShapeOf(phrase)?.isClear === true &&
      !(CITIES.find(textOf(phrase)) ?? findState(textOf(phrase))))
  );
}

function partsOf(line: Run): Part[] {
  const phrases = runsOf(line.filter(isFree), areParted);
  const found: [Part, number | undefined][] = [
    ['name', phrases.slice(0, 1).find(startsWithName)?.[0].index],
    ['street', phrases.find(looksLikeAddress)?.[0].index],
    ['pin', line.find(word => word.role === 'pin')?.index],
    ['phone', line.find(word => word.role === 'phone')?.index],
  ];
  return found
    .filter(([, index]) => index !== undefined)
    .sort(([, a = 0], [, b = 0]) => a - b)
    .map(([part]) => part);
}

/** A blank line, a list number such as "2)" and "To" each start a paragraph. */
function startsParagraph(word: Word): boolean {
  const isListNumber =
    isNumber(word) &&
    word.role === 'dropped' &&
    AFTER_LIST_NUMBER.test(word.after);
  const isTo = word.role === 'label' && word.label === 'to';
  return (
    BLANK_LINE.test(word.before) || (startsLine(word) && (isListNumber || isTo))
  );
}

function extraIn(line: Run, text: string): Line['extra'] {
  if (locationIn(text).kind !== 'none') {
    return 'location';
  }
  return mentionsCod(line) ? 'cod' : null;
}

/** What each line of a paste holds, and where it stands. */
export function readLines(message: Message): Line[] {
  takeAllButNamesAndStreets(message);
  const lines: Line[] = [];
  let paragraph: Part[] = [];
  for (const words of linesOf(message.words)) {
    const above = lines.at(-1);
    const start = message.text.lastIndexOf('\n', words[0].start) + 1;
    const {end, after} = lastOf(words);
    const text = message.text.slice(start, end) + after;
    const sender = chatSenderIn(text);
    const isFirst = !above || startsParagraph(words[0]);
    const parts = partsOf(words);
    paragraph = isFirst ? [] : paragraph;
    paragraph.push(...parts);
    lines.push({
      start,
      parts,
      opens: isFirst ? paragraph : [],
      extra: extraIn(words, text),
      passage: isFirst || sender !== undefined ? start : above.passage,
      sender: sender ?? above?.sender,
    });
  }
  return lines;
}
