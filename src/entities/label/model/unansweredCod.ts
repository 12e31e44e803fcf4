import type {PinDirectory} from '@/entities/address/model/pinDirectory';
import {splitAddress} from '@/entities/address/model/split/splitAddress';
import type {Label} from './label';

/** The COD amount in the customer's message, while the seller has set no payment. */
export function unansweredCod(
  label: Label | undefined,
  pins: PinDirectory,
): number | null {
  if (label?.kind !== 'address' || label.payment || !label.message) {
    return null;
  }
  const found = splitAddress(label.message, pins);
  return found.kind === 'address' ? found.codRupees : null;
}
