import type {FieldColumns} from '@/entities/column-mapping/model/columnMapping';
import {hasDigit} from '../cellKinds';
import {isMarked, readHeader, type Header} from '../columns/readHeader';
import {columnCells} from '../file/grid';
import type {Order} from '../orders/groupOrders';
import {COD_WORDS, readPaymentWords, YES} from './paymentWords';
import type {Amount, PaymentFacts} from './readPayment';
import {readRupees} from './readRupees';

interface MoneyColumn {
  index: number;
  header: Header;
  /** In a column of payment modes, only a number beside "COD" is an amount. */
  holdsModes: boolean;
}

interface AmountColumn extends MoneyColumn {
  /** Some order's line items differ in it, so they are to be added up. */
  isPerItem: boolean;
}

const AROUND_AMOUNT = /^[\s.:(-]+|\)$/g;

/** Reads "1450", and "COD 1450" too. */
function amountsOf(order: Order, column: MoneyColumn): (number | null)[] {
  return columnCells(order.rows, column.index)
    .filter(cell => hasDigit(cell) && !YES.test(cell))
    .filter(cell => !column.holdsModes || COD_WORDS.test(cell))
    .map(cell =>
      readRupees(cell.replace(COD_WORDS, '').replace(AROUND_AMOUNT, '')),
    );
}

function isMereBalance(header: Header): boolean {
  return header.topics.includes('codAmount') && !isMarked(header, 'cod');
}

function sumOf(amounts: number[]): number {
  return amounts.reduce((sum, amount) => sum + amount, 0);
}

/**
 * Line items either repeat the order's amount or each have their own. When they
 * are equal, only the header, the order's total or other orders can tell which.
 */
function readAmount(order: Order, column: AmountColumn, total: Amount): Amount {
  const written = amountsOf(order, column);
  const amounts = written.filter(amount => amount !== null);
  if (written.length === 0) {
    return null;
  }
  if (amounts.length < written.length) {
    return 'unclear';
  }
  if (
    column.isPerItem ||
    amounts.filter(Boolean).length <= 1 ||
    sumOf(amounts) === total
  ) {
    return sumOf(amounts);
  }
  const repeated = Math.max(...amounts);
  return isMarked(column.header, 'wholeOrder') || repeated === total
    ? repeated
    : 'unclear';
}

function firstAmount(
  order: Order,
  columns: AmountColumn[],
  total: Amount = null,
): Amount {
  const amounts = columns.map(column => readAmount(order, column, total));
  return amounts.find(amount => amount !== null) ?? null;
}

/** Returns the function that gathers what an order's rows say about money. */
export function createPaymentFacts(
  headers: string[],
  mapping: FieldColumns,
  orders: Order[],
): (order: Order) => PaymentFacts {
  const {codAmount = [], payment = [], total = [], advance = []} = mapping;
  const withLineItems = orders.filter(({rows}) => rows.length > 1);

  function describe(index: number): AmountColumn {
    const header = readHeader(headers[index] ?? '');
    const column = {
      index,
      header,
      holdsModes: payment.includes(index) && !codAmount.includes(index),
    };
    const isPerItem = withLineItems.some(
      order => new Set(amountsOf(order, column).filter(Boolean)).size > 1,
    );
    return {...column, isPerItem};
  }

  const dueColumns = [...codAmount, ...payment].map(describe);
  const totalColumns = total.map(describe);
  const advanceColumns = advance.map(describe);
  const isDueOnDelivery = codAmount
    .map(describe)
    .some(({header}) => !isMereBalance(header));

  return order => {
    const orderTotal = firstAmount(order, totalColumns);
    return {
      words: dueColumns.flatMap(column =>
        columnCells(order.rows, column.index).flatMap(cell =>
          readPaymentWords(cell, column.header),
        ),
      ),
      due: firstAmount(order, dueColumns, orderTotal),
      isDueOnDelivery,
      total: orderTotal,
      advance: firstAmount(order, advanceColumns),
    };
  };
}
