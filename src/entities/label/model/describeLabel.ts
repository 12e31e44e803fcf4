import type {Address} from '@/entities/address/model/address';
import {
  addressPlace,
  addressTitle,
} from '@/entities/address/model/describeAddress';
import type {AddressLabel, Label} from './label';

export function labelTitle(label: Label): string {
  return label.kind === 'item' ? label.text : addressTitle(label.snapshot);
}

/** Empty for an item. */
export function labelPlace(label: Label): string {
  return label.kind === 'item' ? '' : addressPlace(label.snapshot);
}

function lacksCodAmount({payment}: AddressLabel): boolean {
  return payment?.kind === 'cod' && payment.rupees === null;
}

export function hasDoubts(label: Label): boolean {
  return (
    label.kind === 'address' &&
    (label.snapshot.doubts.length > 0 || lacksCodAmount(label))
  );
}

export function addressesOf(labels: readonly Label[]): Address[] {
  return labels.flatMap(label =>
    label.kind === 'address' ? label.snapshot : [],
  );
}
