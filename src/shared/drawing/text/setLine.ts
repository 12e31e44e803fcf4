import {MM_PER_PT, type TextMark} from '../drawing';
import type {GlyphRun} from '../glyph';
import type {Typesetter, Weight} from './typesetter';

export interface TextStyle {
  sizePt: number;
  weight: Weight;
}

export type Align = 'left' | 'centre' | 'right';

/** The share of any spare width that goes before the text. */
export const ALIGN_SHARES: Record<Align, number> = {
  left: 0,
  centre: 0.5,
  right: 1,
};

interface Anchor {
  xMm: number;
  baselineMm: number;
  align?: Align;
}

/** Counts ink that hangs over either end, such as the tail of a j. */
export function runWidthEm({advanceEm, ink}: GlyphRun): number {
  return Math.max(advanceEm, ink.rightEm) - ink.leftEm;
}

export function textWidthMm(
  typesetter: Typesetter,
  text: string,
  {sizePt, weight}: TextStyle,
): number {
  return runWidthEm(typesetter[weight](text)) * sizePt * MM_PER_PT;
}

/** The style at its own size, or smaller to stay on one line, down to `leastPt`. */
export function shrunkToWidth(
  typesetter: Typesetter,
  text: string,
  style: TextStyle,
  {widthMm, leastPt}: {widthMm: number; leastPt: number},
): TextStyle {
  const neededMm = textWidthMm(typesetter, text, style);
  if (neededMm <= widthMm) {
    return style;
  }
  const sizePt = Math.max((style.sizePt * widthMm) / neededMm, leastPt);
  return {sizePt, weight: style.weight};
}

/** Places a run so that none of its ink is left of `leftMm`. */
export function textMark(
  run: GlyphRun,
  emMm: number,
  leftMm: number,
  baselineMm: number,
): TextMark {
  return {
    kind: 'text',
    xMm: leftMm - run.ink.leftEm * emMm,
    yMm: baselineMm,
    emWidthMm: emMm,
    emHeightMm: emMm,
    run,
  };
}

export function setLine(
  typesetter: Typesetter,
  text: string,
  style: TextStyle,
  {xMm, baselineMm, align = 'left'}: Anchor,
): TextMark[] {
  const run = typesetter[style.weight](text);
  const emMm = style.sizePt * MM_PER_PT;
  const leftMm = xMm - runWidthEm(run) * emMm * ALIGN_SHARES[align];
  return run.glyphs.length > 0 ? [textMark(run, emMm, leftMm, baselineMm)] : [];
}
