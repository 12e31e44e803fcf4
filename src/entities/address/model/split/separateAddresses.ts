import {keyOf} from '../lexicon';
import {MAX_MESSAGE_LENGTH, readMessage} from './message';
import {NO_PINS, readLines, type Line, type Part} from './paste/readLines';
import {splitAddress} from './splitAddress';

/** Lines that belong to one person. */
interface Block {
  lines: Line[];
  /** What it holds, in the order of first appearance. */
  parts: Set<Part>;
}

function isWhole(parts: Set<Part>): boolean {
  return (
    parts.has('name') &&
    parts.has('street') &&
    (parts.has('pin') || parts.has('phone'))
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

/**
 * Takes from the end of a block the lines that lead into the next address: those that the next
 * person sent, those in its paragraph, and a link or COD amount placed as the block's own was.
 */
function takeLeadIn({lines}: Block, next: Line): Line[] {
  const isAddress = lines.map(line => line.parts.length > 0);
  const [top, end] = [isAddress.indexOf(true), isAddress.lastIndexOf(true)];
  const heading = lines.slice(0, top).filter(line => line.extra);
  const start = lines.findIndex((line, position) => {
    const isWithNext = line.passage === next.passage;
    return (
      position > end &&
      ((line.sender === next.sender && line.sender !== lines[end]?.sender) ||
        (isWithNext && line.passage !== lines[end]?.passage) ||
        heading.some(
          ({extra, passage}) =>
            extra === line.extra &&
            (passage === lines[top]?.passage) === isWithNext,
        ))
    );
  });
  return start < 0 ? [] : lines.splice(start);
}

function findBlocks(lines: Line[]): Block[] {
  let block: Block = {lines: [], parts: new Set()};
  const blocks = [block];
  for (const line of lines) {
    if (
      isWhole(block.parts) &&
      (paragraphStartsNext(block, line.opens) ||
        lineStartsNext(block, line.parts))
    ) {
      block = {lines: takeLeadIn(block, line), parts: new Set()};
      blocks.push(block);
    }
    block.lines.push(line);
    block.parts = new Set([...block.parts, ...line.parts]);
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
  const cuts = findBlocks(readLines(message))
    .slice(1)
    .map(({lines}) => message.origins[lines[0]?.start ?? 0]);
  if (cuts.length === 0) {
    return [text];
  }
  const texts = [0, ...cuts].map((start, position) =>
    text.slice(start, cuts[position]).trim(),
  );
  const names = new Set(texts.map(nameIn).filter(Boolean));
  return names.size > 1 ? texts : [text];
}
