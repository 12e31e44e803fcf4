export const RGB_BYTES = 3;
const RGBA_BYTES = 4;
const FULL = 255;

/** An opaque image, row by row from the top left. */
export interface Pixels {
  widthPx: number;
  heightPx: number;
  rgb: Uint8Array;
}

/** The colours that an image with transparency has on white paper. */
export function onWhite(rgba: Uint8Array): Uint8Array {
  const rgb = new Uint8Array((rgba.length / RGBA_BYTES) * RGB_BYTES);
  let target = 0;
  for (let source = 0; source < rgba.length; source += RGBA_BYTES) {
    const opacity = (rgba[source + RGB_BYTES] ?? FULL) / FULL;
    for (let channel = 0; channel < RGB_BYTES; channel++) {
      rgb[target++] = FULL - (FULL - (rgba[source + channel] ?? 0)) * opacity;
    }
  }
  return rgb;
}

/** Shortens every row by averaging, and writes the rows out as columns. */
function narrowAndTranspose(pixels: Pixels, newWidthPx: number): Pixels {
  const {widthPx, heightPx} = pixels;
  const rgb = new Uint8Array(newWidthPx * heightPx * RGB_BYTES);

  function average(firstByte: number, count: number): number {
    let sum = 0;
    for (let step = 0; step < count; step++) {
      sum += pixels.rgb[firstByte + step * RGB_BYTES] ?? 0;
    }
    return sum / count;
  }

  let target = 0;
  for (let x = 0; x < newWidthPx; x++) {
    const startPx = Math.floor((x * widthPx) / newWidthPx);
    const count = Math.floor(((x + 1) * widthPx) / newWidthPx) - startPx;
    for (let y = 0; y < heightPx; y++) {
      const source = (y * widthPx + startPx) * RGB_BYTES;
      rgb[target++] = average(source, count);
      rgb[target++] = average(source + 1, count);
      rgb[target++] = average(source + 2, count);
    }
  }
  return {widthPx: heightPx, heightPx: newWidthPx, rgb};
}

export function shrinkPixels(pixels: Pixels, maxSidePx: number): Pixels {
  const scale = maxSidePx / Math.max(pixels.widthPx, pixels.heightPx);
  if (scale >= 1) {
    return pixels;
  }
  const scaled = (px: number): number => Math.max(1, Math.round(px * scale));
  const narrowed = narrowAndTranspose(pixels, scaled(pixels.widthPx));
  return narrowAndTranspose(narrowed, scaled(pixels.heightPx));
}

function transpose(pixels: Pixels): Pixels {
  return narrowAndTranspose(pixels, pixels.widthPx);
}

function flipRows(pixels: Pixels): Pixels {
  const rowBytes = pixels.widthPx * RGB_BYTES;
  const rgb = new Uint8Array(pixels.rgb.length);
  for (let start = 0; start < rgb.length; start += rowBytes) {
    const row = pixels.rgb.subarray(start, start + rowBytes);
    rgb.set(row, rgb.length - start - rowBytes);
  }
  return {...pixels, rgb};
}

/** The steps that undo each EXIF orientation. Number 1 is upright already. */
const STEPS_TO_UPRIGHT: Record<number, ((pixels: Pixels) => Pixels)[]> = {
  2: [transpose, flipRows, transpose],
  3: [transpose, flipRows, transpose, flipRows],
  4: [flipRows],
  5: [transpose],
  6: [flipRows, transpose],
  7: [flipRows, transpose, flipRows],
  8: [transpose, flipRows],
};

export function turnUpright(pixels: Pixels, exifOrientation = 1): Pixels {
  const steps = STEPS_TO_UPRIGHT[exifOrientation] ?? [];
  return steps.reduce((turned, step) => step(turned), pixels);
}
