import {createLexicon, termOf, termsOf, wordSet} from './lexicon';
import {
  CITIES_BY_STATE,
  LONG_TOWN_NAMES,
  OTHER_TOWNS,
  SATELLITE_TOWNS,
} from './words/cityNames';
import {TOWN_PARTS, TOWN_PREFIXES, TOWN_SIDES} from './words/placeWords';

export interface City {
  /** Known only for a large city whose name no other state shares. */
  state?: string;
}

function entriesOf(list: string, state?: string): [City, string[]][] {
  return termsOf(list).map(names => [{state}, names.split('/')]);
}

/** All names of one city lead to the same object. */
export const CITIES = createLexicon([
  ...Object.entries(CITIES_BY_STATE).flatMap(([state, list]) =>
    entriesOf(list, state),
  ),
  ...entriesOf(OTHER_TOWNS + SATELLITE_TOWNS + LONG_TOWN_NAMES),
]);

export const TOWN_STARTS = wordSet(TOWN_PREFIXES);
export const TOWN_ENDS = wordSet(`${TOWN_SIDES} ${TOWN_PARTS}`);

/** The listed city that a town is, or is a part of, as "Thane West" and "South Mumbai" are. */
export function findCity(town: string): City | undefined {
  const core = termOf(town)
    .split(' ')
    .filter((key, position) => !(position ? TOWN_ENDS : TOWN_STARTS).has(key));
  return CITIES.find(town) ?? CITIES.find(core.join(' '));
}
