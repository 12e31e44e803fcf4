import type {
  ColumnMapping,
  FieldColumns,
  ImportField,
} from '@/entities/column-mapping/model/columnMapping';
import {isRoundedNumber, plainDigits} from '../cellKinds';
import type {Row} from '../file/grid';

/** What a row says about its parcel, still as it was written. */
export interface RowText {
  name: string;
  company: string;
  lines: string[];
  city: string;
  state: string;
  pin: string;
  phone: string;
  location: string;
  note: string;
  orderRef: string;
}

/** The filled cells of a field. */
type Cells = (field: ImportField) => string[];

export const PART_BREAK = /\s*[,\n]\s*/;
const DITTO = /^(same|same as .*|as above|-do-|ditto)$/i;
const DECIMAL_COMMA = /^(\d\d?),(?=\d+$)/;

function cellsOf({cells}: Row, columns: FieldColumns): Cells {
  return field =>
    (columns[field] ?? [])
      .map(index => cells[index] ?? '')
      .filter(cell => cell !== '' && !DITTO.test(cell));
}

function either(first: Cells, second: Cells): Cells {
  return field => {
    const cells = first(field);
    return cells.length > 0 ? cells : second(field);
  };
}

/** Drops a cell that another holds whole, as "Street" holds "Address 1". */
function withoutRepeats(cells: string[]): string[] {
  if (cells.length < 2) {
    return cells;
  }
  const keys = cells.map(
    cell => `,${cell.toLowerCase().split(PART_BREAK).join()},`,
  );
  const isRepeat = keys.map(
    (key, index) =>
      keys.indexOf(key) < index ||
      keys.some(other => other !== key && other.includes(key)),
  );
  return cells.filter((_, index) => !isRepeat[index]);
}

/** Customers often start the address with their name again. */
function withoutName(line: string, name: string): string {
  const rest = line.slice(name.length);
  const startsWithName = line.toLowerCase().startsWith(name.toLowerCase());
  return startsWithName && rest.search(PART_BREAK) === 0
    ? rest.replace(PART_BREAK, '')
    : line;
}

/** An address is taken whole from one side. Half of each would lead nowhere. */
function chooseSides(
  main: Cells,
  standIn: Cells,
): {place: Cells; person: Cells} {
  const [mainLines, standInLines] = [
    main('line').join(),
    standIn('line').join(),
  ];
  const pins = new Set([...main('pin'), ...standIn('pin')]);
  if (!mainLines && standInLines && pins.size <= 1) {
    const place = main('pin').length > 0 ? either(standIn, main) : standIn;
    return {place, person: either(standIn, main)};
  }
  const isGift = standInLines !== '' && standInLines !== mainLines;
  return {place: main, person: isGift ? main : either(main, standIn)};
}

export function readRow(row: Row, mapping: ColumnMapping): RowText {
  const main = cellsOf(row, mapping.main);
  const standIn = cellsOf(row, mapping.standIn);
  const any = either(main, standIn);
  const {place, person} = chooseSides(main, standIn);
  const name = withoutRepeats(person('name')).join(' ');
  const [orderRef = ''] = any('orderRef');
  return {
    name: name || (person('company')[0] ?? ''),
    company: name && (withoutRepeats([name, ...place('company')])[1] ?? ''),
    lines: withoutRepeats(place('line')).map(line => withoutName(line, name)),
    city: withoutRepeats(place('city')).join(', '),
    state: place('state')[0] ?? '',
    pin: plainDigits(place('pin')[0] ?? ''),
    phone: plainDigits(any('phone')[0] ?? ''),
    location: [...place('lat'), ...place('lng')]
      .map(cell => cell.replace(DECIMAL_COMMA, '$1.'))
      .join(),
    note: any('note').join(', '),
    orderRef: isRoundedNumber(orderRef) ? '' : plainDigits(orderRef),
  };
}
