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
}

export function statesOf({state, otherStates = []}: PinRef): string[] {
  return [state, ...otherStates];
}
