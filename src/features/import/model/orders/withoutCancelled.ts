import {hasDigit} from '../cellKinds';
import type {Order} from './groupOrders';

const STATUS_HEADER = /status|state|remark|payment|स्थिति|स्टेटस/i;
const CANCELLED_ON_HEADER = /^cancel[a-z]*[\W_]?(at|on|date)$/i;
const CANCELLED = /^(wc-|order )?cancel(l?ed)?( by \w+)?$|^(रद्द|कैंसिल|कैंसल)$/i;

/** A date of cancelling is written once for an order, but a status may be one item's. */
function sayCancelled(header: string, cells: string[]): boolean {
  return CANCELLED_ON_HEADER.test(header)
    ? hasDigit(cells[0] ?? '')
    : cells.every(cell => CANCELLED.test(cell));
}

/** An order stays if only some of its items are cancelled. */
export function withoutCancelled(orders: Order[], headers: string[]): Order[] {
  const columns = [...headers.entries()].filter(
    ([, header]) =>
      STATUS_HEADER.test(header) || CANCELLED_ON_HEADER.test(header),
  );
  const isCancelled = ({rows}: Order): boolean =>
    columns.some(([index, header]) =>
      sayCancelled(
        header,
        rows.map(({cells}) => cells[index] ?? ''),
      ),
    );
  return orders.filter(order => !isCancelled(order));
}
