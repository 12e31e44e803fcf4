import type {Address, AddressText} from './address';
import {certain, doubtful, type CheckedField} from './checkedField';
import {checkPhone} from './checkPhone';
import {checkPin} from './checkPin';
import {cleanField} from './cleanText';
import {completeAddress} from './completeAddress';
import type {PinDirectory} from './pinDirectory';
import {findState} from './states';

const LETTER = /\p{L}/u;

function checkName(name: string): CheckedField {
  if (name === '') {
    return doubtful('name', 'missing');
  }
  return LETTER.test(name) ? certain(name) : doubtful('name', 'unsure', [name]);
}

/** Checks an address whose fields are already apart: typed, imported or a contact's. */
export function checkAddress(fields: AddressText, pins: PinDirectory): Address {
  const state = cleanField(fields.state);
  const place = {
    city: cleanField(fields.city),
    state: findState(state) ?? state,
  };
  return completeAddress(
    {
      name: checkName(cleanField(fields.name)),
      line1: cleanField(fields.line1),
      line2: cleanField(fields.line2),
      ...place,
      pin: checkPin(fields.pin, place, pins),
      phone: checkPhone(fields.phone),
    },
    pins,
  );
}
