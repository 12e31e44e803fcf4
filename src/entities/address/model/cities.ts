import {createLexicon, termsOf} from './lexicon';
import {CITIES_BY_STATE, OTHER_TOWNS} from './words/cityNames';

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
  ...entriesOf(OTHER_TOWNS),
]);
