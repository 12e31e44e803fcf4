import {joinFilled} from '@/shared/lib/format';
import type {AddressText} from './address';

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
