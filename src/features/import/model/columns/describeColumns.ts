import {findLocation} from '@/entities/address/model/findLocation';
import {findState} from '@/entities/address/model/states';
import {
  isAddressField,
  type ImportField,
} from '@/entities/column-mapping/model/columnMapping';
import {readRupees} from '../payment/readRupees';
import {mostly} from '../tally';
import {
  countWords,
  hasLongNumber,
  hasWord,
  looksLikeAddress,
  looksLikeName,
  looksLikePhone,
  looksLikeReference,
} from '../cellKinds';
import type {Table} from './findTable';
import {COURIERS} from './headerWords';
import {isMarked, readHeader, type Header} from './readHeader';

export interface Column extends Header {
  index: number;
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

export function isState(cell: string): boolean {
  return findState(cell) !== undefined;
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
  company: cell => !COURIERS.has(cell.toLowerCase().replaceAll(' ', '')),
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
  const isCourier = isMarked(header, 'courier');
  const seeming: Partial<Record<ImportField, boolean>> = {
    // "Building name", "Courier name"
    name: isPlaceName || isCourier,
    company: isCourier,
    // "Address ID"
    line: header.words.includes('id'),
    // "Payment reference"
    orderRef: topics.length > 1 && !topics.includes('name'),
  };
  return topics.filter(topic => !seeming[topic]);
}

function findField(header: Header, sample: string[]): ImportField | undefined {
  const topics = likelyTopics(header);
  if (sample.length === 0) {
    return header.isOnlyParty
      ? undefined
      : topics.slice(0, 1).find(isAddressField);
  }
  return (
    topics.find(topic => mostly(sample, SUITS[topic])) ??
    benefitOfDoubt({...header, topics}, sample)
  );
}

export function sampleOf({rows}: Table, index: number): string[] {
  const sample: string[] = [];
  for (const {cells} of rows) {
    const cell = cells[index];
    if (cell && sample.push(cell) === SAMPLE_SIZE) {
      break;
    }
  }
  return sample;
}

export function describeColumns(table: Table): Column[] {
  return table.headers.map((text, index) => {
    const header = readHeader(text);
    const sample = sampleOf(table, index);
    return {...header, index, sample, field: findField(header, sample)};
  });
}
