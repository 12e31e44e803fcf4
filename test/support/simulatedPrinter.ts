import {correctedBox} from '@/entities/sheet/model/correction';
import type {Correction, PageSize} from '@/entities/sheet/model/sheet';
import {
  trueReadings,
  type Readings,
} from '@/features/alignment/model/measuringLines';
import type {Box} from '@/shared/drawing/drawing';
import fc from 'fast-check';

/** An office printer that scales the page about its centre and then shifts it. */
export interface SimulatedPrinter {
  shiftXmm: number;
  shiftYmm: number;
  scaleX: number;
  scaleY: number;
}

// Whole steps spread evenly over the range, where fc.double crowds around zero.
const shiftMm = fc.integer({min: -600, max: 600}).map(step => step / 100);
const scale = fc.integer({min: 9500, max: 10200}).map(step => step / 10000);

export const anyPrinter: fc.Arbitrary<SimulatedPrinter> = fc.record({
  shiftXmm: shiftMm,
  shiftYmm: shiftMm,
  scaleX: scale,
  scaleY: scale,
});

/** Where a box of the uncorrected page ends up on paper. */
export function printBox(
  printer: SimulatedPrinter,
  page: PageSize,
  correction: Correction,
  box: Box,
): Box {
  const sent = correctedBox(page, box, correction);
  const centreXmm = page.pageWmm / 2;
  const centreYmm = page.pageHmm / 2;
  return {
    xMm: centreXmm + (sent.xMm - centreXmm) * printer.scaleX + printer.shiftXmm,
    yMm: centreYmm + (sent.yMm - centreYmm) * printer.scaleY + printer.shiftYmm,
    widthMm: sent.widthMm * printer.scaleX,
    heightMm: sent.heightMm * printer.scaleY,
  };
}

function toHalfMm(lengthMm: number): number {
  return Math.round(lengthMm * 2) / 2;
}

/** Prints the test page and reads its four lines with a school ruler. */
export function measureTestPage(
  printer: SimulatedPrinter,
  page: PageSize,
  correction: Correction,
): Readings {
  const {A, B, C, D} = trueReadings(page);
  const lines = {xMm: A, yMm: C, widthMm: B - A, heightMm: D - C};
  const printed = printBox(printer, page, correction, lines);
  return {
    A: toHalfMm(printed.xMm),
    B: toHalfMm(printed.xMm + printed.widthMm),
    C: toHalfMm(printed.yMm),
    D: toHalfMm(printed.yMm + printed.heightMm),
  };
}
