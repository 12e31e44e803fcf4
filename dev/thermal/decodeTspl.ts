import type {Bitmap} from '@/shared/drawing/bitmap/bitmap';
import {bitmapOfRows} from './bitmapPixels';

const LONGEST_COMMAND_BYTES = 40;
const BITMAP_HEADER = /^BITMAP 0,0,(\d+),(\d+),0,/;
const LINE = /^(.*)\r\n/;
const SETTING = /^((SIZE|GAP) [\d.]+ mm,[\d.]+ mm|DIRECTION [01]|CLS)?$/;

/** The labels that were received in full. PRINT ends a label. */
export function decodeTspl(bytes: Uint8Array): Bitmap[] {
  const labels: Bitmap[] = [];
  let image: Bitmap | null = null;
  let at = 0;
  while (at < bytes.length) {
    const ahead = bytes.subarray(at, at + LONGEST_COMMAND_BYTES);
    const text = String.fromCharCode(...ahead);
    const [header, width, height] = BITMAP_HEADER.exec(text) ?? [];
    if (header) {
      const start = at + header.length;
      at = start + Number(width) * Number(height);
      const bits = bytes.subarray(start, at).map(byte => ~byte);
      image = bitmapOfRows(bits, Number(width));
      continue;
    }
    // A line with no end is one that a lost link cut short.
    const [line = text, command = ''] = LINE.exec(text) ?? [];
    if (command === 'PRINT 1,1' && image) {
      labels.push(image);
    } else if (!SETTING.test(command)) {
      throw new Error(`Unknown TSPL command at byte ${at}`);
    }
    at += line.length;
  }
  return labels;
}
