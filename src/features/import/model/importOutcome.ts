import type {Address} from '@/entities/address/model/address';
import {destinationKey} from '@/entities/address/model/sameCustomer';
import type {Label} from '@/entities/label/model/label';
import type {FailedOrder} from './orders/orderResult';

export interface RowToMend extends FailedOrder {
  /** The id that it gets in the queue, once it is mended. */
  rowId: string;
}

export interface ImportOutcome {
  addedRowIds: string[];
  failures: RowToMend[];
  /** How many of the added addresses the queue already held. */
  repeats: number;
  savedToBook: boolean;
}

export function addressesOf(labels: readonly Label[]): Address[] {
  return labels.flatMap(label =>
    label.kind === 'address' ? label.snapshot : [],
  );
}

export function countRepeats(
  labels: readonly Label[],
  queued: readonly Label[],
): number {
  const known = new Set(addressesOf(queued).map(destinationKey));
  return addressesOf(labels).filter(address =>
    known.has(destinationKey(address)),
  ).length;
}
