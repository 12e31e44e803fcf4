import type {Bitmap} from '@/shared/drawing/bitmap/bitmap';
import {joinBytes} from '@/shared/lib/bytes';
import {bitmapOfRows} from './bitmapPixels';

/** The first two bytes of each command. */
const RESET = 0x1b40;
const FEED = 0x1b4a;
const CUT = 0x1d56;
const RASTER = 0x1d76;

const HEADER_BYTES: Partial<Record<number, number>> = {
  [RESET]: 2,
  [FEED]: 3,
  [CUT]: 4,
  [RASTER]: 8,
};

/** The labels that were received in full. A feed ends a label. */
export function decodeEscPos(bytes: Uint8Array): Bitmap[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const labels: Bitmap[] = [];
  let bands: Uint8Array[] = [];
  let bytesPerRow = 0;
  let at = 0;
  while (at + 2 <= bytes.length) {
    const command = view.getUint16(at);
    const headerBytes = HEADER_BYTES[command];
    if (headerBytes === undefined) {
      throw new Error(`Unknown ESC/POS command at byte ${at}`);
    }
    at += headerBytes;
    if (at > bytes.length) {
      break;
    }
    if (command === RASTER) {
      bytesPerRow = view.getUint16(at - 4, true);
      const end = at + bytesPerRow * view.getUint16(at - 2, true);
      bands.push(bytes.subarray(at, end));
      at = end;
    } else if (command === FEED) {
      labels.push(bitmapOfRows(joinBytes(bands), bytesPerRow));
      bands = [];
    }
  }
  return labels;
}
