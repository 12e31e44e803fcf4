import {roundTo} from '@/entities/sheet/model/millimetres';
import type {Correction, PageSize} from '@/entities/sheet/model/sheet';
import {
  ACROSS,
  DOWN,
  trueReadings,
  type Axis,
  type Readings,
} from './measuringLines';

/** A test page in the seller's hand. */
export interface MeasuredPage {
  page: PageSize;
  /** The correction that this page was printed with. */
  printedWith: Correction;
  readings: Readings;
}

interface AxisCorrection {
  offsetMm: number;
  scale: number;
}

/** Together these roundings move no label by more than 0.06 mm. */
export const OFFSET_DECIMALS = 1;
const SCALE_DECIMALS = 4;

/** How many times its true length the distance between two lines came out. */
export function stretchOf(
  {page, readings}: MeasuredPage,
  {near, far}: Axis,
): number {
  const wanted = trueReadings(page);
  return (readings[far] - readings[near]) / (wanted[far] - wanted[near]);
}

function alongAxis(correction: Correction, axis: Axis): AxisCorrection {
  return axis === ACROSS
    ? {offsetMm: correction.offsetXmm, scale: correction.scaleX}
    : {offsetMm: correction.offsetYmm, scale: correction.scaleY};
}

/**
 * The readings show the error that the page's own correction left over: a
 * stretch about the centre, and a drift of the centre. This undoes both.
 */
export function refineAxis(measured: MeasuredPage, axis: Axis): AxisCorrection {
  const {page, readings} = measured;
  const centreMm = page[axis.pageSide] / 2;
  const stretch = stretchOf(measured, axis);
  const lineToCentreMm = centreMm - trueReadings(page)[axis.near];
  const driftMm = readings[axis.near] + stretch * lineToCentreMm - centreMm;

  const before = alongAxis(measured.printedWith, axis);
  const scale = before.scale / stretch;
  return {
    offsetMm: roundTo(before.offsetMm - scale * driftMm, OFFSET_DECIMALS),
    scale: roundTo(scale, SCALE_DECIMALS),
  };
}

export function refineCorrection(measured: MeasuredPage): Correction {
  const across = refineAxis(measured, ACROSS);
  const down = refineAxis(measured, DOWN);
  return {
    offsetXmm: across.offsetMm,
    offsetYmm: down.offsetMm,
    scaleX: across.scale,
    scaleY: down.scale,
  };
}
