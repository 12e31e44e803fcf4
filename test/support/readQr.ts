import jsQR from 'jsqr';
import type {Box} from '@/shared/drawing/drawing';
import {cropPage, type Raster, type RenderedPage} from './readPdf';

/** What a scanner reads from a picture that holds one QR code. */
export function readQr({width, height, data}: Raster): string | null {
  return (
    jsQR(new Uint8ClampedArray(data), width, height, {
      inversionAttempts: 'dontInvert',
    })?.data ?? null
  );
}

export function readQrIn(page: RenderedPage, box: Box): string | null {
  return readQr(cropPage(page, box));
}
