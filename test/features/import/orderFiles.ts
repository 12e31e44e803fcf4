import {utils, write, type BookType} from 'xlsx';
import {openOrderFile} from '@/features/import/model/openOrderFile';
import {
  findOrders,
  readOrders,
} from '@/features/import/model/orders/readOrders';
import {tenPins} from '../../support/tenPins';

export const HEADER = 'Name,Address,City,PIN,Phone';
export const ASHA_ROW = 'Asha Rao,12 MG Road,Pune,411001,9822014563';
export const BINA_ROW = 'Bina Shah,4 Station Road,Jaipur,302003,8130276541';

export const ASHA = {
  name: 'Asha Rao',
  line1: '12 MG Road',
  line2: '',
  city: 'Pune',
  state: 'Maharashtra',
  pin: '411001',
  phone: '9822014563',
  doubts: [],
};
export const BINA = {
  name: 'Bina Shah',
  line1: '4 Station Road',
  line2: '',
  city: 'Jaipur',
  state: 'Rajasthan',
  pin: '302003',
  phone: '8130276541',
  doubts: [],
};
export const BOTH = {addresses: [ASHA, BINA], failures: []};

export function textFile(...lines: string[]): Uint8Array {
  return Uint8Array.from(Buffer.from(lines.join('\n')));
}

export function workbook(
  tabs: Record<string, unknown[][]>,
  bookType: BookType = 'xlsx',
): Uint8Array {
  const book = utils.book_new();
  for (const [name, rows] of Object.entries(tabs)) {
    utils.book_append_sheet(book, utils.aoa_to_sheet(rows), name);
  }
  return Uint8Array.from(write(book, {type: 'buffer', bookType}));
}

export async function refusalOf(bytes: Uint8Array) {
  const file = await openOrderFile(bytes, tenPins);
  if (file.kind === 'refused') {
    return file.cause;
  }
  return file.hasAddresses ? null : 'no-addresses';
}

/** Reads a file with the suggested columns. */
export async function readFile(bytes: Uint8Array) {
  const file = await openOrderFile(bytes, tenPins);
  if (file.kind === 'refused') {
    throw new Error(file.cause);
  }
  const {table, suggested} = file.likeliest;
  const {labels, failures} = await readOrders(
    findOrders(table, suggested, tenPins),
  );
  const parcels = labels.filter(label => label.kind === 'address');
  return {
    labels,
    parcels,
    addresses: parcels.map(label => label.snapshot),
    failures: failures.map(({rowNumber, failure}) => [
      rowNumber,
      failure.reason,
    ]),
  };
}

export function readLines(...lines: string[]) {
  return readFile(textFile(...lines));
}
