import {isAddressField} from '@/entities/column-mapping/model/columnMapping';
import {hasLongNumber} from '../cellKinds';
import {filledCells, type Row} from '../file/grid';
import {countClearHeaders, readHeader} from './readHeader';

/** A merged cell's text is in the first of its columns. */
function spanning(row: Row, index: number): string {
  return (
    row.cells
      .slice(0, index + 1)
      .filter(Boolean)
      .at(-1) ?? ''
  );
}

/**
 * Reads a header that takes two rows. Some columns are named only in the upper
 * one. Where "Name" is in the lower one twice, the upper says whose each is.
 */
function joinHeaderRows(upper: Row, lower: Row): string[] {
  const names = filledCells(lower);
  const hasRepeats = new Set(names).size < names.length;
  const width = Math.max(upper.cells.length, lower.cells.length);
  return Array.from({length: width}, (_, index) => {
    const above = upper.cells[index] ?? '';
    const name = lower.cells[index];
    if (!name) {
      return countClearHeaders([above]) > 0 ? above : '';
    }
    const group = spanning(upper, index);
    return hasRepeats && readHeader(group).party !== 'unnamed'
      ? `${group} ${name}`
      : name;
  });
}

/** The rest of a two-row header, or its translation. An order may say "COD" and "Paid". */
function continuesHeader(row: Row): boolean {
  const aboutAddress = row.cells.filter(cell =>
    readHeader(cell).topics.some(isAddressField),
  );
  return !row.cells.some(hasLongNumber) && countClearHeaders(aboutAddress) > 1;
}

/** Not a title, and not a letterhead with its PIN or phone. */
function startsHeader(row: Row): boolean {
  return !row.cells.some(hasLongNumber) && filledCells(row).length > 1;
}

/** The columns' names, and the rows that hold them. */
export function readHeaderRows(
  header: Row,
  rows: Row[],
): {headers: string[]; headerRows: Row[]} {
  const above = rows[rows.indexOf(header) - 1];
  const below = rows[rows.indexOf(header) + 1];
  if (below && continuesHeader(below)) {
    const fillsGaps = below.cells.some(
      (cell, index) => cell && !header.cells[index],
    );
    return {
      headers: fillsGaps ? joinHeaderRows(header, below) : header.cells,
      headerRows: [header, below],
    };
  }
  return {
    headers:
      above && startsHeader(above)
        ? joinHeaderRows(above, header)
        : header.cells,
    headerRows: [header],
  };
}
