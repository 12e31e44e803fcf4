import type {PinDirectory} from '@/entities/address/model/pinDirectory';
import type {
  ColumnMapping,
  ImportField,
} from '@/entities/column-mapping/model/columnMapping';
import {hasPin} from './cellKinds';
import {sampleOf} from './columns/describeColumns';
import {findTable, type Table} from './columns/findTable';
import {readHeader} from './columns/readHeader';
import {suggestMapping} from './columns/suggestMapping';
import type {Grid} from './file/grid';
import {readGrids} from './file/readGrids';
import {MAX_ROWS, refuse, ROWS_TO_READ, type Refusal} from './file/refusal';
import {maxBy} from './tally';

export interface OrderTab {
  table: Table;
  suggested: ColumnMapping;
}

export interface OrderFile {
  kind: 'opened';
  /** Every tab that could be imported. */
  tabs: OrderTab[];
  likeliest: OrderTab;
  /** False when no column of any tab seems to hold addresses or notes. */
  hasAddresses: boolean;
}

function toTab(
  grid: Grid,
  pins: PinDirectory,
): OrderTab & {isTooLong: boolean} {
  const table = findTable(grid);
  return {
    table,
    suggested: suggestMapping(table, pins),
    isTooLong: table.rows.length > MAX_ROWS || grid.rows.length >= ROWS_TO_READ,
  };
}

/** What a tab holds, from least to most like a list of orders. */
const LIKELIHOOD = {nothing: 0, notes: 1, sendersAddresses: 2, addresses: 3};

/** PINs add to it. Only a sample is counted, so the first of several long tabs wins. */
function likelihood({table, suggested: {main, standIn}}: OrderTab): number {
  const samplesOf = (field: ImportField): string[][] =>
    [...(main[field] ?? []), ...(standIn[field] ?? [])].map(index =>
      sampleOf(table, index),
    );
  if (samplesOf('line').flat().length === 0) {
    return samplesOf('note').flat().length > 0
      ? LIKELIHOOD.notes
      : LIKELIHOOD.nothing;
  }
  if (readHeader(table.tabName).party === 'sender') {
    return LIKELIHOOD.sendersAddresses;
  }
  const pinCounts = [...samplesOf('line'), ...samplesOf('pin')].map(
    sample => sample.filter(hasPin).length,
  );
  return LIKELIHOOD.addresses + Math.max(...pinCounts);
}

/** Reads a file into tables, and suggests what each column holds. */
export async function openOrderFile(
  bytes: Uint8Array,
  pins: PinDirectory,
): Promise<OrderFile | Refusal> {
  const read = await readGrids(bytes);
  if (read.kind === 'refused') {
    return read;
  }
  const tabs = read.grids
    .map(grid => toTab(grid, pins))
    .filter(({table}) => table.rows.length > 0);
  const likeliest = maxBy(tabs, likelihood);
  if (!likeliest || likeliest.isTooLong) {
    return refuse(likeliest ? 'too-many-rows' : 'no-addresses');
  }
  return {
    kind: 'opened',
    tabs: tabs.filter(tab => !tab.isTooLong),
    likeliest,
    hasAddresses: likelihood(likeliest) > 0,
  };
}
