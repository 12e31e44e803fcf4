import {readFileSync} from 'node:fs';
import {PDFiumLibrary} from '@hyzyla/pdfium';
import {MM_PER_PT, type Box, type Size} from '@/shared/drawing/drawing';

const RGBA_BYTES = 4;
const INK_BELOW = 128;

export interface Raster {
  width: number;
  height: number;
  /** RGBA, row by row. */
  data: Uint8Array | Uint8ClampedArray;
}

export type RenderedPage = Raster & Size;

let pdfium: Promise<PDFiumLibrary> | undefined;

/** Every page as PDFium, the engine of Android's print dialog, shows it. */
export async function renderPdf(
  bytes: Uint8Array,
  pxPerMm = 8,
): Promise<RenderedPage[]> {
  pdfium ??= PDFiumLibrary.init({
    wasmBinary: new Uint8Array(
      readFileSync(require.resolve('@hyzyla/pdfium/pdfium.wasm')),
    ).buffer,
  });
  const pdf = await (await pdfium).loadDocument(bytes);
  const pages: RenderedPage[] = [];
  for (const page of pdf.pages()) {
    const {originalWidth, originalHeight} = page.getOriginalSize();
    const widthMm = originalWidth * MM_PER_PT;
    const heightMm = originalHeight * MM_PER_PT;
    const {width, height, data} = await page.render({
      render: 'bitmap',
      width: Math.round(widthMm * pxPerMm),
      height: Math.round(heightMm * pxPerMm),
    });
    pages.push({width, height, data, widthMm, heightMm});
  }
  pdf.destroy();
  return pages;
}

/** The part of a page inside a box, which comes back moved to whole pixels. */
export function cropPage(page: RenderedPage, box: Box): RenderedPage & Box {
  const pxPerMm = page.width / page.widthMm;
  const px = (mm: number, most: number): number =>
    Math.min(Math.max(Math.round(mm * pxPerMm), 0), most);
  const left = px(box.xMm, page.width);
  const top = px(box.yMm, page.height);
  const width = px(box.xMm + box.widthMm, page.width) - left;
  const height = px(box.yMm + box.heightMm, page.height) - top;
  const rowBytes = width * RGBA_BYTES;
  const data = new Uint8Array(rowBytes * height);
  for (let y = 0; y < height; y++) {
    const start = ((top + y) * page.width + left) * RGBA_BYTES;
    data.set(page.data.subarray(start, start + rowBytes), y * rowBytes);
  }
  return {
    width,
    height,
    data,
    xMm: left / pxPerMm,
    yMm: top / pxPerMm,
    widthMm: width / pxPerMm,
    heightMm: height / pxPerMm,
  };
}

/** The box, in mm on the page, around the dark pixels. Grey guides do not count. */
export function findInk(page: RenderedPage, within?: Box): Box | null {
  const part = cropPage(page, within ?? {...page, xMm: 0, yMm: 0});
  const {width, height, data} = part;
  const inkedColumns = new Uint8Array(width);
  const inkedRows = new Uint8Array(height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if ((data[(y * width + x) * RGBA_BYTES] ?? INK_BELOW) < INK_BELOW) {
        inkedColumns[x] = inkedRows[y] = 1;
      }
    }
  }
  const left = inkedColumns.indexOf(1);
  const top = inkedRows.indexOf(1);
  if (left < 0) {
    return null;
  }
  const mmPerPx = page.widthMm / page.width;
  return {
    xMm: part.xMm + left * mmPerPx,
    yMm: part.yMm + top * mmPerPx,
    widthMm: (inkedColumns.lastIndexOf(1) + 1 - left) * mmPerPx,
    heightMm: (inkedRows.lastIndexOf(1) + 1 - top) * mmPerPx,
  };
}
