import type {ImportField} from '@/entities/column-mapping/model/columnMapping';
import {isOnlyPaymentMode, readPaymentWords} from '../payment/paymentWords';
import {maxBy} from '../tally';
import type {Choice} from './chooseReceiver';
import type {Column} from './describeColumns';
import {isMarked} from './readHeader';

function best(columns: Column[], score: (column: Column) => number): Column[] {
  const column = maxBy(columns, score);
  return column ? [column] : [];
}

/** Every value counts, since the one COD order may be the last row. */
function tellsPayment(column: Column): boolean {
  return column.field === 'payment'
    ? column.values.some(cell => readPaymentWords(cell, column).length > 0)
    : !column.field && column.values.some(isOnlyPaymentMode);
}

/** "Shipping amount" is the postage, and a price beside a quantity is for one piece. */
function chooseTotal(totals: Column[], hasQuantity: boolean): Column[] {
  const usable = totals.filter(
    column =>
      column.isClear &&
      column.party !== 'receiver' &&
      !isMarked(column, 'courier') &&
      !(hasQuantity && isMarked(column, 'price') && !isMarked(column, 'sum')),
  );
  return best(
    usable,
    column =>
      2 * Number(isMarked(column, 'wholeOrder')) +
      Number(isMarked(column, 'sum')),
  );
}

/** Picks the columns that describe the order rather than the address. */
export function chooseOrderDetails(columns: Column[]): Choice {
  const holding = (field: ImportField): Column[] =>
    columns.filter(column => column.field === field);
  // An "Old balance" is not this order's.
  const amounts = (field: ImportField): Column[] =>
    holding(field).filter(({party}) => party !== 'alternate');
  const namesOrder = ({words}: Column): boolean => words.includes('order');
  return {
    orderRef: best(
      holding('orderRef').filter(
        column => column.isClear || namesOrder(column),
      ),
      // Where there are both, customers know the number and not the ID.
      column =>
        4 * Number(namesOrder(column)) +
        2 * Number(column.isClear) +
        Number(column.words.includes('number')),
    ),
    payment: columns.filter(tellsPayment),
    codAmount: best(
      amounts('codAmount'),
      column =>
        2 * Number(isMarked(column, 'cod')) +
        Number(column.topics.includes('total')),
    ),
    total: chooseTotal(
      amounts('total'),
      columns.some(column => isMarked(column, 'quantity')),
    ),
    advance: amounts('advance').slice(0, 1),
    note: holding('note').slice(0, 1),
  };
}
