import {isStickerSized} from '@/entities/sheet/model/stickerSize';
import type {Box, Size} from '@/shared/drawing/drawing';
import {clamp} from '@/shared/lib/numbers';
import type {Label} from './label';
import type {LabelKit} from './labelKit';
import type {DrawnLabel} from './labelWarning';
import {composeLabel} from './layout/composeLabel';
import {formatFor, receiptFormatFor} from './layout/labelFormat';
import type {LabelPart} from './layout/labelPart';

/** The blank rim, which also forgives a printer that is slightly off. */
const PADDING = {shareOfShortSide: 0.06, leastMm: 1, mostMm: 8};
/** Above and below a receipt label. The printer's own margins pad its sides. */
const RECEIPT_PADDING_MM = 2;
/** A long note in large type would otherwise take metres of paper. */
const MAX_RECEIPT_MM = 300;

export interface LabelStock extends Size {
  /** A thermal printer's dot. The QR code's modules are then whole dots. */
  dotMm?: number;
}

/** The part of a label inside its blank rim. */
export function paddedBox({xMm, yMm, widthMm, heightMm}: Box): Box {
  const idealMm = Math.min(widthMm, heightMm) * PADDING.shareOfShortSide;
  const rimMm = clamp(idealMm, {min: PADDING.leastMm, max: PADDING.mostMm});
  return {
    xMm: xMm + rimMm,
    yMm: yMm + rimMm,
    widthMm: Math.max(widthMm - 2 * rimMm, 0),
    heightMm: Math.max(heightMm - 2 * rimMm, 0),
  };
}

/** Ink stays in `area`, which is measured from the label's top left corner. */
export function drawLabel(
  label: Label,
  {widthMm, heightMm, dotMm}: LabelStock,
  kit: LabelKit,
  area = paddedBox({xMm: 0, yMm: 0, widthMm, heightMm}),
): DrawnLabel {
  const hasFooter = !isStickerSized(widthMm, heightMm);
  const space = {area, format: formatFor(area), hasFooter, dotMm};
  const {marks, warnings} = composeLabel(label, space, kit);
  return {drawing: {widthMm, heightMm, marks}, warnings};
}

/** A label as wide as the printer prints, and as long as its text needs. */
export function drawReceiptLabel(
  label: Label,
  {widthMm, dotMm}: {widthMm: number; dotMm: number},
  kit: LabelKit,
): DrawnLabel {
  const format = receiptFormatFor(widthMm);
  function composeIn(heightMm: number): LabelPart {
    const area = {xMm: 0, yMm: RECEIPT_PADDING_MM, widthMm, heightMm};
    return composeLabel(label, {area, format, hasFooter: true, dotMm}, kit);
  }

  const mostMm = MAX_RECEIPT_MM - 2 * RECEIPT_PADDING_MM;
  const natural = composeIn(Infinity);
  const part = natural.heightMm <= mostMm ? natural : composeIn(mostMm);
  const lengthMm = part.heightMm + 2 * RECEIPT_PADDING_MM;
  const heightMm = Math.ceil(lengthMm / dotMm) * dotMm;
  const {marks, warnings} = part;
  return {drawing: {widthMm, heightMm, marks}, warnings};
}
