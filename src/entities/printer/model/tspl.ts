import type {Bitmap} from '@/shared/drawing/bitmap/bitmap';
import {joinBytes, splitBytes} from '@/shared/lib/bytes';
import type {LabelRoll} from './printer';

/** About an ESC/POS band, so that one pace and one time limit suit both languages. */
const PACKET_BYTES = 2048;

/** Sizes are inches unless "mm" is written. */
function millimetres(mm: number): string {
  return `${Number(mm.toFixed(1))} mm`;
}

export function encodeTspl(bitmap: Bitmap, roll: LabelRoll): Uint8Array[] {
  const opening = [
    `SIZE ${millimetres(roll.widthMm)},${millimetres(roll.heightMm)}`,
    `GAP ${millimetres(roll.gapMm)},0 mm`,
    // The printer keeps another app's direction, which would reverse the offsets.
    'DIRECTION 1',
    'CLS',
    `BITMAP 0,0,${bitmap.bytesPerRow},${bitmap.heightDots},0,`,
  ];
  const encoder = new TextEncoder();
  const label = joinBytes([
    encoder.encode(opening.join('\r\n')),
    // TSPL prints a 0 bit as black, the opposite of ESC/POS.
    bitmap.bits.map(byte => ~byte),
    encoder.encode('\r\nPRINT 1,1\r\n'),
  ]);
  return splitBytes(label, PACKET_BYTES);
}
