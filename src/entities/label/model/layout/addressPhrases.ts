import type {AddressText} from '@/entities/address/model/address';
import {wordsOf} from '@/shared/drawing/text/breaks';
import type {TextStyle} from '@/shared/drawing/text/setLine';
import type {Phrase} from '@/shared/drawing/text/textColumn';
import {commaParts} from '../commaParts';
import type {Cut} from './fitting';

/**
 * Lines break at the address's own commas. Run on, they break at any word,
 * which reads less well but wastes no room.
 */
export type Flow = 'at-commas' | 'run-on';

export const FLOWS: Flow[] = ['at-commas', 'run-on'];

export function linePhrases(
  lines: string[],
  style: TextStyle,
  flow: Flow,
): Phrase[] {
  const parts = lines.flatMap(commaParts);
  return flow === 'at-commas'
    ? parts.map(text => ({text, style, separator: ', '}))
    : wordsOf(parts.join(', ')).map(text => ({text, style, separator: ' '}));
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
