import type {AddressText} from '@/entities/address/model/address';
import {wordsOf} from '@/shared/drawing/text/breaks';
import type {TextStyle} from '@/shared/drawing/text/setLine';
import type {Phrase} from '@/shared/drawing/text/textColumn';
import {commaParts} from '../commaParts';
import type {Cut} from './fitting';

/**
 * From the easiest to read to the one that wastes least room: street, area and
 * town each start a line; they run on and break at commas; they break at any word.
 */
export const FLOWS = ['own-lines', 'at-commas', 'at-words'] as const;
export type Flow = (typeof FLOWS)[number];

/** Text that may break at any word. */
export function wordPhrases(words: string, style: TextStyle): Phrase[] {
  return wordsOf(words).map(text => ({text, style, separator: ' '}));
}

export function linePhrases(
  lines: string[],
  style: TextStyle,
  flow: Flow,
): Phrase[] {
  const parts = lines.flatMap(commaParts);
  return flow === 'at-words'
    ? wordPhrases(parts.join(', '), style)
    : parts.map(text => ({text, style, separator: ', '}));
}

/** The PIN implies the state, which is therefore the first thing to go. */
export function withoutImpliedState(address: AddressText): AddressText {
  return address.pin ? {...address, state: ''} : address;
}

/** The PIN and the phone number are never cut. */
export function cutAddress(address: AddressText, cut: Cut): AddressText {
  return {
    name: cut(address.name),
    line1: cut(address.line1),
    line2: cut(address.line2),
    city: cut(address.city),
    state: cut(address.state),
    pin: address.pin,
    phone: address.phone,
  };
}
