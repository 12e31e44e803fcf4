import type {
  Address,
  Doubt,
  DoubtField,
} from '@/entities/address/model/address';
import {bundledPinDirectory} from '@/entities/address/model/bundledPinDirectory';
import {
  splitAddress,
  type FoundAddress,
} from '@/entities/address/model/split/splitAddress';

const PLAIN_PARTS = {
  above: '',
  name: 'Ravi Kumar',
  street: 'Flat 2, MG Road',
  place: 'Pune 411001',
  phone: '9876543210',
  below: '',
};

/** What the plain message holds. */
export const RAVI: Address = {
  name: 'Ravi Kumar',
  line1: 'Flat 2, MG Road',
  line2: '',
  city: 'Pune',
  state: 'Maharashtra',
  pin: '411001',
  phone: '9876543210',
  doubts: [],
};

/** A plain message of four lines, with some of them replaced. */
export function messageWith(parts: Partial<typeof PLAIN_PARTS> = {}): string {
  return Object.values({...PLAIN_PARTS, ...parts})
    .filter(Boolean)
    .join('\n');
}

export function split(text: string): FoundAddress {
  const result = splitAddress(text, bundledPinDirectory);
  if (result.kind !== 'address') {
    throw new Error(`Expected an address, but the result is ${result.kind}.`);
  }
  return result;
}

export function addressWith(parts: Partial<typeof PLAIN_PARTS>): Address {
  return split(messageWith(parts)).address;
}

export function linesOf({line1, line2}: Address): string {
  return [line1, line2].filter(Boolean).join(', ');
}

export function doubtOn(
  field: DoubtField,
  {doubts}: Address,
): Doubt | undefined {
  return doubts.find(doubt => doubt.field === field);
}
