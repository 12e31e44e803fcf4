import {MAX_COD_RUPEES, type Payment} from '@/entities/label/model/label';
import type {PaymentWord} from './paymentWords';

/** Null where the file gives none. */
export type Amount = number | 'unclear' | null;

export interface PaymentFacts {
  words: PaymentWord[];
  /** What the file says is left to pay. */
  due: Amount;
  /** Its header is "COD amount", not a mere "Balance". */
  isDueOnDelivery: boolean;
  total: Amount;
  advance: Amount;
}

const PREPAID: Payment = {kind: 'prepaid'};
/** The queue flags this until the seller gives the amount. */
export const COD_OF_UNKNOWN_AMOUNT: Payment = {kind: 'cod', rupees: null};

/** A courier collects whole rupees, so paise go to the nearest one. */
function collect(amount: Amount): Payment {
  const rupees = typeof amount === 'number' ? Math.round(amount) : 0;
  return rupees >= 1 && rupees <= MAX_COD_RUPEES
    ? {kind: 'cod', rupees}
    : COD_OF_UNKNOWN_AMOUNT;
}

function readCod({words, due, total, advance}: PaymentFacts): Payment {
  if (due === 0 && words.includes('paid')) {
    return PREPAID;
  }
  if (due !== null) {
    return collect(due);
  }
  if (typeof total === 'number' && typeof advance === 'number' && advance > 0) {
    return advance === total ? PREPAID : collect(total - advance);
  }
  const isSomePaid =
    advance === 'unclear' ||
    words.some(word => word !== 'cod' && word !== 'unpaid');
  return isSomePaid ? COD_OF_UNKNOWN_AMOUNT : collect(total);
}

/** Couriers' sheets often copy the total into the COD column of a paid order. */
function readPaidWithCodAmount({due, total}: PaymentFacts): Payment {
  if (typeof due !== 'number' || typeof total !== 'number') {
    return COD_OF_UNKNOWN_AMOUNT;
  }
  return due < total ? collect(due) : PREPAID;
}

/** Only an order that is said to be COD gets an amount. A total alone never makes one. */
export function readPayment(facts: PaymentFacts): Payment | undefined {
  const says = (word: PaymentWord): boolean => facts.words.includes(word);
  const isOwing = says('unpaid') || says('part-paid');
  const isPaid =
    !isOwing && (says('prepaid') || says('paid') || says('online'));
  if (says('cod')) {
    return readCod(facts);
  }
  if (facts.isDueOnDelivery && facts.due && !says('prepaid')) {
    return isPaid ? readPaidWithCodAmount(facts) : collect(facts.due);
  }
  return isPaid ? PREPAID : undefined;
}
