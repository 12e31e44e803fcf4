import type {AddressText} from '@/entities/address/model/address';
import {
  destinationKey,
  isSameDestination,
} from '@/entities/address/model/sameCustomer';
import type {Label} from '@/entities/label/model/label';
import type {Limits} from '@/shared/lib/numbers';

/** Enough for several full sheets of the smallest stickers. */
export const COPIES: Limits = {min: 1, max: 500};

export interface QueueRow {
  id: string;
  label: Label;
  /** Rows print in rising order. */
  order: number;
  copies: number;
  createdAt: string;
  /** Set once the seller confirms that the row printed. */
  printedAt?: string;
}

/** The rows that Print offers: those not yet printed, or else all of them again. */
export function rowsToPrint(rows: readonly QueueRow[]): readonly QueueRow[] {
  const waiting = rows.filter(row => row.printedAt === undefined);
  return waiting.length > 0 ? waiting : rows;
}

export function countLabels(rows: readonly {copies: number}[]): number {
  return rows.reduce((count, row) => count + row.copies, 0);
}

export function isInQueue(
  rows: readonly QueueRow[],
  address: AddressText,
): boolean {
  return rows.some(
    ({label}) =>
      label.kind === 'address' && isSameDestination(label.snapshot, address),
  );
}

/** As `isInQueue`, for many labels at once. Items are never counted as repeats. */
export function alreadyInQueue(
  rows: readonly QueueRow[],
  labels: readonly Label[],
): Label[] {
  const queued = new Set(
    rows.map(
      ({label}) => label.kind === 'address' && destinationKey(label.snapshot),
    ),
  );
  return labels.filter(
    label =>
      label.kind === 'address' && queued.has(destinationKey(label.snapshot)),
  );
}
