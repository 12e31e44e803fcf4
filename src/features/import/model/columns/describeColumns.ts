import {findLocation} from '@/entities/address/model/findLocation';
import {
  isAddressField,
  type ImportField,
} from '@/entities/column-mapping/model/columnMapping';
import {readRupees} from '../payment/readRupees';
import {mostly} from '../tally';
import {
  countWords,
  hasDigit,
  hasLongNumber,
  hasWord,
  isCourier,
  isState,
  looksLikeAddress,
  looksLikeName,
  looksLikePhone,
  looksLikePin,
  looksLikeReference,
  looksLikeStreet,
} from '../cellKinds';
import {columnCells} from '../file/grid';
import type {Table} from './findTable';
import {MARKS} from './headerWords';
import {isMarked, readHeader, type Header} from './readHeader';

export interface Column extends Header {
  index: number;
  /** Its filled cells, each value once. */
  values: string[];
  /** Its first filled cells. */
  sample: string[];
  /** What its header and its cells agree that it holds. */
  field?: ImportField;
}

export const SAMPLE_SIZE = 30;
const DEGREES = /^\d{1,2}[.,]\d+/;

function isAmount(cell: string): boolean {
  return readRupees(cell) !== null;
}

function isNumber(cell: string): boolean {
  return !hasWord(cell);
}

export function isLocation(cell: string): boolean {
  return !looksLikeAddress(cell) && findLocation(cell).kind !== 'none';
}

const SUITS: Record<ImportField, (cell: string) => boolean> = {
  name: looksLikeName,
  line: looksLikeAddress,
  city: looksLikeName,
  state: isState,
  pin: isNumber,
  phone: looksLikePhone,
  company: cell => !isCourier(cell),
  orderRef: looksLikeReference,
  payment: cell => !isAmount(cell),
  codAmount: isAmount,
  total: isAmount,
  advance: isAmount,
  note: () => true,
  lat: cell => DEGREES.test(cell) || isLocation(cell),
  lng: cell => DEGREES.test(cell),
};

/** A header that names one thing is believed even when its cells are untidy. */
function benefitOfDoubt(
  header: Header,
  sample: string[],
): ImportField | undefined {
  const topics = header.topics.filter(isAddressField);
  const [topic] = topics;
  if (header.isOnlyParty) {
    return mostly(sample, cell => countWords(cell) > 1) ? 'name' : undefined;
  }
  if (topics.length > 1) {
    // "City & PIN" goes with the address, which is split later.
    return mostly(sample, isNumber) ? topic : 'line';
  }
  if (topic === 'city' && mostly(sample, looksLikeStreet)) {
    return 'line';
  }
  if (topic === 'line' && header.words.at(-1) === 'id') {
    return undefined;
  }
  if (topic === 'name' && mostly(sample, looksLikeReference)) {
    return 'orderRef';
  }
  if (
    topic === 'phone' &&
    !sample.some(hasLongNumber) &&
    mostly(sample, looksLikeName)
  ) {
    return undefined;
  }
  return topic === 'state' && !sample.some(isState) ? undefined : topic;
}

/** Leaves out what a header only seems to name. */
function likelyTopics(header: Header): ImportField[] {
  const {topics, isOnlyParty} = header;
  const isPlaceName =
    topics.includes('line') &&
    !isOnlyParty &&
    !header.words.includes('address');
  const isAboutCourier = isMarked(header, 'courier');
  const seeming: Partial<Record<ImportField, boolean>> = {
    // "Building name", "Courier name"
    name: isPlaceName || isAboutCourier,
    company: isAboutCourier,
    // "Courier phone", but not "Phone for courier"
    phone: MARKS.courier.has(header.words[0] ?? ''),
    // "Payment reference"
    orderRef: topics.length > 1 && !topics.includes('name'),
  };
  return topics.filter(topic => !seeming[topic]);
}

/** "Billing Code" and "Shipping Code" are PINs only if their cells say so. */
function isPinCalledCode(header: Header, sample: string[]): boolean {
  return (
    (header.party === 'billing' || header.party === 'receiver') &&
    header.words.includes('code') &&
    mostly(sample, looksLikePin)
  );
}

function findField(header: Header, sample: string[]): ImportField | undefined {
  const topics = likelyTopics(header);
  if (sample.length === 0) {
    return header.isOnlyParty
      ? undefined
      : topics.slice(0, 1).find(isAddressField);
  }
  // "Customer ID" is no name, address or phone, whatever its cells look like.
  if (header.isOnlyParty && isMarked(header, 'identifier')) {
    return isPinCalledCode(header, sample) ? 'pin' : undefined;
  }
  return (
    topics.find(topic => mostly(sample, SUITS[topic])) ??
    benefitOfDoubt({...header, topics}, sample)
  );
}

/** Even one amount among many a "No" must not be lost. */
function holdsCodAmount(header: Header, values: string[]): boolean {
  return (
    header.topics[0] === 'codAmount' &&
    isMarked(header, 'cod') &&
    values.some(hasDigit)
  );
}

export function sampleOf(table: Table, index: number): string[] {
  return columnCells(table.rows, index).slice(0, SAMPLE_SIZE);
}

export function describeColumns(table: Table): Column[] {
  return table.headers.map((text, index) => {
    const header = readHeader(text);
    const cells = columnCells(table.rows, index);
    const values = [...new Set(cells)];
    const sample = cells.slice(0, SAMPLE_SIZE);
    const field = holdsCodAmount(header, values)
      ? 'codAmount'
      : findField(header, sample);
    return {...header, index, values, sample, field};
  });
}
