import {
  drawLabel,
  drawReceiptLabel,
  paddedBox,
} from '@/entities/label/model/drawLabel';
import type {Label} from '@/entities/label/model/label';
import type {LabelKit} from '@/entities/label/model/labelKit';
import type {DrawnLabel} from '@/entities/label/model/labelWarning';
import {isStickerSized} from '@/entities/sheet/model/stickerSize';
import {DOTS_PER_MM} from '@/shared/drawing/bitmap/bitmap';
import {RECEIPT_WIDTHS, type LabelRoll, type PrinterSetup} from './printer';

const DOT_MM = 1 / DOTS_PER_MM;

/**
 * A printer that prints 2 mm too far left cannot reach the label's last 2 mm.
 * So an offset lays the label out in the part that it can reach, and no ink is cut.
 */
function drawRollLabel(
  {widthMm, heightMm, offsetXmm, offsetYmm}: LabelRoll,
  label: Label,
  kit: LabelKit,
): DrawnLabel {
  const reach = {
    xMm: Math.max(offsetXmm, 0),
    yMm: Math.max(offsetYmm, 0),
    widthMm: widthMm - Math.abs(offsetXmm),
    heightMm: heightMm - Math.abs(offsetYmm),
  };
  return drawLabel(
    label,
    {widthMm, heightMm, dotMm: DOT_MM},
    kit,
    paddedBox(reach),
  );
}

export function drawPrinterLabel(
  {kind, roll}: PrinterSetup,
  label: Label,
  kit: LabelKit,
): DrawnLabel {
  if (kind === 'labelRoll') {
    return drawRollLabel(roll, label, kit);
  }
  const widthMm = RECEIPT_WIDTHS[kind].printedMm;
  return drawReceiptLabel(label, {widthMm, dotMm: DOT_MM}, kit);
}

/** Sticker-sized labels hold items only. */
export function takesAddresses({kind, roll}: PrinterSetup): boolean {
  return kind !== 'labelRoll' || !isStickerSized(roll.widthMm, roll.heightMm);
}
