import type {AddressText} from '@/entities/address/model/address';
import {destinationKey} from '@/entities/address/model/sameCustomer';
import {addressesOf} from '@/entities/label/model/describeLabel';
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
  /** Set while only some of the copies have printed. */
  copiesLeft?: number;
  createdAt: string;
  /** Set once the seller confirms that the row printed. */
  printedAt?: string;
}

/** The rows that Print offers: those not yet printed, or else all of them again. */
export function rowsToPrint(rows: readonly QueueRow[]): readonly QueueRow[] {
  const waiting = rows.filter(row => row.printedAt === undefined);
  return waiting.length > 0 ? waiting : rows;
}

type Copies = Pick<QueueRow, 'copies' | 'copiesLeft'>;

export function copiesToPrint({copies, copiesLeft}: Copies): number {
  return copiesLeft ?? copies;
}

export function countLabels(rows: readonly Copies[]): number {
  return rows.reduce((count, row) => count + copiesToPrint(row), 0);
}

/** A test of whether one of these rows already goes to an address. */
export function queuedTest(
  rows: readonly QueueRow[],
): (address: AddressText) => boolean {
  const queued = new Set(
    addressesOf(rows.map(row => row.label)).map(destinationKey),
  );
  return address => queued.has(destinationKey(address));
}
