import {
  read,
  utils,
  type CellObject,
  type WorkBook,
  type WorkSheet,
} from 'xlsx';
import {toRow, type Grid, type Grids, type Row} from './grid';
import {ROWS_TO_READ} from './refusal';

/** Excel shows a long number as 9.87654E+09, and saving it as CSV keeps only that. */
const DIGITS_EXCEL_KEEPS = 6;
const FIRST_TWELVE_DIGIT_NUMBER = 1e11;

function open(bytes: Uint8Array, sheetRows: number, sheets?: string): WorkBook {
  return read(bytes, {
    sheetRows,
    sheets,
    dense: true,
    raw: true,
    cellNF: true,
    cellDates: true,
    cellText: false,
    cellHTML: false,
    cellFormula: false,
  });
}

/** Its last digits are zeros that Excel made up when it opened such a CSV. */
function wasRounded(value: number, format: CellObject['z']): boolean {
  const isShownShort =
    value >= FIRST_TWELVE_DIGIT_NUMBER || String(format).includes('E+');
  return (
    isShownShort &&
    value >= 10 ** DIGITS_EXCEL_KEEPS &&
    Number(value.toPrecision(DIGITS_EXCEL_KEEPS)) === value
  );
}

/** The value, not its display, which would round a phone number. */
function cellText(cell: CellObject | undefined): string {
  if (cell?.v === undefined || cell.t === 'e') {
    return '';
  }
  if (cell.v instanceof Date) {
    return utils.format_cell(cell);
  }
  return typeof cell.v === 'number' && wasRounded(cell.v, cell.z)
    ? cell.v.toExponential().toUpperCase()
    : String(cell.v);
}

function rowsOf(sheet: WorkSheet | undefined): Row[] {
  const lines = sheet?.['!data'] ?? [];
  return lines.flatMap(
    (cells, index) => toRow(index + 1, Array.from(cells, cellText)) ?? [],
  );
}

function gridOf(book: WorkBook, tabName: string, bytes: Uint8Array): Grid {
  const sheet = book.Sheets[tabName];
  const rows = rowsOf(sheet);
  // Empty rows used up some of the quick read, so orders may lie below it.
  const mayHoldMore =
    sheet && '!fullref' in sheet && rows.length < ROWS_TO_READ;
  return {
    tabName,
    rows: mayHoldMore ? rowsOf(open(bytes, 0, tabName).Sheets[tabName]) : rows,
  };
}

/** Reads the sheets that Excel would show. */
export function readWorkbook(bytes: Uint8Array): Grids {
  const book = open(bytes, ROWS_TO_READ);
  const shown = book.SheetNames.filter(
    (_, index) => !book.Workbook?.Sheets?.[index]?.Hidden,
  );
  return {kind: 'grids', grids: shown.map(name => gridOf(book, name, bytes))};
}
