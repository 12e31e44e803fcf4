import type {PinDirectory} from '@/entities/address/model/pinDirectory';
import type {ColumnMapping} from '@/entities/column-mapping/model/columnMapping';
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

/** Counts a sample of addresses and PINs, so tabs with plenty tie and the first wins. */
function likelihood({table, suggested}: OrderTab): number {
  const {line = [], pin = [], note = []} = suggested.main;
  const cellsOf = (indexes: number[]): string[] =>
    indexes.flatMap(index => sampleOf(table, index));
  if (cellsOf(line).length === 0) {
    return Math.sign(cellsOf(note).length) / 2;
  }
  const pinCounts = [...line, ...pin].map(
    index => cellsOf([index]).filter(hasPin).length,
  );
  const isSenders = readHeader(table.tabName).party === 'sender';
  return isSenders ? 1 : 2 + Math.max(...pinCounts);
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
