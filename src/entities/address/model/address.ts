export const DOUBT_FIELDS = ['name', 'pin', 'phone'] as const;
export type DoubtField = (typeof DOUBT_FIELDS)[number];

export const DOUBT_REASONS = [
  'missing',
  'several',
  'malformed',
  'not-in-directory',
  'other-state',
  'other-town',
  'not-mobile',
  'unsure',
] as const;
export type DoubtReason = (typeof DOUBT_REASONS)[number];

/** A field that the seller should check. Confirming the field removes it. */
export interface Doubt {
  field: DoubtField;
  reason: DoubtReason;
  /** What the customer wrote that could be this field, never repaired. */
  candidates: string[];
}

export interface GeoPoint {
  lat: number;
  lng: number;
}

export const ADDRESS_FIELDS = [
  'name',
  'line1',
  'line2',
  'city',
  'state',
  'pin',
  'phone',
] as const;

/** The written parts of an address. A part that is not known is empty. */
export type AddressText = Record<(typeof ADDRESS_FIELDS)[number], string>;

export interface Address extends AddressText, Partial<GeoPoint> {
  doubts: Doubt[];
}

export const BLANK_ADDRESS_TEXT: AddressText = {
  name: '',
  line1: '',
  line2: '',
  city: '',
  state: '',
  pin: '',
  phone: '',
};

export function locationOf({lat, lng}: Partial<GeoPoint>): GeoPoint | null {
  return lat === undefined || lng === undefined ? null : {lat, lng};
}
