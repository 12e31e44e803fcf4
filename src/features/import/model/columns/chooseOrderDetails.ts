import type {ImportField} from '@/entities/column-mapping/model/columnMapping';
import {hasPin} from '../cellKinds';
import {readPaymentWords} from '../payment/paymentWords';
import {maxBy, mostly} from '../tally';
import type {Choice} from './chooseReceiver';
import type {Column} from './describeColumns';
import {isMarked} from './readHeader';

function best(columns: Column[], score: (column: Column) => number): Column[] {
  const column = maxBy(columns, score);
  return column ? [column] : [];
}

function tellsPayment(column: Column): boolean {
  const said = column.sample.map(cell => readPaymentWords(cell, column));
  if (column.field === 'payment') {
    return said.some(words => words.length > 0);
  }
  return (
    !column.field &&
    !mostly(column.sample, hasPin) &&
    mostly(said, words => words.includes('cod') || words.includes('prepaid'))
  );
}

/** "Shipping amount" is the postage, and a price beside a quantity is for one piece. */
function chooseTotal(totals: Column[], hasQuantity: boolean): Column[] {
  const usable = totals.filter(
    column =>
      column.isClear &&
      column.party !== 'receiver' &&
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
  const namesOrder = ({words}: Column): boolean => words.includes('order');
  return {
    orderRef: best(
      holding('orderRef').filter(
        column => column.isClear || namesOrder(column),
      ),
      column => 2 * Number(namesOrder(column)) + Number(column.isClear),
    ),
    payment: columns.filter(tellsPayment),
    codAmount: best(holding('codAmount'), column =>
      Number(isMarked(column, 'cod')),
    ),
    total: chooseTotal(
      holding('total'),
      columns.some(column => isMarked(column, 'quantity')),
    ),
    advance: holding('advance').slice(0, 1),
    note: holding('note').slice(0, 1),
  };
}
