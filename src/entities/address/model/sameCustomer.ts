import type {AddressText} from './address';

const NOT_LETTER_OR_DIGIT = /[^\p{L}\p{M}\p{N}]+/gu;

function plain(text: string): string {
  return text.toLowerCase().replace(NOT_LETTER_OR_DIGIT, '');
}

/** Equal for the same name at the same door, however it is spaced or punctuated. */
export function destinationKey({name, line1, line2, pin}: AddressText): string {
  return `${plain(name)}|${plain(line1 + line2)}|${pin}`;
}

/**
 * Equal for the same person, even after a move. A phone alone is not enough:
 * a reseller gives one number for all of her buyers.
 */
function customerKey(address: AddressText): string {
  return address.name && address.phone
    ? `${plain(address.name)}|${address.phone}`
    : destinationKey(address);
}

export function isSameDestination(a: AddressText, b: AddressText): boolean {
  return a.pin === b.pin && destinationKey(a) === destinationKey(b);
}

export function isSameCustomer(a: AddressText, b: AddressText): boolean {
  return (
    isSameDestination(a, b) ||
    (a.phone === b.phone && customerKey(a) === customerKey(b))
  );
}
