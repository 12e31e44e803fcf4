import {CITIES} from '../cities';
import {keyOf} from '../lexicon';
import type {PinDirectory} from '../pinDirectory';
import {findState} from '../states';
import {
  isFree,
  MAX_MESSAGE_LENGTH,
  readMessage,
  runsOf,
  startsLine,
  type Message,
  type Run,
  type Word,
} from './message';
import {nameShapeOf} from './name/nameShape';
import {areParted, looksLikeAddress, textOf} from './phrases';
import {splitAddress} from './splitAddress';
import {AFTER_LIST_NUMBER, dropChatMarks} from './steps/dropChatMarks';
import {dropChatter} from './steps/dropChatter';
import {dropReferences} from './steps/dropReferences';
import {BLANK_LINE, dropSender, markSender} from './steps/sender';
import {takeLabels} from './steps/takeLabels';
import {takeLocation} from './steps/takeLocation';
import {takePhones} from './steps/takePhones';
import {takePins} from './steps/takePins';
import {takeCountry} from './steps/takeState';
import {isNumber} from './wordKinds';

type Part = 'name' | 'street' | 'pin' | 'phone';

interface Line {
  first: Word;
  parts: Part[];
  /** The parts of the paragraph that it opens, if it opens one. */
  opens: Part[];
}

/** Lines that belong to one person. */
interface Block {
  /** Where it starts in the clean text. */
  start: number;
  /** What it holds, in the order of first appearance. */
  parts: Set<Part>;
}

/** Where one address ends does not depend on which PINs exist. */
const NO_PINS: PinDirectory = {find: () => undefined};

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

function isWhole(parts: Set<Part>): boolean {
  return (
    parts.has('name') &&
    parts.has('street') &&
    (parts.has('pin') || parts.has('phone'))
  );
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

/** A paragraph that opens with what the address above lacks may belong to it. */
function paragraphStartsNext({parts}: Block, paragraph: Part[]): boolean {
  const [lead] = paragraph;
  return (
    lead === 'name' ||
    (lead !== undefined && parts.has(lead) && isWhole(new Set(paragraph)))
  );
}

/** Inside a paragraph, the next address starts the way this one did. */
function lineStartsNext({parts}: Block, [lead]: Part[]): boolean {
  const [blockLead] = parts;
  return lead === blockLead && lead !== 'street' && parts.has('pin');
}

function readLines({words}: Message): Line[] {
  return runsOf(words, (_, word) => startsParagraph(word)).flatMap(
    paragraph => {
      const lines = runsOf(paragraph, (_, word) => startsLine(word)).map(
        line => ({first: line[0], parts: partsOf(line)}),
      );
      const allParts = lines.flatMap(line => line.parts);
      return lines.map((line, position) => ({
        ...line,
        opens: position === 0 ? allParts : [],
      }));
    },
  );
}

function findBlocks(message: Message): Block[] {
  let block: Block = {start: 0, parts: new Set()};
  const blocks = [block];
  for (const {first, parts, opens} of readLines(message)) {
    if (
      isWhole(block.parts) &&
      (paragraphStartsNext(block, opens) || lineStartsNext(block, parts))
    ) {
      const start = message.text.lastIndexOf('\n', first.start) + 1;
      block = {start, parts: new Set()};
      blocks.push(block);
    }
    block.parts = new Set([...block.parts, ...parts]);
  }
  return blocks.filter(({parts}) => isWhole(parts));
}

function nameIn(text: string): string {
  const result = splitAddress(text, NO_PINS);
  return result.kind === 'address' ? keyOf(result.address.name) : '';
}

/** One text for each person where a text plainly holds several addresses; otherwise the text itself. */
export function separateAddresses(text: string): string[] {
  if (text.length > MAX_MESSAGE_LENGTH) {
    return [text];
  }
  const message = readMessage(text);
  takeAllButNamesAndStreets(message);
  const cuts = findBlocks(message)
    .slice(1)
    .map(block => message.origins[block.start]);
  if (cuts.length === 0) {
    return [text];
  }
  const texts = [0, ...cuts].map((start, position) =>
    text.slice(start, cuts[position]).trim(),
  );
  const names = new Set(texts.map(nameIn).filter(Boolean));
  return names.size > 1 ? texts : [text];
}
