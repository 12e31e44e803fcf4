import {
  locationOf,
  type AddressText,
  type GeoPoint,
} from '@/entities/address/model/address';
import type {PinDirectory} from '@/entities/address/model/pinDirectory';
import {cleanText} from '@/shared/drawing/text/cleanText';
import {commaParts} from './commaParts';

const POINT_URL = 'https://www.google.com/maps?q=';
const SEARCH_URL = 'https://www.google.com/maps/search/?api=1&query=';
/** About a centimetre, and as many as a maps link carries. */
const COORDINATE_DECIMALS = 7;
const ENCODED_SPACE = /%20/g;

type Destination = AddressText & Partial<GeoPoint>;

export function pointUrl({lat, lng}: GeoPoint): string {
  const rounded = [lat, lng].map(each => +each.toFixed(COORDINATE_DECIMALS));
  return POINT_URL + rounded.join(',');
}

function searchUrls(queries: string[][]): string[] {
  return queries
    .map(parts => cleanText(parts.join(' ')))
    .filter(Boolean)
    .map(query => encodeURIComponent(query).replace(ENCODED_SPACE, '+'))
    .map(query => SEARCH_URL + query);
}

function partsUpToCity({line1, line2, city}: AddressText): string[] {
  return [line1, line2, city].flatMap(commaParts);
}

/** The customer's own spot, or else a search for the whole address. */
export function addressUrl(address: Destination): string | null {
  const location = locationOf(address);
  if (location) {
    return pointUrl(location);
  }
  const query = [...partsUpToCity(address), address.state, address.pin];
  return searchUrls([query])[0] ?? null;
}

/**
 * Links to an address, from the most exact to the shortest, for a QR code to
 * take the first that it can hold. The directory's coordinates are never used:
 * they can be kilometres off.
 */
export function addressUrlChoices(
  address: Destination,
  pinDirectory: PinDirectory,
): string[] {
  const location = locationOf(address);
  if (location) {
    return [pointUrl(location)];
  }
  const {city, state, pin} = address;
  const parts = partsUpToCity(address);
  const known = pinDirectory.find(pin);
  return searchUrls([
    ...parts.map((_, dropped) => [...parts.slice(dropped), state, pin]),
    // An encoded Hindi letter takes nine characters, so English may be all that fits.
    known ? [...new Set([known.place, known.district]), pin] : [],
    city ? [city, pin] : [],
    known ? [known.place, pin] : [state, pin],
    [pin],
  ]);
}
