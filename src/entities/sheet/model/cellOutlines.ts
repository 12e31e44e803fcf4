import type {Box, RectMark} from '@/shared/drawing/drawing';
import {frame} from '@/shared/drawing/marks';
import {printableLines} from './inkArea';
import type {PageSize} from './sheet';

const OUTLINE_MM = 0.15;

/**
 * A light line around each cell. A side that lies in the page's margin is left
 * out, never moved inward, so every line that prints is a true edge.
 */
export function cellOutlines(page: PageSize, cells: Box[]): RectMark[] {
  const sides = cells.flatMap(cell => frame(cell, OUTLINE_MM, 'grey'));
  return printableLines(page, sides);
}
