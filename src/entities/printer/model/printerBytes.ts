import type {Label} from '@/entities/label/model/label';
import type {LabelKit} from '@/entities/label/model/labelKit';
import {drawBitmap} from '@/shared/drawing/bitmap/drawBitmap';
import {joinBytes} from '@/shared/lib/bytes';
import {encodeEscPos, ESC_POS_RESET} from './escPos';
import type {PrinterSetup} from './printer';
import {drawPrinterLabel} from './printerLabel';
import {encodeTspl} from './tspl';

/** What a printer gets once, before the first label. */
export function openingPackets({kind}: PrinterSetup): Uint8Array[] {
  return kind === 'labelRoll' ? [] : [ESC_POS_RESET];
}

/** A label goes as a picture only, so no text in it can be taken for a command. */
export function labelPackets(
  setup: PrinterSetup,
  label: Label,
  kit: LabelKit,
): Uint8Array[] {
  const bitmap = drawBitmap(drawPrinterLabel(setup, label, kit).drawing);
  return setup.kind === 'labelRoll'
    ? encodeTspl(bitmap, setup.roll)
    : encodeEscPos(bitmap, setup);
}

/** A whole job in one piece, for a file. A printer is sent a label at a time. */
export function printerBytes(
  setup: PrinterSetup,
  labels: readonly Label[],
  kit: LabelKit,
): Uint8Array {
  return joinBytes([
    ...openingPackets(setup),
    ...labels.flatMap(label => labelPackets(setup, label, kit)),
  ]);
}
