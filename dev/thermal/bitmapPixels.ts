import type {Bitmap} from '@/shared/drawing/bitmap/bitmap';

interface RgbaImage {
  width: number;
  height: number;
  data: Uint8ClampedArray<ArrayBuffer>;
}

export function bitmapOfRows(bits: Uint8Array, bytesPerRow: number): Bitmap {
  const heightDots = Math.floor(bits.length / bytesPerRow);
  return {widthDots: bytesPerRow * 8, heightDots, bytesPerRow, bits};
}

function isBlack(bitmap: Bitmap, x: number, y: number): boolean {
  const byte = bitmap.bits[y * bitmap.bytesPerRow + Math.floor(x / 8)] ?? 0;
  return (byte & (0x80 >> (x % 8))) !== 0;
}

export function bitmapPixels(bitmap: Bitmap): RgbaImage {
  const {widthDots: width, heightDots: height} = bitmap;
  const data = new Uint8ClampedArray(width * height * 4).fill(0xff);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if (isBlack(bitmap, x, y)) {
        const red = (y * width + x) * 4;
        data.fill(0, red, red + 3);
      }
    }
  }
  return {width, height, data};
}
