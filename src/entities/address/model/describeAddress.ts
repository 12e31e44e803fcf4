import {joinFilled} from '@/shared/lib/format';
import type {AddressText} from './address';
import type {PinRef} from './pinDirectory';

/** What a list calls an address: its name, or failing that its first words. */
export function addressTitle({
  name,
  line1,
  line2,
  city,
  pin,
}: AddressText): string {
  return name || line1 || line2 || city || pin;
}

/** "Pune · 411001" */
export function addressPlace({city, pin}: AddressText): string {
  return joinFilled([city, pin], ' · ');
}

/** Everything but the name and phone, on one line. */
export function addressLine({
  line1,
  line2,
  city,
  state,
  pin,
}: AddressText): string {
  return joinFilled([joinFilled([line1, line2, city, state], ', '), pin], ' ');
}

/** "Pune, Maharashtra". Empty for a PIN that is not in the directory. */
export function pinPlace(record: PinRef | undefined): string {
  return record ? `${record.place}, ${record.state}` : '';
}

/** What a search looks through. It starts with the title, so it also sorts by it. */
export function addressSearchText(address: AddressText): string {
  return `${addressTitle(address)} ${address.phone} ${addressLine(address)}`;
}
