import {
  BLANK_ADDRESS_TEXT,
  type Address,
  type Doubt,
  type DoubtField,
} from '@/entities/address/model/address';
import {checkAddress} from '@/entities/address/model/checkAddress';
import type {PinDirectory} from '@/entities/address/model/pinDirectory';
import {splitAddress} from '@/entities/address/model/split/splitAddress';
import type {AddressLabel} from '@/entities/label/model/label';
import {
  postalText,
  type Contact,
  type PostalAddress,
} from '@/shared/device/contacts';
import {joinFilled} from '@/shared/lib/format';

/** A contact's address goes through the same splitting and doubts as a pasted one. */
export function contactLabel(
  contact: Contact,
  postal: PostalAddress | undefined,
  pins: PinDirectory,
): AddressLabel {
  const placeText = postal ? postalText(postal, '\n') : '';
  const person = checkAddress(
    {
      ...BLANK_ADDRESS_TEXT,
      name: contact.name,
      phone: contact.phones.join(' / '),
    },
    pins,
  );
  const split = splitAddress(placeText, pins, {hasName: false});
  const place = split.kind === 'address' ? split.address : person;
  // A contact with no number of its own may have one typed into its address.
  const withPhone = contact.phones.length > 0 ? person : place;
  const doubtsOf = ({doubts}: Address, field: DoubtField): Doubt[] =>
    doubts.filter(doubt => doubt.field === field);

  return {
    kind: 'address',
    message: joinFilled([contact.name, placeText, ...contact.phones], '\n'),
    snapshot: {
      ...place,
      name: person.name,
      phone: withPhone.phone,
      doubts: [
        ...doubtsOf(person, 'name'),
        ...doubtsOf(place, 'pin'),
        ...doubtsOf(withPhone, 'phone'),
      ],
    },
  };
}
