import {startsAddress} from './chooseReceiver';
import {SAMPLE_SIZE, type Column} from './describeColumns';

function varies({sample}: Column): boolean {
  return new Set(sample).size > 1;
}

/** Whether `other` could tell who or where in place of `column`. */
function isRival(column: Column, other: Column): boolean {
  if (column.field === 'name' || column.field === 'phone') {
    return other.field === column.field && other.party === 'receiver';
  }
  return column.field === 'company'
    ? other.field === 'name'
    : !column.isClear && startsAddress(column) && startsAddress(other);
}

/**
 * Leaves out the sender's columns. A header such as "Store address" does not say
 * whose it is, but then it is the same on every row while the customers' differ.
 */
export function withoutSender(columns: Column[], rowCount: number): Column[] {
  const isShopsOwn = (column: Column): boolean =>
    (column.party === 'unnamed' || column.party === 'customer') &&
    column.sample.length === Math.min(rowCount, SAMPLE_SIZE) &&
    !varies(column) &&
    columns.some(
      other =>
        other.party !== 'sender' && isRival(column, other) && varies(other),
    );
  return columns.filter(
    column => column.party !== 'sender' && !isShopsOwn(column),
  );
}
