import type {Address} from '../address';
import type {Message} from './message';
import {looksLikeAddress} from './phrases';

/** Whether enough was found to be worth the seller's review. */
export function holdsAddress(
  {words}: Message,
  address: Address,
  hasName: boolean,
): boolean {
  if (!hasName) {
    return words.length > 0;
  }
  const hasPlace = Boolean(address.pin || address.city || address.state);
  const hasPerson = Boolean(address.name && address.phone);
  const lineWords = words.filter(word => word.role === 'line');
  // A place on its own is a question, as in "do you deliver to Pune?".
  const hasMore = Boolean(
    address.pin || address.line1 || address.name || address.phone,
  );
  return (hasPlace && hasMore) || hasPerson || looksLikeAddress(lineWords);
}
