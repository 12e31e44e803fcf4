import type {Address, DoubtField} from '@/entities/address/model/address';

export interface AddressJson {
  name: string | null;
  line1: string | null;
  line2: string | null;
  city: string | null;
  state: string | null;
  pin: string | null;
  phone: string | null;
  lat: number | null;
  lng: number | null;
  doubts: DoubtField[];
}

/** An address as the command line prints it: what is missing is null. */
export function toAddressJson(address: Address): AddressJson {
  return {
    name: address.name || null,
    line1: address.line1 || null,
    line2: address.line2 || null,
    city: address.city || null,
    state: address.state || null,
    pin: address.pin || null,
    phone: address.phone || null,
    lat: address.lat ?? null,
    lng: address.lng ?? null,
    doubts: address.doubts.map(doubt => doubt.field),
  };
}
