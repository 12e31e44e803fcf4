import {joinFilled} from '@/shared/lib/format';
import {searchable} from '@/shared/lib/search';
import type {Address, AddressText, Doubt, DoubtField} from '../address';
import {checkAddress} from '../checkAddress';
import type {PinDirectory} from '../pinDirectory';
import {splitAddress} from '../split/splitAddress';

type PlaceField = 'city' | 'state';

/** An address that the seller is editing. */
export interface AddressDraft {
  original: Address;
  fields: AddressText;
  /** The fields that were typed in, or picked from their candidates. */
  edited: (keyof AddressText)[];
  /** The city or state that came from the directory, and so follows the PIN. */
  filledByPin: PlaceField[];
  /** A confirmation holds only for the value and the reason that it was given for. */
  confirmed: {doubt: Doubt; value: string}[];
}

const PLACE_FIELDS: PlaceField[] = ['city', 'state'];
const LINE_FIELDS = ['line1', 'line2'] as const;

/** Those that are the directory's own words, and that the message does not give without it. */
function placeFromDirectory(
  address: Address,
  message: string,
  pins: PinDirectory,
): PlaceField[] {
  const unaided = splitAddress(message, {find: () => undefined});
  const fromPin = checkAddress({...address, city: '', state: ''}, pins);
  return PLACE_FIELDS.filter(
    field =>
      address[field] === fromPin[field] &&
      unaided.kind === 'address' &&
      unaided.address[field] === '' &&
      !searchable(message).includes(searchable(address[field])),
  );
}

export function startDraft(
  original: Address,
  pins: PinDirectory,
  message = '',
): AddressDraft {
  const {doubts, lat, lng, ...fields} = original;
  const filledByPin = placeFromDirectory(original, message, pins);
  return {original, fields, edited: [], filledByPin, confirmed: []};
}

/** What was written stays, so that a mistyped PIN shows up as a doubt. */
function withPlaceOfPin(draft: AddressDraft, pins: PinDirectory): AddressDraft {
  const filledByPin = PLACE_FIELDS.filter(
    field =>
      draft.filledByPin.includes(field) || draft.fields[field].trim() === '',
  );
  const fields = {...draft.fields};
  filledByPin.forEach(field => (fields[field] = ''));
  const completed = checkAddress(fields, pins);
  filledByPin.forEach(field => (fields[field] = completed[field]));
  return {...draft, fields, filledByPin};
}

export function withField(
  draft: AddressDraft,
  field: keyof AddressText,
  text: string,
  pins: PinDirectory,
): AddressDraft {
  const next = {
    ...draft,
    fields: {...draft.fields, [field]: text},
    edited: [...new Set([...draft.edited, field])],
    filledByPin: draft.filledByPin.filter(filled => filled !== field),
  };
  return field === 'pin' ? withPlaceOfPin(next, pins) : next;
}

/**
 * A name that is picked out of the address lines trades places with the one that
 * was guessed, which may be the house's name and must not be lost.
 */
export function withCandidate(
  draft: AddressDraft,
  field: DoubtField,
  candidate: string,
  pins: PinDirectory,
): AddressDraft {
  const fields = {...draft.fields};
  for (const line of field === 'name' ? LINE_FIELDS : []) {
    const parts = fields[line]
      .split(', ')
      .map(part => (part === candidate ? fields.name : part));
    fields[line] = joinFilled(parts, ', ');
  }
  return withField({...draft, fields}, field, candidate, pins);
}

/** Lets the PIN overrule the city and state that were written. */
export function withPlaceReplaced(
  draft: AddressDraft,
  pins: PinDirectory,
): AddressDraft {
  return withField(
    {...draft, filledByPin: PLACE_FIELDS},
    'pin',
    draft.fields.pin,
    pins,
  );
}

export function withConfirmed(draft: AddressDraft, doubt: Doubt): AddressDraft {
  const value = draft.fields[doubt.field];
  return {...draft, confirmed: [...draft.confirmed, {doubt, value}]};
}

export function hasEdits({edited, confirmed}: AddressDraft): boolean {
  return edited.length + confirmed.length > 0;
}
