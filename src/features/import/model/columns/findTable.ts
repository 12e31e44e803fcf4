import {filledCells, type Grid, type Row} from '../file/grid';
import {maxBy} from '../tally';
import {
  hasDigit,
  hasLongNumber,
  isCity,
  isState,
  looksLikePhone,
  looksLikePin,
} from '../cellKinds';
import {countClearHeaders} from './readHeader';
import {readHeaderRows} from './readHeaderRows';

export interface Table {
  tabName: string;
  /** One for each column, and all empty when the sheet has no header. */
  headers: string[];
  /** Without titles, headers and totals. */
  rows: Row[];
}

const ROWS_TO_SEARCH = 15;
/** A row that names this many fields is the header, whatever lies below it. */
const SURE_HEADER_COUNT = 4;
const TOTALS_WORD =
  /^((grand|sub|net|page|day|daily|(week|month)(ly)?)[ -]?)?(totals?|sum|kul\b|कुल|योग|टोटल|एकूण)( (for|of) .*)?/i;
const TOTALS_REST =
  /^(orders?|amount|parcels?|articles?|packets?|sales?|cod|qty|rs|योग|राशि|रकम|ऑर्डर|\P{L})*$/iu;

/** A letterhead such as "PIN, 302003, Phone, 9000000001" names fields too. */
function holdsPinOrPhone(row: Row): boolean {
  return row.cells.some(cell => looksLikePin(cell) || looksLikePhone(cell));
}

function findClearHeader(rows: Row[]): Row | undefined {
  let best: {row?: Row; count: number} = {count: 1};
  for (const row of rows.filter(each => !holdsPinOrPhone(each))) {
    const count = countClearHeaders(row.cells);
    if (count >= SURE_HEADER_COUNT) {
      return row;
    }
    if (count > best.count) {
      best = {row, count};
    }
  }
  return best.row;
}

/** Titles fill far fewer cells than the orders below them. */
function firstWideRow(rows: Row[]): Row | undefined {
  const widths = rows.map(row => filledCells(row).length);
  const usual = maxBy(
    widths,
    width => width * widths.filter(each => each === width).length,
  );
  return rows.find(row => filledCells(row).length >= Math.min(3, usual ?? 0));
}

function namesPlace(cell: string): boolean {
  const end = cell.split(',').at(-1) ?? '';
  return isCity(end) || isState(end);
}

/** For headers in words that we do not know. An order has a number or a place. */
function looksLikeHeader(row: Row): boolean {
  const namesField = countClearHeaders(row.cells) > 0;
  return (
    !row.cells.some(namesField ? hasLongNumber : hasDigit) &&
    !row.cells.some(namesPlace)
  );
}

function isTotalsRow(row: Row): boolean {
  const saysTotal = row.cells.some(
    cell =>
      TOTALS_WORD.test(cell) && TOTALS_REST.test(cell.replace(TOTALS_WORD, '')),
  );
  return (
    saysTotal &&
    filledCells(row).filter(cell => !TOTALS_REST.test(cell)).length <= 2
  );
}

function repeats(row: Row, header: Row): boolean {
  return row.cells.every((cell, index) => cell === header.cells[index]);
}

/** Finds where a sheet's orders start, and what its columns are called. */
export function findTable({tabName, rows}: Grid): Table {
  const top = rows.slice(0, ROWS_TO_SEARCH);
  const clearHeader = findClearHeader(top);
  const first = clearHeader ?? firstWideRow(top);
  const header =
    clearHeader ?? (first && looksLikeHeader(first) ? first : undefined);
  const start = first ? rows.indexOf(first) : 0;
  const {headers, headerRows} = header
    ? readHeaderRows(header, rows)
    : {headers: [], headerRows: []};
  const width = rows.reduce((most, row) => Math.max(most, row.cells.length), 0);
  return {
    tabName,
    headers: Array.from({length: width}, (_, index) => headers[index] ?? ''),
    rows: rows
      .slice(start)
      .filter(row => !headerRows.some(each => repeats(row, each)))
      .filter(row => !isTotalsRow(row)),
  };
}
