import type {Address, AddressText, DoubtField} from './address';
import type {CheckedField} from './checkedField';
import type {PinDirectory, PinRef} from './pinDirectory';

type CheckedParts = Omit<AddressText, DoubtField> &
  Record<DoubtField, CheckedField>;

/** Where a line already ends with the PIN's place ("PO Mecheda"), the district follows it. */
function townToAdd(record: PinRef, {line1, line2}: CheckedParts): string {
  const lines = ` ${line1}, ${line2},`.toLowerCase();
  const isWritten = lines.includes(` ${record.place.toLowerCase()},`);
  return isWritten ? record.district : record.place;
}

/** Gathers the doubts, and lets the PIN fill in a city or state that was not written. */
export function completeAddress(
  parts: CheckedParts,
  pins: PinDirectory,
): Address {
  const {name, pin, phone} = parts;
  const reason = pin.doubt?.reason;
  const isElsewhere = reason === 'other-state' || reason === 'other-town';
  const record = isElsewhere ? undefined : pins.find(pin.value);
  return {
    name: name.value,
    line1: parts.line1,
    line2: parts.line2,
    city: parts.city || (record ? townToAdd(record, parts) : ''),
    state: parts.state || (record?.state ?? ''),
    pin: pin.value,
    phone: phone.value,
    doubts: [name, pin, phone].flatMap(field => field.doubt ?? []),
  };
}
