import type {PinDirectory} from '@/entities/address/model/pinDirectory';
import type {ColumnMapping} from '@/entities/column-mapping/model/columnMapping';
import type {Label} from '@/entities/label/model/label';
import {createBreather} from '@/shared/lib/pause';
import type {Table} from '../columns/findTable';
import {createPaymentFacts} from '../payment/paymentFacts';
import {readPayment} from '../payment/readPayment';
import {groupOrders, type Order} from './groupOrders';
import {toResult, type FailedOrder, type OrderResult} from './orderResult';
import {readAddress} from './readAddress';
import {readRow} from './readRow';

/** Finding the orders is quick. Reading one is not, so a preview reads only a few. */
export interface OrderList {
  orders: Order[];
  read: (order: Order) => OrderResult;
}

export function findOrders(
  table: Table,
  mapping: ColumnMapping,
  pins: PinDirectory,
): OrderList {
  const orders = groupOrders(
    table.rows.map(row => ({
      rowNumber: row.number,
      text: readRow(row, mapping),
      rows: [row],
    })),
  );
  const factsOf = createPaymentFacts(table.headers, mapping.main, orders);
  return {
    orders,
    read: order =>
      toResult(
        order,
        readAddress(order.text, mapping.main, pins),
        readPayment(factsOf(order)),
      ),
  };
}

export interface ReadOrders {
  labels: Label[];
  failures: FailedOrder[];
}

/** Often enough for a smooth bar, without redrawing it for every order. */
const ORDERS_PER_REPORT = 25;

/** Reads every order, letting the screen draw between slices of work. */
export async function readOrders(
  {orders, read}: OrderList,
  onProgress?: (done: number) => void,
): Promise<ReadOrders> {
  const breathe = createBreather();
  const results: OrderResult[] = [];
  for (let start = 0; start < orders.length; start += ORDERS_PER_REPORT) {
    results.push(...orders.slice(start, start + ORDERS_PER_REPORT).map(read));
    onProgress?.(results.length);
    await breathe();
  }
  return {
    labels: results
      .filter(({kind}) => kind === 'imported')
      .map(({label}) => label),
    failures: results.filter(result => result.kind === 'failed'),
  };
}
