import {toDots, type Bitmap} from '@/shared/drawing/bitmap/bitmap';
import {joinBytes, splitBytes} from '@/shared/lib/bytes';

/** Carries a label's end past the tear bar, and parts it from the next label. */
export const TEAR_FEED_MM = 12;

/** Some firmware fails on an image of 256 rows or 4 KB. */
const BAND_ROWS = 24;

const ESC = 0x1b;
const GS = 0x1d;
const RASTER_IMAGE = [GS, 0x76, 0x30, 0x00];
const FEED_DOTS = [ESC, 0x4a];
const FEED_TO_CUTTER_AND_CUT = [GS, 0x56, 0x42, 0x00];

/** Clears the margins and modes that another app may have left set. */
export const ESC_POS_RESET = Uint8Array.of(ESC, 0x40);

function lowByteFirst(value: number): number[] {
  return [value & 0xff, value >> 8];
}

/** One whole command a packet. A line feed between bands would print a white stripe. */
export function encodeEscPos(
  {bits, bytesPerRow}: Bitmap,
  {cut}: {cut: boolean},
): Uint8Array[] {
  const bands = splitBytes(bits, bytesPerRow * BAND_ROWS).map(band =>
    joinBytes([
      RASTER_IMAGE,
      lowByteFirst(bytesPerRow),
      lowByteFirst(band.length / bytesPerRow),
      band,
    ]),
  );
  const ending = joinBytes([
    [...FEED_DOTS, toDots(TEAR_FEED_MM)],
    cut ? FEED_TO_CUTTER_AND_CUT : [],
  ]);
  return [...bands, ending];
}
