import type {Limits} from '@/shared/lib/numbers';
import {gridBox} from './cells';
import {roundTo} from './millimetres';
import {
  PAPER_SIZES,
  PAPERS,
  type PageSize,
  type Paper,
  type SheetLayout,
} from './sheet';

export type Measure = keyof SheetLayout;

const MAX_PAGE_MM = 450;
const PAGE_SIDE = {min: 25, max: MAX_PAGE_MM};
/** The smallest label that holds a readable word. */
const LABEL_SIDE = {min: 8, max: MAX_PAGE_MM};
const SPACE = {min: 0, max: MAX_PAGE_MM};

export const MEASURE_LIMITS: Record<Measure, Limits> = {
  pageWmm: PAGE_SIDE,
  pageHmm: PAGE_SIDE,
  cols: {min: 1, max: 15},
  rows: {min: 1, max: 35},
  labelWmm: LABEL_SIDE,
  labelHmm: LABEL_SIDE,
  marginLeftMm: SPACE,
  marginTopMm: SPACE,
  gapXmm: SPACE,
  gapYmm: SPACE,
};

/** How far the labels run past the page: 0 where they fit. */
export interface Overhang {
  tooWideMm: number;
  tooTallMm: number;
}

/** To a tenth of a millimetre, so seven rows of 42.43 still fill 297 exactly. */
export function overhangOf(layout: SheetLayout): Overhang {
  const grid = gridBox(layout);
  return {
    tooWideMm: Math.max(
      roundTo(grid.xMm + grid.widthMm - layout.pageWmm, 1),
      0,
    ),
    tooTallMm: Math.max(
      roundTo(grid.yMm + grid.heightMm - layout.pageHmm, 1),
      0,
    ),
  };
}

export function fitsPage(layout: SheetLayout): boolean {
  const {tooWideMm, tooTallMm} = overhangOf(layout);
  return tooWideMm === 0 && tooTallMm === 0;
}

export function centredMargins(
  layout: SheetLayout,
): Pick<SheetLayout, 'marginLeftMm' | 'marginTopMm'> {
  const grid = gridBox(layout);
  return {
    marginLeftMm: Math.max(roundTo((layout.pageWmm - grid.widthMm) / 2, 2), 0),
    marginTopMm: Math.max(roundTo((layout.pageHmm - grid.heightMm) / 2, 2), 0),
  };
}

export function isSamePage(a: PageSize, b: PageSize): boolean {
  return a.pageWmm === b.pageWmm && a.pageHmm === b.pageHmm;
}

export function paperOf(page: PageSize): Paper {
  const named = PAPERS.find(
    paper => paper !== 'custom' && isSamePage(PAPER_SIZES[paper], page),
  );
  return named ?? 'custom';
}
