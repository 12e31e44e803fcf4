import fc from 'fast-check';
import {NO_CORRECTION, PAPER_SIZES} from '@/entities/sheet/model/sheet';
import {
  findSlips,
  isUnevenlyScaled,
} from '@/features/alignment/model/findSlips';
import {
  LETTERS,
  type Readings,
} from '@/features/alignment/model/measuringLines';
import {refineCorrection} from '@/features/alignment/model/refineCorrection';
import {anyPrinter, measureTestPage} from '../../support/simulatedPrinter';

const RUNS = {seed: 5, numRuns: 1000};
const FIRST_PAGE = {page: PAPER_SIZES.A4, printedWith: NO_CORRECTION};
const HONEST = {A: 22, B: 192, C: 18.5, D: 275};
const anyHonestReadings = anyPrinter.map(printer =>
  measureTestPage(printer, PAPER_SIZES.A4, NO_CORRECTION),
);

function slipsIn(readings: Readings): string[] {
  return findSlips({...FIRST_PAGE, readings}).map(
    ({kind, letters}) => `${kind} ${letters.join('')}`,
  );
}

it.each([
  [['centimetres AB', 'centimetres CD'], {A: 2.2, B: 19.2, C: 1.85, D: 27.5}],
  [['centimetres A'], {A: 2.2}],
  [['centimetres B'], {B: 19.2}],
  [['inches AB'], {A: 0.87, B: 7.56}],
  [['swapped AB'], {A: 192, B: 22}],
  [['swapped CD'], {C: 275, D: 18.5}],
  [['swapped BD', 'swapped BD'], {B: 275, D: 192}],
  [['swapped BC', 'swapped BC'], {B: 18.5, C: 192}],
  [['wrong-edge B', 'wrong-edge D'], {B: 18, D: 22}],
  [['from-line B'], {B: 170}],
  [['unexplained CD'], {D: 140}],
])('names %j when the readings have %j', (slips, mistakes) => {
  expect(slipsIn({...HONEST, ...mistakes})).toEqual(slips);
});

it('refuses readings that are all zero', () => {
  expect(slipsIn({A: 0, B: 0, C: 0, D: 0})).toEqual([
    'unexplained AB',
    'unexplained CD',
  ]);
});

it('catches any one reading in centimetres, whatever the printer', () => {
  fc.assert(
    fc.property(
      anyHonestReadings,
      fc.constantFrom(...LETTERS),
      (honest, letter) => {
        expect(slipsIn({...honest, [letter]: honest[letter] / 10})).toEqual([
          expect.stringContaining(letter),
        ]);
      },
    ),
    RUNS,
  );
});

it('names a swapped pair of lines, whatever the printer', () => {
  fc.assert(
    fc.property(anyHonestReadings, honest => {
      expect(slipsIn({...honest, A: honest.B, B: honest.A})).toEqual([
        'swapped AB',
      ]);
    }),
    RUNS,
  );
});

it('doubts a reading that is a whole centimetre out, though a printer could do that', () => {
  const readings = {...HONEST, D: HONEST.D - 10};
  expect(isUnevenlyScaled(refineCorrection({...FIRST_PAGE, readings}))).toBe(
    true,
  );
});

it('prefers the slip that leaves both axes shrunk alike', () => {
  const readings = {A: 23, B: 18.7, C: 24, D: 272};
  expect(
    findSlips({page: PAPER_SIZES.A4, printedWith: NO_CORRECTION, readings}),
  ).toMatchObject([{kind: 'centimetres', letters: ['B']}]);
});
