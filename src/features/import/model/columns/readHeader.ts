import type {ImportField} from '@/entities/column-mapping/model/columnMapping';
import {
  CARRIAGE_WORDS,
  MARKS,
  OTHER_THINGS,
  PARTY_WORDS,
  TOPIC_WORDS,
} from './headerWords';
import {isKnownWord, splitHeader} from './splitHeader';

export type Party = (typeof PARTY_WORDS)[number][0] | 'unnamed';

export interface Header {
  words: string[];
  /** The fields that it could feed, likeliest first. */
  topics: ImportField[];
  party: Party;
  /** Every word is understood: "Customer name", but not "Fabric name". */
  isClear: boolean;
  /** It is about something that no label shows, such as an SKU. */
  isOtherThing: boolean;
  /** It says whose, but not what: "Customer", "Ship to". */
  isOnlyParty: boolean;
}

/** Longer than any question in a form. The rest is not read. */
const MAX_HEADER_CHARS = 200;
/** Where an aside starts: "Address (with PIN)", "Mobile for courier". */
const ASIDE = /[([?\n]|\b(?:with|without|including|for(?! cod)|so|as per)\b/i;
const NOTE_HEADER = /^(note|नोट)$/i;
/** A form's question: "Who is the gift for?" */
const ASKS_FOR_WHOM =
  /\bwho\b.*\b(for|to)\s*([?(]|$)|\b(for|to) whom\b|kisko|किसको|किसे/i;
/** In a sentence these are only small words, not the two ends of a journey. */
const PREPOSITIONS = ['from', 'to', 'our'];

function hasAny(words: string[], list: ReadonlySet<string>): boolean {
  return words.some(word => list.has(word));
}

export function isMarked({words}: Header, mark: keyof typeof MARKS): boolean {
  return hasAny(words, MARKS[mark]);
}

function topicsOf(words: string[]): ImportField[] {
  return TOPIC_WORDS.filter(([, list]) => hasAny(words, list)).map(
    ([field]) => field,
  );
}

function partyOf(words: string[]): Party {
  const telling = words.every(isKnownWord)
    ? words
    : words.filter(word => !PREPOSITIONS.includes(word));
  return (
    PARTY_WORDS.find(([, list]) => hasAny(telling, list))?.[0] ?? 'unnamed'
  );
}

function withoutAside(text: string, words: string[]): string[] {
  const asideStart = text.search(ASIDE);
  const front = asideStart > 0 ? splitHeader(text.slice(0, asideStart)) : [];
  return topicsOf(front).length > 0 ? front : words;
}

function namesOtherThing(words: string[]): boolean {
  const [first, second = '1'] = words;
  // "Line 2" is part of an address, but "Line title" is an order's item.
  const isOrderLine = first === 'line' && !Number(second);
  return hasAny(words, OTHER_THINGS) || words.at(-1) === 'type' || isOrderLine;
}

export function readHeader(fullText: string): Header {
  const text = fullText.slice(0, MAX_HEADER_CHARS);
  const words = splitHeader(text);
  const subject = withoutAside(text, words);
  const party = ASKS_FOR_WHOM.test(text)
    ? 'receiver'
    : partyOf(words.every(isKnownWord) ? words : subject);
  const isClear = subject.length > 0 && subject.every(isKnownWord);
  const isOtherThing = namesOtherThing(subject);
  const header = {words, party, isClear, isOtherThing, isOnlyParty: false};
  const topics = topicsOf(subject);

  // Any other kind of note, such as "Order notes", is often private.
  if (NOTE_HEADER.test(text)) {
    return {...header, isClear: true, topics: ['note']};
  }
  if (isOtherThing) {
    return {...header, topics: topics.filter(topic => topic === 'payment')};
  }
  const namesSomeone =
    party !== 'unnamed' && !subject.every(word => CARRIAGE_WORDS.has(word));
  if (topics.length === 0 && isClear && namesSomeone) {
    return {...header, isOnlyParty: true, topics: ['phone', 'name', 'line']};
  }
  return {...header, topics};
}

/** How many different things a row names, if it is read as headers. */
export function countClearHeaders(cells: string[]): number {
  const topics = cells
    .map(readHeader)
    .filter(header => header.isClear && header.topics.length > 0)
    .map(header => header.topics.join());
  return new Set(topics).size;
}
