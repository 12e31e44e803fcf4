import {
  postalText,
  type Contact,
  type PostalAddress,
} from '@/shared/device/contacts';
import {joinFilled} from '@/shared/lib/format';

/** Empty parts are left out, though the library's types promise them all. */
interface StoredAddress {
  formattedAddress?: string;
  street?: string;
  pobox?: string;
  neighborhood?: string;
  city?: string;
  state?: string;
  postCode?: string;
}

interface StoredContact {
  recordID: string;
  /** Only Android gives this. */
  displayName?: string | null;
  givenName?: string | null;
  middleName?: string;
  familyName?: string;
  company?: string | null;
  phoneNumbers: {number: string}[];
  postalAddresses: StoredAddress[];
}

const NON_DIGITS = /\D/g;
const INDIAN_PREFIX = /^(0|91|0091)(?=\d{10}$)/;

/** Android repeats a detail for each account that has it, WhatsApp included. */
function withoutRepeats<Item>(
  items: Item[],
  keyOf: (item: Item) => string,
): Item[] {
  return [...new Map(items.map(item => [keyOf(item), item])).values()];
}

function nationalDigits(phone: string): string {
  return phone.replace(NON_DIGITS, '').replace(INDIAN_PREFIX, '');
}

function nameOf(contact: StoredContact): string {
  const {displayName, givenName, middleName, familyName, company} = contact;
  const fullName = joinFilled([givenName ?? '', middleName, familyName], ' ');
  return displayName || fullName || company || '';
}

function textOf(address: PostalAddress): string {
  return postalText(address, '\n');
}

function toPostalAddress(stored: StoredAddress): PostalAddress {
  const address = {
    street: joinFilled(
      [stored.street, stored.pobox, stored.neighborhood],
      ', ',
    ),
    city: stored.city ?? '',
    state: stored.state ?? '',
    postcode: stored.postCode ?? '',
  };
  return textOf(address) === ''
    ? {...address, street: stored.formattedAddress ?? ''}
    : address;
}

export function toContact(stored: StoredContact): Contact {
  const phones = stored.phoneNumbers.map(({number}) => number).filter(Boolean);
  const addresses = stored.postalAddresses
    .map(toPostalAddress)
    .filter(address => textOf(address) !== '');
  return {
    id: stored.recordID,
    name: nameOf(stored),
    phones: withoutRepeats(phones, nationalDigits),
    addresses: withoutRepeats(addresses, textOf),
  };
}
