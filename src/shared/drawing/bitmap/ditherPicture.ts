import {picturePixels} from '../image/picturePixels';
import {RGB_BYTES, type Pixels} from '../image/pixels';
import type {Picture} from '../picture';
import type {Span} from './bitmap';

const FULL_INK = 255;
/** A JPEG's white is never quite white, and would print as stray dots. */
const FAINTEST_INK = 12;

/** How bright each colour looks (Rec. 601). */
const RED_SHARE = 0.299;
const GREEN_SHARE = 0.587;
const BLUE_SHARE = 0.114;

/** Floyd and Steinberg's shares of a dot's error, for the dots still to come. */
const NEIGHBOURS = [
  {across: 1, down: 0, share: 7 / 16},
  {across: -1, down: 1, share: 3 / 16},
  {across: 0, down: 1, share: 5 / 16},
  {across: 1, down: 1, share: 1 / 16},
];

interface Range {
  from: number;
  to: number;
}

/** The pixels that each dot covers along one side: always at least one. */
function pixelRanges(pixels: number, dots: number): Range[] {
  return Array.from({length: dots}, (_, dot) => {
    const from = Math.floor((dot * pixels) / dots);
    const to = Math.floor(((dot + 1) * pixels) / dots);
    return {from, to: Math.max(to, from + 1)};
  });
}

function meanInk({widthPx, rgb}: Pixels, columns: Range, rows: Range): number {
  let brightness = 0;
  for (let y = rows.from; y < rows.to; y++) {
    const start = (y * widthPx + columns.from) * RGB_BYTES;
    const end = (y * widthPx + columns.to) * RGB_BYTES;
    for (let at = start; at < end; at += RGB_BYTES) {
      brightness +=
        RED_SHARE * (rgb[at] ?? 0) +
        GREEN_SHARE * (rgb[at + 1] ?? 0) +
        BLUE_SHARE * (rgb[at + 2] ?? 0);
    }
  }
  const count = (columns.to - columns.from) * (rows.to - rows.from);
  const ink = FULL_INK - brightness / count;
  return ink < FAINTEST_INK ? 0 : ink;
}

function passOnError(
  inks: number[][],
  column: number,
  row: number,
  error: number,
): void {
  for (const {across, down, share} of NEIGHBOURS) {
    const line = inks[row + down];
    const ink = line?.[column + across];
    if (line && ink !== undefined) {
      line[column + across] = ink + error * share;
    }
  }
}

/** A picture in black dots, its greys and colours shown by how close they lie. */
export function ditherPicture(
  picture: Picture,
  widthDots: number,
  heightDots: number,
): Span[] {
  const pixels = picturePixels(picture);
  const columnRanges = pixelRanges(pixels.widthPx, widthDots);
  const inks = pixelRanges(pixels.heightPx, heightDots).map(rows =>
    columnRanges.map(columns => meanInk(pixels, columns, rows)),
  );
  const spans: Span[] = [];
  inks.forEach((line, row) => {
    line.forEach((ink, column) => {
      const isBlack = ink >= FULL_INK / 2;
      if (isBlack) {
        spans.push({row, from: column, to: column + 1});
      }
      passOnError(inks, column, row, isBlack ? ink - FULL_INK : ink);
    });
  });
  return spans;
}
