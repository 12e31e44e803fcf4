import {hasDigit} from '../cellKinds';
import {columnCells} from '../file/grid';
import type {Order} from './groupOrders';

const STATUS_HEADER = /status|state|remark|payment|स्थिति|स्टेटस/i;
const CANCELLED_ON_HEADER = /^cancel[a-z]*[\W_]?(at|on|date)$/i;
const CANCELLED = /^(wc-|order )?cancel(l?ed)?( by \w+)?$|^(रद्द|कैंसिल|कैंसल)$/i;

function saysCancelled(header: string, cell: string): boolean {
  return CANCELLED_ON_HEADER.test(header)
    ? hasDigit(cell)
    : CANCELLED.test(cell);
}

/** An order stays if only some of its items are cancelled. */
export function withoutCancelled(orders: Order[], headers: string[]): Order[] {
  const columns = [...headers.entries()].filter(
    ([, header]) =>
      STATUS_HEADER.test(header) || CANCELLED_ON_HEADER.test(header),
  );
  const isCancelled = ({rows}: Order): boolean =>
    columns.some(([index, header]) => {
      const cells = columnCells(rows, index);
      return (
        cells.length > 0 && cells.every(cell => saysCancelled(header, cell))
      );
    });
  return orders.filter(order => !isCancelled(order));
}
