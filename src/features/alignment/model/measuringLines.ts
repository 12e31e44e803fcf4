import {isOfficePaper} from '@/entities/sheet/model/inkArea';
import type {PageSize} from '@/entities/sheet/model/sheet';

/** A and B are measured from the paper's left edge, C and D from its top edge. */
export const LETTERS = ['A', 'B', 'C', 'D'] as const;
export type Letter = (typeof LETTERS)[number];

/** The distance in mm from the paper's edge to each line. */
export type Readings = Record<Letter, number>;

export interface Axis {
  near: Letter;
  far: Letter;
  edge: 'left' | 'top';
  pageSide: keyof PageSize;
}

export const ACROSS: Axis = {
  near: 'A',
  far: 'B',
  edge: 'left',
  pageSide: 'pageWmm',
};
export const DOWN: Axis = {
  near: 'C',
  far: 'D',
  edge: 'top',
  pageSide: 'pageHmm',
};
export const AXES = [ACROSS, DOWN];

/**
 * Far enough in that a shifted or enlarged page still prints its lines, and far
 * enough apart that a ruler's error barely grows on the way to the outer labels.
 */
const OFFICE_PAPER_INSET_MM = 20;
const SMALL_PAPER_INSET_MM = 12;

/** On less paper the lines are too close together for a ruler to tell the scale. */
const MIN_MEASURED_SIDE_MM = 70;

export function axisOf(letter: Letter): Axis {
  return letter === ACROSS.near || letter === ACROSS.far ? ACROSS : DOWN;
}

export function hasMeasuringLines({pageWmm, pageHmm}: PageSize): boolean {
  return Math.min(pageWmm, pageHmm) >= MIN_MEASURED_SIDE_MM;
}

/** What a ruler reads on a true print: always whole millimetres. */
export function trueReadings(page: PageSize): Readings {
  const insetMm = isOfficePaper(page)
    ? OFFICE_PAPER_INSET_MM
    : SMALL_PAPER_INSET_MM;
  return {
    A: insetMm,
    B: Math.round(page.pageWmm - insetMm),
    C: insetMm,
    D: Math.round(page.pageHmm - insetMm),
  };
}
