import {joinFilled} from '../lib/format';

export interface PostalAddress {
  /** May hold the whole address, where the contact was typed as one text. */
  street: string;
  city: string;
  state: string;
  postcode: string;
}

export interface Contact {
  id: string;
  name: string;
  phones: string[];
  addresses: PostalAddress[];
}

export interface Contacts {
  /** Needs the contacts permission. */
  list(): Promise<Contact[]>;
}

export function postalText(
  {street, city, state, postcode}: PostalAddress,
  separator: string,
): string {
  return joinFilled([street, city, state, postcode], separator);
}
