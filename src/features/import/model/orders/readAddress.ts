import {
  locationOf,
  type Address,
  type AddressText,
  type DoubtField,
} from '@/entities/address/model/address';
import {checkAddress} from '@/entities/address/model/checkAddress';
import {findLocation} from '@/entities/address/model/findLocation';
import type {PinDirectory} from '@/entities/address/model/pinDirectory';
import {
  splitAddress,
  type FoundAddress,
} from '@/entities/address/model/split/splitAddress';
import type {FieldColumns} from '@/entities/column-mapping/model/columnMapping';
import {joinFilled} from '@/shared/lib/format';
import {hasPhone, hasPin, isState, mentions} from '../cellKinds';
import {PART_BREAK, type RowText} from './readRow';

export interface AddressReading {
  address: Address;
  /** The address cell also says something like "COD 1450". */
  mentionsCod: boolean;
}

function endsWithPlace(lines: string, {city, state}: RowText): boolean {
  const end = lines.split(PART_BREAK).at(-1)?.toLowerCase() ?? '';
  return (
    end === city.toLowerCase() ||
    (state ? end === state.toLowerCase() : isState(end))
  );
}

/** Null when the cells are already apart, and there is nothing to split. */
function splitLines(
  text: RowText,
  hasName: boolean,
  pins: PinDirectory,
): FoundAddress | null {
  const lines = text.lines.join('\n');
  const holdsMore =
    hasPin(lines) || hasPhone(lines) || endsWithPlace(lines, text);
  if (!hasName && text.city && !holdsMore) {
    return null;
  }
  // The PIN tells the splitter which word is the town.
  const whole =
    hasPin(lines) || !hasPin(text.pin) ? lines : `${lines}\n${text.pin}`;
  const result = splitAddress(whole, pins, {hasName});
  return result.kind === 'address' ? result : null;
}

function asWritten({
  lines: [line1 = '', ...rest],
  ...text
}: RowText): AddressText {
  return {...text, line1, line2: rest.join(', ')};
}

function candidatesOf(split: Address, field: DoubtField): string[] {
  return (
    split.doubts.find(doubt => doubt.field === field)?.candidates ?? [
      split[field],
    ]
  );
}

/** A column wins over the address, but a rival number there still raises the doubt. */
function overlay(text: RowText, split: Address): AddressText {
  const rivalPins = hasPin(text.pin)
    ? candidatesOf(split, 'pin').filter(hasPin)
    : [];
  const rivalPhones = candidatesOf(split, 'phone').filter(hasPhone);
  const city = text.city || split.city;
  const isTownLost =
    mentions(text.lines.join(), split.city) &&
    !mentions([split.line1, split.line2, city].join(), split.city);
  return {
    name: text.name || split.name,
    line1: split.line1,
    line2: isTownLost
      ? joinFilled([split.line2, split.city], ', ')
      : split.line2,
    city,
    state: text.state || split.state,
    pin: text.pin ? [text.pin, ...rivalPins].join(' / ') : split.pin,
    phone: text.phone ? [text.phone, ...rivalPhones].join(' / ') : split.phone,
  };
}

function checkWithSplit(
  text: RowText,
  split: Address,
  pins: PinDirectory,
): Address {
  const address = checkAddress(overlay(text, split), pins);
  const carried = split.doubts.filter(({field}) => text[field] === '');
  const others = address.doubts.filter(
    ({field}) => !carried.some(doubt => doubt.field === field),
  );
  return {...address, ...locationOf(split), doubts: [...carried, ...others]};
}

/** Nobody looks over every imported row, so a number that cannot be rung is not printed. */
function settlePhone(address: Address, hasColumn: boolean): Address {
  const doubt = address.doubts.find(({field}) => field === 'phone');
  if (doubt?.reason === 'missing' && !hasColumn) {
    return {...address, doubts: address.doubts.filter(each => each !== doubt)};
  }
  const isUnusable =
    doubt?.reason === 'malformed' || doubt?.reason === 'not-mobile';
  return isUnusable ? {...address, phone: ''} : address;
}

/** A row's address, with doubts raised by the same rules as a pasted one. */
export function readAddress(
  text: RowText,
  columns: FieldColumns,
  pins: PinDirectory,
): AddressReading {
  const split = splitLines(text, !text.name && !columns.name?.length, pins);
  const address = split
    ? checkWithSplit(text, split.address, pins)
    : checkAddress(asWritten(text), pins);
  const location = text.location ? findLocation(text.location) : null;
  return {
    address: {
      ...settlePhone(address, Boolean(columns.phone?.length)),
      line1: joinFilled([text.company, address.line1], ', '),
      ...(location?.kind === 'found' && location.point),
    },
    mentionsCod: Boolean(split?.codRupees),
  };
}
