import type {Box, RectMark} from '@/shared/drawing/drawing';
import {PAPER_SIZES, type PageSize} from './sheet';

/** Ink in an office printer's margin is cut off, or makes Android shrink the page. */
const OFFICE_PAPER_MARGIN_MM = 6;
/** Label and photo printers, which take the small papers, print nearer the edge. */
const SMALL_PAPER_MARGIN_MM = 3;

/** A5 and anything larger. */
export function isOfficePaper({pageWmm, pageHmm}: PageSize): boolean {
  return Math.min(pageWmm, pageHmm) >= PAPER_SIZES.A5.pageWmm;
}

export function inkMarginMm(page: PageSize): number {
  return isOfficePaper(page) ? OFFICE_PAPER_MARGIN_MM : SMALL_PAPER_MARGIN_MM;
}

/** The part of the page that may hold ink, before the correction. */
export function printableBox(page: PageSize): Box {
  const marginMm = inkMarginMm(page);
  return {
    xMm: marginMm,
    yMm: marginMm,
    widthMm: page.pageWmm - 2 * marginMm,
    heightMm: page.pageHmm - 2 * marginMm,
  };
}

/** A box that lies wholly in the margin comes back with no width or height. */
export function printablePart(page: PageSize, box: Box): Box {
  const marginMm = inkMarginMm(page);
  const xMm = Math.max(box.xMm, marginMm);
  const yMm = Math.max(box.yMm, marginMm);
  const rightMm = Math.min(box.xMm + box.widthMm, page.pageWmm - marginMm);
  const bottomMm = Math.min(box.yMm + box.heightMm, page.pageHmm - marginMm);
  return {
    xMm,
    yMm,
    widthMm: Math.max(rightMm - xMm, 0),
    heightMm: Math.max(bottomMm - yMm, 0),
  };
}

/** Cuts lines off at the margin, and drops those that lie wholly in it. */
export function printableLines(page: PageSize, lines: RectMark[]): RectMark[] {
  return lines
    .map(line => ({...line, ...printablePart(page, line)}))
    .filter(line => line.widthMm > 0 && line.heightMm > 0);
}
