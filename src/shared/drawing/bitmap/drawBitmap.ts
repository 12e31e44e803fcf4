import type {Drawing, Mark, QrMark, RectMark, TextMark} from '../drawing';
import {encodeQr} from '../qrCode';
import {
  blankBitmap,
  DOTS_PER_MM,
  stamp,
  toDots,
  type Bitmap,
  type Span,
} from './bitmap';
import {cacheSpans} from './cacheSpans';
import {ditherPicture} from './ditherPicture';
import {fillGlyph} from './fillGlyph';

const glyphSpans = cacheSpans(fillGlyph);
const pictureSpans = cacheSpans(ditherPicture);

/** A span repeated downwards. */
function block({row, from, to}: Span, heightDots: number): Span[] {
  const spans: Span[] = [];
  for (let down = 0; down < heightDots; down++) {
    spans.push({row: row + down, from, to});
  }
  return spans;
}

/** A hairline still gets one dot. */
function rectSpans({widthMm, heightMm}: RectMark): Span[] {
  const top = {row: 0, from: 0, to: Math.max(toDots(widthMm), 1)};
  return block(top, Math.max(toDots(heightMm), 1));
}

/** Modules of uneven width do not scan, so each gets the same whole number of dots. */
function qrSpans({text, widthMm}: QrMark): Span[] {
  const {modules, bars} = encodeQr(text);
  const dots = Math.floor(toDots(widthMm) / modules);
  return bars.flatMap(({row, column, length}) =>
    block(
      {row: row * dots, from: column * dots, to: (column + length) * dots},
      dots,
    ),
  );
}

function boxSpans(mark: Exclude<Mark, TextMark>): Span[] {
  switch (mark.kind) {
    case 'rect':
      return rectSpans(mark);
    case 'qr':
      return qrSpans(mark);
    case 'picture':
      return pictureSpans(
        mark.picture,
        toDots(mark.widthMm),
        toDots(mark.heightMm),
      );
  }
}

function stampText(bitmap: Bitmap, mark: TextMark): void {
  const {xMm, yMm, emWidthMm, emHeightMm} = mark;
  for (const {glyph, xEm, yEm} of mark.run.glyphs) {
    stamp(
      bitmap,
      glyphSpans(glyph, emWidthMm * DOTS_PER_MM, emHeightMm * DOTS_PER_MM),
      toDots(xMm + xEm * emWidthMm),
      toDots(yMm + yEm * emHeightMm),
    );
  }
}

/** A drawing as the dots of a thermal printer, which has no grey: all ink is black. */
export function drawBitmap({widthMm, heightMm, marks}: Drawing): Bitmap {
  const bitmap = blankBitmap(toDots(widthMm), toDots(heightMm));
  for (const mark of marks) {
    if (mark.kind === 'text') {
      stampText(bitmap, mark);
    } else {
      stamp(bitmap, boxSpans(mark), toDots(mark.xMm), toDots(mark.yMm));
    }
  }
  return bitmap;
}
