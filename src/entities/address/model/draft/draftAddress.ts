import {
  DOUBT_FIELDS,
  type Address,
  type Doubt,
  type DoubtField,
} from '../address';
import {checkAddress} from '../checkAddress';
import type {PinDirectory} from '../pinDirectory';
import type {AddressDraft} from './addressDraft';

function doubtIn({doubts}: Address, field: DoubtField): Doubt | undefined {
  return doubts.find(doubt => doubt.field === field);
}

/**
 * A field that was left alone keeps what was known of it: a doubt that only the
 * message shows, or an earlier confirmation. Editing the city or state can
 * still raise or settle a doubt about the PIN.
 */
function standingDoubt(
  kept?: Doubt,
  checkedBefore?: Doubt,
  checkedNow?: Doubt,
): Doubt | undefined {
  if (checkedNow?.reason === checkedBefore?.reason) {
    return kept;
  }
  const isSettled = kept?.reason === checkedBefore?.reason;
  return checkedNow ?? (isSettled ? undefined : kept);
}

/** The city is still that of the PIN that was replaced, and the new PIN lies elsewhere. */
function townLeftBehind(
  original: Address,
  {city, pin}: Address,
  pins: PinDirectory,
): Doubt[] {
  const record = pins.find(pin);
  const isLeftBehind =
    city === pins.find(original.pin)?.place &&
    record &&
    ![record.place, record.district].includes(city);
  return isLeftBehind
    ? [{field: 'pin', reason: 'other-town', candidates: [pin]}]
    : [];
}

function isConfirmed(
  {confirmed, fields}: AddressDraft,
  {field, reason}: Doubt,
): boolean {
  return confirmed.some(
    ({doubt, value}) =>
      doubt.field === field &&
      doubt.reason === reason &&
      value === fields[field],
  );
}

/** The address as it would be saved now, with the doubts that are still open. */
export function draftAddress(draft: AddressDraft, pins: PinDirectory): Address {
  const {original, fields, edited} = draft;
  const before = checkAddress(original, pins);
  const now = checkAddress(fields, pins);
  now.doubts.push(...townLeftBehind(original, now, pins));
  const doubts = DOUBT_FIELDS.flatMap(field => {
    const doubt = edited.includes(field)
      ? doubtIn(now, field)
      : standingDoubt(
          doubtIn(original, field),
          doubtIn(before, field),
          doubtIn(now, field),
        );
    return doubt && !isConfirmed(draft, doubt) ? doubt : [];
  });
  // A city or state that the seller cleared is not filled in again.
  return {
    ...now,
    city: fields.city && now.city,
    state: fields.state && now.state,
    doubts,
  };
}
