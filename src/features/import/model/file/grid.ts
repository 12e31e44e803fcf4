export interface Row {
  /** As a spreadsheet shows it, counted from 1. */
  number: number;
  cells: string[];
}

/** One sheet of a file, as text, without its empty rows. */
export interface Grid {
  tabName: string;
  rows: Row[];
}

export interface Grids {
  kind: 'grids';
  grids: Grid[];
}

/** Far past any export and any address, so that a stray file cannot stall the phone. */
const MAX_COLUMNS = 500;
const MAX_CELL_CHARS = 1000;

/** Exports write '411001 or ="411001" so that Excel leaves a number alone. */
const TEXT_GUARD = /^['`’](?=[\d+#=-]|\w+$)|^="(.*)"$/;
const INVISIBLE_MARKS = /[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
const MEANS_EMPTY =
  /^([-–—.?]+|#?n[/.]?a\.?|nan|nil|null|none|#[a-z/0]+[!?])$/i;

function tidyCell(cell: string): string {
  if (cell === '') {
    return '';
  }
  const text = cell
    .slice(0, MAX_CELL_CHARS)
    .replace(INVISIBLE_MARKS, '')
    .trim();
  return MEANS_EMPTY.test(text) ? '' : text.replace(TEXT_GUARD, '$1');
}

/** Null for a row that holds nothing. */
export function toRow(number: number, rawCells: string[]): Row | null {
  const cells = rawCells.slice(0, MAX_COLUMNS).map(tidyCell);
  return cells.some(Boolean) ? {number, cells} : null;
}

export function filledCells({cells}: Row): string[] {
  return cells.filter(Boolean);
}

/** The filled cells of one column. */
export function columnCells(rows: Row[], index: number): string[] {
  return rows.map(({cells}) => cells[index] ?? '').filter(Boolean);
}
