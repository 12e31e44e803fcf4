import Papa from 'papaparse';
import {maxBy} from '../tally';
import {toRow, type Grids, type Row} from './grid';
import {ROWS_TO_READ, refuse, type Refusal} from './refusal';
import {countClearHeaders} from '../columns/readHeader';

/** Rarest inside a cell first. */
const SEPARATORS = ['\t', ';', '|', ','];
const SAMPLE_LINES = 30;
const SAMPLE_CHARS = 20_000;
const LINE_BREAK = /\r\r?\n|\r/g;
/** Papa takes a quotation mark after a space for text: `Ravi, "Flat 2, Camp"`. */
const SPACE_BEFORE_QUOTE = /([,;]) +"(?!")/g;
/** Excel obeys this first line and does not show it as a row. */
const SEPARATOR_HINT = /^"?sep=(.)"?\n/i;
/** Excel saves up to a million empty rows below a formatted column. */
const UP_TO_LAST_FILLED_ROW = /^[^]*[^\s,;|].*/;

/**
 * Papa's own guess counts commas, which addresses are full of. The right
 * separator sets the headers apart or, with no header, is on most lines.
 */
function findSeparator(text: string): string {
  const trials = SEPARATORS.map(separator => {
    const {data} = Papa.parse<string[]>(text.slice(0, SAMPLE_CHARS), {
      delimiter: separator,
      preview: SAMPLE_LINES,
      skipEmptyLines: true,
    });
    const split = data.filter(cells => cells.length > 1);
    const headers = Math.max(1, ...split.map(countClearHeaders));
    const onMostLines = split.length * 2 >= data.length;
    return {separator, score: 2 * headers + Number(onMostLines)};
  });
  return maxBy(trials, trial => trial.score)?.separator ?? ',';
}

interface Parsed {
  rows: Row[];
  /** The first row where a quotation mark ran on into other cells. */
  openQuoteRow?: number;
}

function swallowedRows(cell: string): boolean {
  return cell.includes('\t') && cell.includes('\n');
}

function parse(
  text: string,
  separator: string,
  quotes: 'wrap' | 'text',
): Parsed {
  const parsed: Parsed = {rows: []};
  let number = 0;
  Papa.parse<string[]>(text, {
    delimiter: separator,
    newline: '\n',
    fastMode: quotes === 'text',
    step({data, errors}, parser) {
      number += 1;
      const row = toRow(number, data);
      if (row) {
        parsed.rows.push(row);
      }
      if (
        errors.length > 0 ||
        (separator === '\t' && data.some(swallowedRows))
      ) {
        parsed.openQuoteRow = number;
      }
      if (parsed.openQuoteRow || parsed.rows.length >= ROWS_TO_READ) {
        parser.abort();
      }
    },
  });
  return parsed;
}

function isHalfOfQuotedCell(cell: string): boolean {
  return cell.lastIndexOf('"') === 0;
}

function parseEitherWay(text: string, separator: string): Parsed {
  const quoted = parse(text, separator, 'wrap');
  if (!quoted.openQuoteRow) {
    return quoted;
  }
  // Some reports, such as Amazon's, never quote: a " in them is an inch mark.
  const plain = parse(text, separator, 'text');
  const widths = new Set(plain.rows.map(row => row.cells.length));
  const cutsCells =
    widths.size > 1 &&
    plain.rows.some(row => row.cells.some(isHalfOfQuotedCell));
  return cutsCells ? quoted : plain;
}

/** Reads CSV and its relatives with tabs, semicolons or bars. */
export function readSeparatedText(rawText: string): Grids | Refusal {
  const text = (UP_TO_LAST_FILLED_ROW.exec(rawText)?.[0] ?? '')
    .replace(LINE_BREAK, '\n')
    .replace(SPACE_BEFORE_QUOTE, '$1"');
  const separator = SEPARATOR_HINT.exec(text)?.[1] ?? findSeparator(text);
  const {rows, openQuoteRow} = parseEitherWay(
    text.replace(SEPARATOR_HINT, ''),
    separator,
  );
  return openQuoteRow
    ? refuse('open-quote', openQuoteRow)
    : {kind: 'grids', grids: [{tabName: '', rows}]};
}
