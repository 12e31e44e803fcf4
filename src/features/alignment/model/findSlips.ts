import {
  isOffsetInRange,
  isScaleInRange,
  MAX_SCALE,
  MIN_SCALE,
} from '@/entities/sheet/model/correction';
import type {Correction} from '@/entities/sheet/model/sheet';
import {
  ACROSS,
  AXES,
  DOWN,
  LETTERS,
  type Axis,
  type Letter,
  type Readings,
} from './measuringLines';
import {refineAxis, stretchOf, type MeasuredPage} from './refineCorrection';

type SlipKind =
  | 'centimetres'
  | 'inches'
  | 'swapped'
  | 'wrong-edge'
  | 'from-line'
  | 'unexplained';

/** The likely reason that the readings of an axis cannot be right. */
export interface Slip {
  kind: SlipKind;
  axis: Axis;
  letters: Letter[];
}

/** What the seller would have read without a certain slip. */
interface Guess extends Omit<Slip, 'axis'> {
  readings: Readings;
}

const MM_PER_CM = 10;
const MM_PER_INCH = 25.4;
/** No printer reaches this near the edge, so a smaller reading is not in mm. */
const MIN_READING_MM = 4;
/** Printers shrink both ways alike, give or take their paper feed. */
const MAX_USUAL_SCALE_GAP = 0.02;

function isPossible(measured: MeasuredPage, axis: Axis): boolean {
  const {offsetMm, scale} = refineAxis(measured, axis);
  return (
    measured.readings[axis.near] >= MIN_READING_MM &&
    measured.readings[axis.far] < measured.page[axis.pageSide] &&
    isOffsetInRange(offsetMm) &&
    isScaleInRange(scale)
  );
}

function misreadGuesses({page, readings}: MeasuredPage, axis: Axis): Guess[] {
  const {near, far} = axis;

  function guess(
    kind: SlipKind,
    letters: Letter[],
    undo: (reading: number) => number,
  ): Guess {
    const undone = {...readings};
    for (const letter of letters) {
      undone[letter] = undo(readings[letter]);
    }
    return {kind, letters, readings: undone};
  }

  return [
    ...[[near, far], [near], [far]].map(letters =>
      guess('centimetres', letters, cm => cm * MM_PER_CM),
    ),
    guess('inches', [near, far], inches => inches * MM_PER_INCH),
    ...[near, far].map(letter =>
      guess('wrong-edge', [letter], mm => page[axis.pageSide] - mm),
    ),
    guess('from-line', [far], mm => mm + readings[near]),
  ];
}

function swapGuesses(readings: Readings): Guess[] {
  return LETTERS.flatMap((first, index) =>
    LETTERS.slice(index + 1).map(second => ({
      kind: 'swapped' as const,
      letters: [first, second],
      readings: {
        ...readings,
        [first]: readings[second],
        [second]: readings[first],
      },
    })),
  );
}

/** The best guess is the one that leaves the page nearest its true shape and size. */
function likelySlip(measured: MeasuredPage, axis: Axis): Slip {
  function distortion({readings}: Guess): number {
    const across = stretchOf({...measured, readings}, ACROSS);
    const down = stretchOf({...measured, readings}, DOWN);
    // Capped, so that a slip on the other axis does not sway this one.
    const unevenness = Math.min(Math.abs(across - down), MAX_SCALE - MIN_SCALE);
    return Math.abs(across - 1) + Math.abs(down - 1) + 2 * unevenness;
  }

  const [best] = [
    ...misreadGuesses(measured, axis),
    ...swapGuesses(measured.readings),
  ]
    .filter(({readings}) => isPossible({...measured, readings}, axis))
    .sort((a, b) => distortion(a) - distortion(b));
  return best
    ? {kind: best.kind, axis, letters: best.letters}
    : {kind: 'unexplained', axis, letters: [axis.near, axis.far]};
}

/** Names a slip, at most one an axis. It never repairs a reading: the seller does. */
export function findSlips(measured: MeasuredPage): Slip[] {
  return AXES.filter(axis => !isPossible(measured, axis)).map(axis =>
    likelySlip(measured, axis),
  );
}

/** Possible, but more often a misread ruler than a real printer. */
export function isUnevenlyScaled({scaleX, scaleY}: Correction): boolean {
  return Math.abs(scaleX - scaleY) > MAX_USUAL_SCALE_GAP;
}
