import type {AddressText, DoubtReason} from './address';
import {certain, doubtful, type CheckedField} from './checkedField';
import {findCity} from './cities';
import {cleanField} from './cleanText';
import {statesOf, type PinDirectory, type PinRef} from './pinDirectory';
import {findState} from './states';

export type WrittenPlace = Pick<AddressText, 'city' | 'state'>;

export const WELL_FORMED_PIN = /^[1-9]\d{5}$/;
const PIN_IN_FIELD = /(?<!\d)[1-9]\d\d[ ,.-]?\d{3}(?!\d)/g;
const NOT_DIGITS = /\D/g;

export function conflictOf(
  record: PinRef,
  place: WrittenPlace,
): DoubtReason | null {
  const writtenState = findState(place.state);
  const state = writtenState ?? findCity(place.city)?.state;
  if (state === undefined || statesOf(record).includes(state)) {
    return null;
  }
  return writtenState ? 'other-state' : 'other-town';
}

/** Decides on a PIN, given everything that was written as one. */
export function judgePins(
  written: string[],
  place: WrittenPlace,
  pins: PinDirectory,
): CheckedField {
  const candidates = [...new Set(written)];
  const pin = candidates.find(candidate => WELL_FORMED_PIN.test(candidate));
  if (pin === undefined) {
    const reason = candidates.length > 0 ? 'malformed' : 'missing';
    return {...doubtful('pin', reason, candidates), value: ''};
  }
  if (candidates.length > 1) {
    return {...doubtful('pin', 'several', candidates), value: pin};
  }
  const record = pins.find(pin);
  const reason = record ? conflictOf(record, place) : 'not-in-directory';
  return reason ? doubtful('pin', reason, [pin]) : certain(pin);
}

function pinsInField(field: string): string[] {
  const found = field
    .match(PIN_IN_FIELD)
    ?.map(pin => pin.replace(NOT_DIGITS, ''));
  const usesEveryDigit = found?.join('') === field.replace(NOT_DIGITS, '');
  return usesEveryDigit ? found : [field].filter(Boolean);
}

/** Checks a typed PIN or a cell against the directory and the place written with it. */
export function checkPin(
  text: string,
  place: WrittenPlace,
  pins: PinDirectory,
): CheckedField {
  return judgePins(pinsInField(cleanField(text)), place, pins);
}
