import {cleanField} from '@/entities/address/model/cleanText';
import {MAX_MESSAGE_LENGTH} from '@/entities/address/model/split/message';
import type {AddressLabel, Label, Payment} from '@/entities/label/model/label';
import {joinFilled} from '@/shared/lib/format';
import {hasWord} from '../cellKinds';
import {COD_OF_UNKNOWN_AMOUNT} from '../payment/readPayment';
import {namesCustomer, type Order} from './groupOrders';
import type {AddressReading} from './readAddress';
import type {RowText} from './readRow';

export type Failure =
  {reason: 'no-address' | 'no-pin'} | {reason: 'bad-pin'; pin: string};

export interface FailedOrder {
  kind: 'failed';
  rowNumber: number;
  /** As much as could be read, for the seller to mend. */
  label: AddressLabel;
  failure: Failure;
}

export type OrderResult =
  {kind: 'imported'; rowNumber: number; label: Label} | FailedOrder;

function failureOf(text: RowText, {snapshot}: AddressLabel): Failure | null {
  if (!text.lines.some(hasWord)) {
    return {reason: 'no-address'};
  }
  if (snapshot.pin) {
    return null;
  }
  const pin = snapshot.doubts.find(({field}) => field === 'pin')?.candidates[0];
  return pin ? {reason: 'bad-pin', pin} : {reason: 'no-pin'};
}

/** The row's own words, which Review shows above a doubt. */
function messageOf({name, lines, city, state, pin, phone}: RowText): string {
  return joinFilled([name, ...lines, city, state, pin, phone], '\n').slice(
    0,
    MAX_MESSAGE_LENGTH,
  );
}

function toLabel(
  text: RowText,
  {address, mentionsCod}: AddressReading,
  payment: Payment | undefined,
): AddressLabel {
  return {
    kind: 'address',
    snapshot: address,
    // As in a pasted message, an amount inside the address is never applied unseen.
    payment: payment ?? (mentionsCod ? COD_OF_UNKNOWN_AMOUNT : undefined),
    orderRef: text.orderRef || undefined,
    note: cleanField(text.note) || undefined,
    message:
      mentionsCod || address.doubts.length > 0 ? messageOf(text) : undefined,
  };
}

export function toResult(
  {rowNumber, text}: Order,
  reading: AddressReading,
  payment: Payment | undefined,
): OrderResult {
  const item = namesCustomer(text) ? '' : cleanField(text.note);
  if (item) {
    return {kind: 'imported', rowNumber, label: {kind: 'item', text: item}};
  }
  const label = toLabel(text, reading, payment);
  const failure = failureOf(text, label);
  return failure
    ? {kind: 'failed', rowNumber, label, failure}
    : {kind: 'imported', rowNumber, label};
}
