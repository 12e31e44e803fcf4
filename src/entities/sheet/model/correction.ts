import type {Box, Drawing} from '@/shared/drawing/drawing';
import {transformMarks, type Transform} from '@/shared/drawing/marks';
import {gridBox} from './cells';
import {inkMarginMm, printablePart} from './inkArea';
import type {Correction, PageSize, SheetLayout} from './sheet';

export const MAX_OFFSET_MM = 10;
export const MIN_SCALE = 0.9;
export const MAX_SCALE = 1.1;

/** How much of the ink margin most printers can still print in. */
const SPARE_MARGIN_MM = 2;
const ROUNDING_MM = 0.001;

const PAGE_EDGES = ['left', 'right', 'top', 'bottom'] as const;
export type PageEdge = (typeof PAGE_EDGES)[number];

export function isOffsetInRange(offsetMm: number): boolean {
  return Math.abs(offsetMm) <= MAX_OFFSET_MM;
}

export function isScaleInRange(scale: number): boolean {
  return scale >= MIN_SCALE && scale <= MAX_SCALE;
}

export function isCorrectionInRange(correction: Correction): boolean {
  const {offsetXmm, offsetYmm, scaleX, scaleY} = correction;
  return (
    [offsetXmm, offsetYmm].every(isOffsetInRange) &&
    [scaleX, scaleY].every(isScaleInRange)
  );
}

function pageTransform(page: PageSize, correction: Correction): Transform {
  const {offsetXmm, offsetYmm, scaleX, scaleY} = correction;
  return {
    scaleX,
    scaleY,
    shiftXmm: (page.pageWmm / 2) * (1 - scaleX) + offsetXmm,
    shiftYmm: (page.pageHmm / 2) * (1 - scaleY) + offsetYmm,
  };
}

/** Moves a whole page's drawing. Nothing in it is laid out again. */
export function applyCorrection(
  page: Drawing,
  correction: Correction,
): Drawing {
  const size = {pageWmm: page.widthMm, pageHmm: page.heightMm};
  const marks = transformMarks(page.marks, pageTransform(size, correction));
  return {...page, marks};
}

export function correctedBox(
  page: PageSize,
  box: Box,
  correction: Correction,
): Box {
  const {scaleX, scaleY, shiftXmm, shiftYmm} = pageTransform(page, correction);
  return {
    xMm: box.xMm * scaleX + shiftXmm,
    yMm: box.yMm * scaleY + shiftYmm,
    widthMm: box.widthMm * scaleX,
    heightMm: box.heightMm * scaleY,
  };
}

/** The edges that a correction pushes ink so near that a printer may cut or shrink it. */
export function crowdedEdges(
  layout: SheetLayout,
  correction: Correction,
): PageEdge[] {
  const uncorrected = printablePart(layout, gridBox(layout));
  const ink = correctedBox(layout, uncorrected, correction);
  const clearanceMm: Record<PageEdge, number> = {
    left: ink.xMm,
    right: layout.pageWmm - ink.xMm - ink.widthMm,
    top: ink.yMm,
    bottom: layout.pageHmm - ink.yMm - ink.heightMm,
  };
  const safeMm = inkMarginMm(layout) - SPARE_MARGIN_MM - ROUNDING_MM;
  return PAGE_EDGES.filter(edge => clearanceMm[edge] < safeMm);
}
