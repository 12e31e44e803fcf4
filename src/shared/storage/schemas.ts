import * as v from 'valibot';
import type {Limits} from '../lib/numbers';

// Stored rows are checked with valibot. Forms use yup, which is far too slow
// for the thousands of rows that are read at start-up.

/** JSON would store an infinity as null. */
export const finiteNumber = v.pipe(v.number(), v.finite());

export const timestamp = v.pipe(v.string(), v.isoTimestamp());

export function integerBetween(
  min: number,
  max: number,
): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

export function numberWithin({min, max}: Limits): v.GenericSchema<number> {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}
