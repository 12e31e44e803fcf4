import type {
  Address,
  AddressText,
  GeoPoint,
} from '@/entities/address/model/address';
import type {Picture} from '@/shared/drawing/picture';

export const MAX_COD_RUPEES = 9_999_999;

/** A null amount is one that an order file did not give. The seller is asked for it. */
export type Payment = {kind: 'prepaid'} | {kind: 'cod'; rupees: number | null};

export interface AddressLabel {
  kind: 'address';
  /** A copy, so that later changes to the address book leave the label alone. */
  snapshot: Address;
  /** The address book entry that the snapshot was copied from. */
  addressId?: string;
  payment?: Payment;
  orderRef?: string;
  /** Printed as a small line under the address. */
  note?: string;
  /** The customer's own words, shown in Review and never printed. */
  message?: string;
}

/** "A name or a note", printed large. */
export interface ItemLabel {
  kind: 'item';
  text: string;
}

export type Label = AddressLabel | ItemLabel;

export const QR_MODES = ['receiver', 'shop', 'off'] as const;
export type QrMode = (typeof QR_MODES)[number];

export const ITEM_TEXT_POSITIONS = ['top', 'centre', 'bottom'] as const;
export type ItemTextPosition = (typeof ITEM_TEXT_POSITIONS)[number];

export const MIN_ITEM_TEXT_PT = 8;
export const MAX_ITEM_TEXT_PT = 72;

/** The seller's choices that apply to every label of a print. */
export interface LabelOptions {
  from: AddressText | null;
  logo: Picture | null;
  qrMode: QrMode;
  shopLocation: GeoPoint | null;
  itemTextPt: number;
  itemTextPos: ItemTextPosition;
}

export const DEFAULT_LABEL_OPTIONS: LabelOptions = {
  from: null,
  logo: null,
  qrMode: 'receiver',
  shopLocation: null,
  itemTextPt: 36,
  itemTextPos: 'centre',
};
