export interface PinRef {
  pin: string;
  place: string;
  district: string;
  state: string;
  /** Further states that a PIN on a border also serves. */
  otherStates?: string[];
  /** Often kilometres off, so never used for a map code. */
  lat: number;
  lng: number;
}

export interface PinDirectory {
  find(pin: string): PinRef | undefined;
  /** Whether a large city has a neighbourhood of this name near a PIN. */
  hasLocality?(name: string, pin: string): boolean;
}

export function statesOf({state, otherStates = []}: PinRef): string[] {
  return [state, ...otherStates];
}

/** A PIN from another state than the written one says nothing about the town. */
export function ifInState(
  record: PinRef | undefined,
  state: string,
): PinRef | undefined {
  return record && state && !statesOf(record).includes(state)
    ? undefined
    : record;
}

/** Whether a name is that of a place around a PIN. */
export type PlaceTest = (name: string) => boolean;

export function placeTestFor(pins: PinDirectory, record?: PinRef): PlaceTest {
  return name =>
    record !== undefined && pins.hasLocality?.(name, record.pin) === true;
}
