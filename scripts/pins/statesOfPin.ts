import {commonestFirst} from './commonestFirst';
import type {PostOffice} from './sources';

const RENAMED_STATES: Record<string, string> = {
  Chattisgarh: 'Chhattisgarh',
  Pondicherry: 'Puducherry',
};

/** The source is older than Ladakh's separation from Jammu and Kashmir. */
const LADAKH_PREFIX = '194';

/** PINs that deliver on both sides of a border. The source lists one side for some. */
const BORDERS = [
  {states: ['Uttar Pradesh', 'Uttarakhand'], pins: '247662'},
  {
    states: ['Gujarat', 'Dadra and Nagar Haveli and Daman and Diu'],
    pins: '396193 396230 396235 396240',
  },
  {states: ['Andhra Pradesh', 'Puducherry'], pins: '533464'},
  {
    states: ['Tamil Nadu', 'Puducherry'],
    pins: `605007 605014 605102 605104 605105 605106 605107 605110 605111
      605501 605502 607402 609603 609604`,
  },
];

function currentName(state: string): string {
  return RENAMED_STATES[state] ?? state.replace('&', 'and');
}

/** Every state of a PIN, the one with most of its offices first. */
export function statesOfPin(pin: string, offices: PostOffice[]): string[] {
  if (pin.startsWith(LADAKH_PREFIX)) {
    return ['Ladakh'];
  }
  const listed = offices.map(office => currentName(office.state));
  const border = BORDERS.find(({pins}) => pins.includes(pin));
  return commonestFirst([...listed, ...(border?.states ?? [])]);
}
