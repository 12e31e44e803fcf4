/** Thermal heads are sold as 203 dpi. */
export const DOTS_PER_MM = 8;

const DOTS_PER_BYTE = 8;
const ALL_BLACK = 0xff;

/** Rows run from the top. A byte's high bit is its leftmost dot, and 1 is black. */
export interface Bitmap {
  widthDots: number;
  heightDots: number;
  bytesPerRow: number;
  bits: Uint8Array;
}

/** Black dots in one row, from `from` up to but not including `to`. */
export interface Span {
  row: number;
  from: number;
  to: number;
}

export function toDots(mm: number): number {
  return Math.round(mm * DOTS_PER_MM);
}

export function blankBitmap(widthDots: number, heightDots: number): Bitmap {
  const bytesPerRow = Math.ceil(widthDots / DOTS_PER_BYTE);
  const bits = new Uint8Array(bytesPerRow * heightDots);
  return {widthDots, heightDots, bytesPerRow, bits};
}

function blacken(bitmap: Bitmap, row: number, from: number, to: number): void {
  const {bits, bytesPerRow} = bitmap;
  const last = row * bytesPerRow + Math.floor((to - 1) / DOTS_PER_BYTE);
  let index = row * bytesPerRow + Math.floor(from / DOTS_PER_BYTE);
  let mask = ALL_BLACK >> (from % DOTS_PER_BYTE);
  for (; index < last; index++) {
    bits[index] = (bits[index] ?? 0) | mask;
    mask = ALL_BLACK;
  }
  const pastEnd = ALL_BLACK >> (((to - 1) % DOTS_PER_BYTE) + 1);
  bits[last] = (bits[last] ?? 0) | (mask & ~pastEnd);
}

/** Draws spans with their origin at a dot. What falls outside is dropped. */
export function stamp(
  bitmap: Bitmap,
  spans: readonly Span[],
  xDots: number,
  yDots: number,
): void {
  for (const span of spans) {
    const row = span.row + yDots;
    const from = Math.max(span.from + xDots, 0);
    const to = Math.min(span.to + xDots, bitmap.widthDots);
    if (row >= 0 && row < bitmap.heightDots && from < to) {
      blacken(bitmap, row, from, to);
    }
  }
}
