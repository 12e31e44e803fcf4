import {
  LOCATION_PATTERNS,
  locationIn,
  type LocationResult,
} from '../../findLocation';
import {takeMatches, type Message} from '../message';

/** Takes links and coordinates first, so that their digits are never read as a PIN or a phone. */
export function takeLocation(message: Message): LocationResult {
  const location = locationIn(message.text);
  const role = location.kind === 'found' ? 'location' : 'dropped';
  for (const pattern of LOCATION_PATTERNS) {
    takeMatches(message, pattern, role);
  }
  return location;
}
