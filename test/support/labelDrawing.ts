import {drawLabel, drawReceiptLabel} from '@/entities/label/model/drawLabel';
import {
  DEFAULT_LABEL_OPTIONS,
  type Label,
  type LabelOptions,
} from '@/entities/label/model/label';
import {loadLabelKit, type LabelKit} from '@/entities/label/model/labelKit';
import type {SheetJob} from '@/entities/label/model/sheetJob';
import {builtInSheet} from '@/entities/sheet/model/builtInSheets';
import {NO_CORRECTION} from '@/entities/sheet/model/sheet';
import {
  MM_PER_PT,
  type Box,
  type Mark,
  type QrMark,
  type Size,
  type TextMark,
} from '@/shared/drawing/drawing';
import type {Glyph, GlyphRun} from '@/shared/drawing/glyph';
import type {Typesetter} from '@/shared/drawing/text/typesetter';
import {SAMPLE_SHOP} from '../../dev/samples/sampleAddresses';
import {fileFontSource} from '../../dev/standIns/fileFontSource';
import {tenPins} from './tenPins';

const ROUNDING_MM = 0.001;

type Marked = {marks: Mark[]};

export function kitFor(
  labels: Label[],
  options: Partial<LabelOptions> = {},
): Promise<LabelKit> {
  return loadLabelKit({
    labels,
    options: {...DEFAULT_LABEL_OPTIONS, from: SAMPLE_SHOP, ...options},
    fontSource: fileFontSource,
    pinDirectory: tenPins,
  });
}

export function sheetJob(
  sheetId: string,
  labels: Label[],
  changes: Partial<SheetJob> = {},
): SheetJob {
  const sheet = builtInSheet(sheetId);
  return {
    sheet,
    labels,
    start: 1,
    correction: NO_CORRECTION,
    cutLines: false,
    ...changes,
  };
}

export function textMarks({marks}: Marked): TextMark[] {
  return marks.filter(mark => mark.kind === 'text');
}

export function qrMark({marks}: Marked): QrMark | undefined {
  return marks.find(mark => mark.kind === 'qr');
}

function glyphsOf(run: GlyphRun): Glyph[] {
  return run.glyphs.map(({glyph}) => glyph);
}

/** The marks that spell a text, in either weight. Empty if it is not drawn. */
export function findText(
  drawing: Marked,
  text: string,
  typesetter: Typesetter,
): TextMark[] {
  const drawn = textMarks(drawing).flatMap(mark =>
    glyphsOf(mark.run).map(glyph => ({glyph, mark})),
  );
  for (const shape of [typesetter.regular, typesetter.bold]) {
    const wanted = glyphsOf(shape(text));
    const start = drawn.findIndex((_, first) =>
      wanted.every((glyph, step) => drawn[first + step]?.glyph === glyph),
    );
    if (start >= 0) {
      const found = drawn.slice(start, start + wanted.length);
      return [...new Set(found.map(({mark}) => mark))];
    }
  }
  return [];
}

/** A size with endless height is receipt paper. */
export async function drawAt(
  label: Label,
  size: Size,
  options?: Partial<LabelOptions>,
) {
  const kit = await kitFor([label], options);
  const {drawing, warnings} =
    size.heightMm === Infinity
      ? drawReceiptLabel(label, {...size, dotMm: 0.125}, kit)
      : drawLabel(label, size, kit);
  const find = (text: string) => findText(drawing, text, kit.typesetter);
  return {drawing, warnings, find};
}

export function sizePtOf([mark]: TextMark[]): number {
  return Number(((mark?.emHeightMm ?? NaN) / MM_PER_PT).toFixed(3));
}

export function lineCountOf(marks: TextMark[]): number {
  return new Set(marks.map(({yMm}) => yMm)).size;
}

export function isInside(inner: Box | null, outer: Box): boolean {
  return (
    inner === null ||
    Math.max(
      outer.xMm - inner.xMm,
      outer.yMm - inner.yMm,
      inner.xMm + inner.widthMm - outer.xMm - outer.widthMm,
      inner.yMm + inner.heightMm - outer.yMm - outer.heightMm,
    ) < ROUNDING_MM
  );
}

/** Negative where the boxes overlap. */
export function gapMm(a: Box | null, b: Box | null): number {
  return a && b
    ? Math.max(
        a.xMm - b.xMm - b.widthMm,
        b.xMm - a.xMm - a.widthMm,
        a.yMm - b.yMm - b.heightMm,
        b.yMm - a.yMm - a.heightMm,
      )
    : Infinity;
}
