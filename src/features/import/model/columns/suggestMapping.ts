import type {PinDirectory} from '@/entities/address/model/pinDirectory';
import type {
  ColumnMapping,
  FieldColumns,
} from '@/entities/column-mapping/model/columnMapping';
import {chooseOrderDetails} from './chooseOrderDetails';
import {chooseReceiver, type Choice} from './chooseReceiver';
import {hasPin} from '../cellKinds';
import {describeColumns, SAMPLE_SIZE} from './describeColumns';
import type {Table} from './findTable';
import {guessFromCells} from './guessFromCells';
import {withoutSender} from './withoutSender';

function indexesOf(choice: Choice): FieldColumns {
  return Object.fromEntries(
    Object.entries(choice).map(([field, columns]) => [
      field,
      columns.map(({index}) => index),
    ]),
  );
}

/** One address a line, cut up at its own commas, so that no two rows line up. */
function isPlainList({headers, rows}: Table): boolean {
  const sample = rows.slice(0, SAMPLE_SIZE);
  const pinPlaces = sample
    .map(row => row.cells.findIndex(hasPin))
    .filter(index => index >= 0);
  const widths = sample.map(row => row.cells.length);
  return (
    !headers.some(Boolean) &&
    new Set(pinPlaces).size > 1 &&
    new Set(widths).size > 1
  );
}

export function suggestMapping(
  table: Table,
  pins: PinDirectory,
): ColumnMapping {
  if (isPlainList(table)) {
    return {main: {line: [...table.headers.keys()]}, standIn: {}};
  }
  const described = withoutSender(describeColumns(table), table.rows.length);
  const details = chooseOrderDetails(described);
  const {main, standIn} = chooseReceiver(described);
  const otherParty = standIn.line?.find(
    ({party}) => party !== main.line?.[0]?.party,
  )?.party;
  const free = described.filter(
    column =>
      !column.field &&
      !column.isOtherThing &&
      column.party !== otherParty &&
      !details.payment?.includes(column),
  );
  const choice = guessFromCells({
    rows: table.rows,
    pins,
    free,
    choice: {...main, ...details},
  });
  return {main: indexesOf(choice), standIn: indexesOf(standIn)};
}
