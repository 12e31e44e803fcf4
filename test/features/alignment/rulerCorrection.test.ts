import fc from 'fast-check';
import {BUILT_IN_SHEETS} from '@/entities/sheet/model/builtInSheets';
import {cellBoxes} from '@/entities/sheet/model/cells';
import {
  NO_CORRECTION,
  PAPER_SIZES,
  type Correction,
  type Sheet,
} from '@/entities/sheet/model/sheet';
import {findSlips} from '@/features/alignment/model/findSlips';
import {refineCorrection} from '@/features/alignment/model/refineCorrection';
import {
  anyPrinter,
  measureTestPage,
  printBox,
  type SimulatedPrinter,
} from '../../support/simulatedPrinter';

const RUNS = {seed: 5, numRuns: 3000};
const anySheet = fc.constantFrom(...BUILT_IN_SHEETS);

function alignOnce(
  printer: SimulatedPrinter,
  page: Sheet,
  printedWith: Correction,
): Correction {
  const readings = measureTestPage(printer, page, printedWith);
  return refineCorrection({page, printedWith, readings});
}

/** The furthest that any edge of any label lands from its place. */
function worstMissMm(
  printer: SimulatedPrinter,
  sheet: Sheet,
  correction: Correction,
): number {
  const misses = cellBoxes(sheet).flatMap(cell => {
    const printed = printBox(printer, sheet, correction, cell);
    const leftMm = printed.xMm - cell.xMm;
    const topMm = printed.yMm - cell.yMm;
    const rightMm = leftMm + printed.widthMm - cell.widthMm;
    return [leftMm, topMm, rightMm, topMm + printed.heightMm - cell.heightMm];
  });
  return Math.max(...misses.map(Math.abs));
}

describe('with a simulated printer and a ruler read to half a millimetre', () => {
  it('lands every label within 0.4 mm after one round', () => {
    fc.assert(
      fc.property(anyPrinter, anySheet, (printer, sheet) => {
        const first = alignOnce(printer, sheet, NO_CORRECTION);
        expect(worstMissMm(printer, sheet, first)).toBeLessThanOrEqual(0.4);
      }),
      RUNS,
    );
  });

  it('keeps every label within 0.4 mm after a second round', () => {
    fc.assert(
      fc.property(anyPrinter, anySheet, (printer, sheet) => {
        const first = alignOnce(printer, sheet, NO_CORRECTION);
        const second = alignOnce(printer, sheet, first);
        expect(worstMissMm(printer, sheet, second)).toBeLessThanOrEqual(0.4);
      }),
      RUNS,
    );
  });

  it('never calls honest readings a slip', () => {
    fc.assert(
      fc.property(anyPrinter, anySheet, (printer, page) => {
        const readings = measureTestPage(printer, page, NO_CORRECTION);
        expect(findSlips({page, printedWith: NO_CORRECTION, readings})).toEqual(
          [],
        );
      }),
      RUNS,
    );
  });
});

describe('on A4', () => {
  const page = PAPER_SIZES.A4;

  it('moves the print right and up when it landed left and low', () => {
    const readings = {A: 18, B: 188, C: 20.5, D: 277.5};
    expect(
      refineCorrection({page, printedWith: NO_CORRECTION, readings}),
    ).toEqual({offsetXmm: 2, offsetYmm: -0.5, scaleX: 1, scaleY: 1});
  });

  it('enlarges a page that the printer shrank to 96%', () => {
    const readings = {A: 23.4, B: 186.6, C: 25.14, D: 271.86};
    expect(
      refineCorrection({page, printedWith: NO_CORRECTION, readings}),
    ).toEqual({offsetXmm: 0, offsetYmm: 0, scaleX: 1.0417, scaleY: 1.0417});
  });

  it('leaves a correction alone when its page measures true', () => {
    const printedWith = {
      offsetXmm: 3.1,
      offsetYmm: -2,
      scaleX: 1.03,
      scaleY: 1.04,
    };
    const readings = {A: 20, B: 190, C: 20, D: 277};
    expect(refineCorrection({page, printedWith, readings})).toEqual(
      printedWith,
    );
  });
});
