import type {Size} from '@/shared/drawing/drawing';
import {clamp} from '@/shared/lib/numbers';
import type {PtRange} from './fitting';

export const MIN_ADDRESS_PT = 7;
const MIN_FROM_PT = 6;
const MAX_FROM_PT = 14;
const FROM_TO_ADDRESS_SIZE = 0.56;
/** Two dots of a thermal printer. */
export const RULE_MM = 0.25;

/** A label is tall from this much room, in height and in height to width. */
const TALL_MIN_HEIGHT_MM = 55;
const TALL_MIN_ASPECT = 0.85;
/** The largest address type, in points for each mm of width and of height. */
const WIDE_PT_PER_MM = {width: 0.19, height: 0.34};
const TALL_PT_PER_MM = {width: 0.25, height: 0.2};
const MAX_ADDRESS_PT = 34;

/** Holds 41 modules, enough for a street, a town and a PIN. */
const SMALL_LABEL_QR_MM = 17.5;
const MAX_QR_MM = 40;
/** The shares of the room that the QR code may take. */
const WIDE_QR_SHARE = {width: 0.27, height: 0.52, narrowWidth: 0.36};
const TALL_QR_SHARE = {width: 0.38, height: 0.29};

/** Paper is endless, so text wraps rather than getting too small for 203 dpi. */
const RECEIPT = {
  ptPerMm: 0.235,
  minPt: 9.5,
  maxPt: 14,
  minFromPt: 7,
  qrSideMm: 26.5,
  qrShare: 0.47,
};

/** The measures that follow from a label's size. */
export interface LabelFormat {
  /** Wide has the QR code in the top corner. Tall gives it a row with the PIN. */
  design: 'wide' | 'tall';
  address: PtRange;
  qrSideMm: number;
  from: PtRange;
  /** The lines that From may take, tried in this order. */
  fromLineCounts: number[];
}

function fromRange(addressPt: number, floorPt = MIN_FROM_PT): PtRange {
  const idealPt = Math.min(addressPt * FROM_TO_ADDRESS_SIZE, MAX_FROM_PT);
  const maxPt = Math.max(idealPt, floorPt);
  return {minPt: Math.max(maxPt * 0.75, floorPt), maxPt};
}

/** The smaller of the two lengths that these shares of a room come to. */
function limitedBy(room: Size, share: {width: number; height: number}): number {
  return Math.min(room.widthMm * share.width, room.heightMm * share.height);
}

function largestPt(idealPt: number): number {
  return clamp(idealPt, {min: MIN_ADDRESS_PT, max: MAX_ADDRESS_PT});
}

function wideFormat(room: Size): LabelFormat {
  const maxPt = largestPt(limitedBy(room, WIDE_PT_PER_MM));
  return {
    design: 'wide',
    address: {minPt: MIN_ADDRESS_PT, maxPt},
    qrSideMm: Math.min(
      Math.max(limitedBy(room, WIDE_QR_SHARE), SMALL_LABEL_QR_MM),
      room.widthMm * WIDE_QR_SHARE.narrowWidth,
      MAX_QR_MM,
    ),
    from: fromRange(maxPt),
    fromLineCounts: [2, 3],
  };
}

function tallFormat(room: Size): LabelFormat {
  const maxPt = largestPt(limitedBy(room, TALL_PT_PER_MM));
  return {
    design: 'tall',
    address: {minPt: MIN_ADDRESS_PT, maxPt},
    qrSideMm: Math.min(limitedBy(room, TALL_QR_SHARE), MAX_QR_MM),
    from: fromRange(maxPt),
    fromLineCounts: [3, 4, 5],
  };
}

/** The room is what the label's padding leaves. */
export function formatFor(room: Size): LabelFormat {
  const isTall =
    room.heightMm >= TALL_MIN_HEIGHT_MM &&
    room.heightMm >= room.widthMm * TALL_MIN_ASPECT;
  return isTall ? tallFormat(room) : wideFormat(room);
}

export function receiptFormatFor(widthMm: number): LabelFormat {
  const maxPt = Math.min(widthMm * RECEIPT.ptPerMm, RECEIPT.maxPt);
  return {
    design: 'tall',
    address: {minPt: Math.min(RECEIPT.minPt, maxPt), maxPt},
    qrSideMm: Math.min(widthMm * RECEIPT.qrShare, RECEIPT.qrSideMm),
    from: fromRange(maxPt, RECEIPT.minFromPt),
    fromLineCounts: [Infinity],
  };
}
