import {keyOf} from '../lexicon';
import type {PinDirectory} from '../pinDirectory';
import {CITIES} from '../cities';
import {
  isFree,
  MAX_MESSAGE_LENGTH,
  readMessage,
  runsOf,
  startsLine,
  type Message,
  type Run,
} from './message';
import {nameShapeOf} from './nameShape';
import {areParted, looksLikeAddress, textOf} from './phrases';
import {splitAddress} from './splitAddress';
import {dropChatMarks} from './steps/dropChatMarks';
import {dropChatter} from './steps/dropChatter';
import {dropReferences} from './steps/dropReferences';
import {BLANK_LINE, dropSender, markSender} from './steps/sender';
import {takeLabels} from './steps/takeLabels';
import {takeLocation} from './steps/takeLocation';
import {takePhones} from './steps/takePhones';
import {takePins} from './steps/takePins';
import {takeState} from './steps/takeState';

type Part = 'name' | 'street' | 'pin' | 'phone';

/** Lines that belong to one person. */
interface Block {
  /** Where it starts in the clean text. */
  start: number;
  /** What it holds, in the order of first appearance. */
  parts: Set<Part>;
}

/** Where one address ends does not depend on which PINs exist. */
const NO_PINS: PinDirectory = {find: () => undefined};

function readLines(message: Message): Run[] {
  takeLocation(message);
  dropChatMarks(message);
  dropReferences(message);
  takeLabels(message);
  markSender(message);
  dropSender(message);
  takePhones(message);
  takePins(message, NO_PINS);
  dropChatter(message);
  takeState(message);
  return runsOf(message.words, (_, word) => startsLine(word));
}

function startsWithName(phrase: Run): boolean {
  const {label} = phrase[0];
  const isOpen = label === null || label === 'to' || label === 'address';
  return (
    label === 'name' ||
    (isOpen &&
      nameShapeOf(phrase)?.isClear === true &&
      !CITIES.find(textOf(phrase)))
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

function isWhole({parts}: Block): boolean {
  return (
    parts.has('name') &&
    parts.has('street') &&
    (parts.has('pin') || parts.has('phone'))
  );
}

/** The next address starts the way this one did, or with a name after a blank line. */
function startsNext(block: Block, lead: Part, followsBlank: boolean): boolean {
  const [blockLead] = block.parts;
  const startsAlike =
    lead === blockLead && (followsBlank || block.parts.has('pin'));
  return isWhole(block) && (startsAlike || (followsBlank && lead === 'name'));
}

function findBlocks(message: Message): Block[] {
  let block: Block = {start: 0, parts: new Set()};
  const blocks = [block];
  // Lines such as "2)" or "To," go with the address below them.
  let paragraphStart: number | null = null;
  for (const line of readLines(message)) {
    const lineStart = message.text.lastIndexOf('\n', line[0].start) + 1;
    if (BLANK_LINE.test(line[0].before) || line[0].label === 'to') {
      paragraphStart ??= lineStart;
    }
    const parts = partsOf(line);
    if (parts[0] === undefined) {
      continue;
    }
    if (startsNext(block, parts[0], paragraphStart !== null)) {
      block = {start: paragraphStart ?? lineStart, parts: new Set()};
      blocks.push(block);
    }
    block.parts = new Set([...block.parts, ...parts]);
    paragraphStart = null;
  }
  return blocks.filter(isWhole);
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
  const cuts = findBlocks(message)
    .slice(1)
    .map(block => message.origins[block.start]);
  if (cuts.length === 0) {
    return [text];
  }
  const texts = [0, ...cuts].map((start, position) =>
    text.slice(start, cuts[position]).trim(),
  );
  const names = new Set(texts.map(nameIn));
  return names.size > 1 && !names.has('') ? texts : [text];
}
