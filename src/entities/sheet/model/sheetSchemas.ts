import * as v from 'valibot';
import {numberWithin} from '@/shared/storage/schemas';
import {isCorrectionInRange} from './correction';
import {fitsPage, MEASURE_LIMITS, type Measure} from './layoutRules';
import type {Correction, SheetLayout} from './sheet';

export const MAX_SHEET_NAME_LENGTH = 40;

/** A sheet that the seller measured. */
export interface CustomSheet {
  id: string;
  name: string;
  layout: SheetLayout;
}

/** What is remembered about a sheet, built in or custom, under the sheet's id. */
export interface SheetMemo {
  id: string;
  /** Null until the sheet is aligned. A true printer saves one of all zeros. */
  correction: Correction | null;
  /** The corrections that its last test pages were printed with, newest first. */
  testPages: Correction[];
  nextCell: number;
}

function measure(name: Measure): v.GenericSchema<number> {
  return numberWithin(MEASURE_LIMITS[name]);
}

const layoutSchema = v.object({
  pageWmm: measure('pageWmm'),
  pageHmm: measure('pageHmm'),
  cols: v.pipe(measure('cols'), v.integer()),
  rows: v.pipe(measure('rows'), v.integer()),
  labelWmm: measure('labelWmm'),
  labelHmm: measure('labelHmm'),
  marginTopMm: measure('marginTopMm'),
  marginLeftMm: measure('marginLeftMm'),
  gapXmm: measure('gapXmm'),
  gapYmm: measure('gapYmm'),
});

export const customSheetSchema: v.GenericSchema<CustomSheet> = v.object({
  id: v.string(),
  name: v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_SHEET_NAME_LENGTH)),
  layout: v.pipe(layoutSchema, v.check(fitsPage)),
});

const correctionSchema = v.pipe(
  v.object({
    offsetXmm: v.number(),
    offsetYmm: v.number(),
    scaleX: v.number(),
    scaleY: v.number(),
  }),
  v.check(isCorrectionInRange),
);

export const sheetMemoSchema: v.GenericSchema<SheetMemo> = v.object({
  id: v.string(),
  correction: v.nullable(correctionSchema),
  testPages: v.array(correctionSchema),
  nextCell: v.pipe(v.number(), v.integer()),
});
