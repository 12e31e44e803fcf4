import {hasPin, hasWord, looksLikeName} from '../cellKinds';
import {filledCells, type Row} from '../file/grid';
import type {RowText} from './readRow';

export interface Order {
  /** The row that holds the address. */
  rowNumber: number;
  text: RowText;
  /** One for each line item. */
  rows: Row[];
}

export function namesCustomer({name, lines, pin, phone}: RowText): boolean {
  return Boolean(name || pin || phone) || lines.length > 0;
}

/** A further line item repeats the address or leaves it out. */
function goToSamePlace(a: RowText, b: RowText): boolean {
  const agree = (first: string, second: string): boolean =>
    !first || !second || first.toLowerCase() === second.toLowerCase();
  return (
    agree(a.name, b.name) &&
    agree(a.lines.join(), b.lines.join()) &&
    agree(a.pin, b.pin)
  );
}

function addLineItem(order: Order, item: Order): void {
  order.rows.push(...item.rows);
  if (order.text.lines.length === 0 && item.text.lines.length > 0) {
    order.rowNumber = item.rowNumber;
    order.text = item.text;
  }
}

/** Home-made sheets list an order's further goods under it, with nothing else filled in. */
function continues(order: Order, {rowNumber, rows}: Order): boolean {
  return (
    order.rows.at(-1)?.number === rowNumber - 1 &&
    rows.flatMap(filledCells).some(hasWord)
  );
}

function isOrder({text, rows}: Order): boolean {
  const [cell, ...others] = rows.flatMap(filledCells);
  // Alone in its row, this is a date, a footnote or an order number not yet used.
  if (others.length === 0 && (cell === text.name || cell === text.orderRef)) {
    return looksLikeName(text.name) || hasPin(text.name);
  }
  return namesCustomer(text) || text.note !== '' || text.orderRef !== '';
}

/** Joins each order's line items, and drops rows that say nothing of a parcel. */
export function groupOrders(items: Order[]): Order[] {
  const orders: Order[] = [];
  const byReference = new Map<string, Order>();
  for (const item of items) {
    const {orderRef} = item.text;
    const earlier = orderRef ? byReference.get(orderRef) : undefined;
    const previous = orders.at(-1);
    if (earlier && goToSamePlace(earlier.text, item.text)) {
      addLineItem(earlier, item);
    } else if (isOrder(item)) {
      orders.push(item);
      byReference.set(orderRef, item);
    } else if (previous && continues(previous, item)) {
      addLineItem(previous, item);
    }
  }
  return orders;
}
