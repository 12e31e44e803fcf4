import {statesOf, type PinDirectory, type PinRef} from './pinDirectory';

/**
 * The format of assets/pins.json. Rows stay packed in text until one is asked
 * for, so the app parses none of them when it starts.
 */
export interface PackedPins {
  states: string[];
  districts: string[];
  /**
   * Keyed by a PIN's first three digits. Each row is
   * ";last three digits|place|district|states|lat|lng", where the district and
   * the states are positions in the lists above.
   */
  groups: Record<string, string>;
  /** Keyed the same way: the neighbourhoods of large cities, as "|one|another|". */
  localities: Record<string, string>;
}

interface Locality {
  pin: string;
  name: string;
}

const GROUP_DIGITS = 3;

function groupOf(pin: string): string {
  return pin.slice(0, GROUP_DIGITS);
}

function rowStartOf(pin: string): string {
  return `;${pin.slice(GROUP_DIGITS)}|`;
}

/** Spaces and full stops are left out, since "R.T. Nagar" is also "RT Nagar". */
function localityEntryOf(name: string): string {
  return `|${name.toLowerCase().replace(/[ .]/g, '')}|`;
}

function packLocalities(localities: Locality[]): Record<string, string> {
  const groups: Record<string, string> = {};
  for (const {pin, name} of localities) {
    const group = groups[groupOf(pin)] ?? '|';
    const entry = localityEntryOf(name);
    groups[groupOf(pin)] = group.includes(entry)
      ? group
      : group + entry.slice(1);
  }
  return groups;
}

export function packPins(
  records: PinRef[],
  localities: Locality[],
): PackedPins {
  const states = [...new Set(records.flatMap(statesOf))].sort();
  const districts = [...new Set(records.map(each => each.district))].sort();
  const groups: Record<string, string> = {};
  for (const record of records) {
    const cells = [
      record.place,
      districts.indexOf(record.district),
      statesOf(record)
        .map(state => states.indexOf(state))
        .join(','),
      record.lat,
      record.lng,
    ];
    const group = groupOf(record.pin);
    groups[group] =
      (groups[group] ?? '') + rowStartOf(record.pin) + cells.join('|');
  }
  return {states, districts, groups, localities: packLocalities(localities)};
}

function unpackRow(pin: string, row: string, packed: PackedPins): PinRef {
  const [place = '', district, states = '', lat, lng] = row.split('|');
  const [state = '', ...otherStates] = states
    .split(',')
    .map(position => packed.states[Number(position)] ?? '');
  return {
    pin,
    place,
    district: packed.districts[Number(district)] ?? '',
    state,
    ...(otherStates.length > 0 && {otherStates}),
    lat: Number(lat),
    lng: Number(lng),
  };
}

export function openPackedPins(packed: PackedPins): PinDirectory {
  return {
    find(pin) {
      const fromRow = packed.groups[groupOf(pin)]?.split(rowStartOf(pin))[1];
      const row = fromRow?.split(';', 1)[0];
      return row === undefined ? undefined : unpackRow(pin, row, packed);
    },
    hasLocality: (name, pin) =>
      packed.localities[groupOf(pin)]?.includes(localityEntryOf(name)) ?? false,
  };
}
