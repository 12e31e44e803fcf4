import type {Box, RectMark} from '@/shared/drawing/drawing';
import {filledRect, frame} from '@/shared/drawing/marks';
import {printablePart} from './inkArea';
import type {PageSize} from './sheet';

const OUTLINE_MM = 0.15;

/**
 * A light line around each cell. A side that lies in the page's margin is left
 * out, never moved inward, so every line that prints is a true edge.
 */
export function cellOutlines(page: PageSize, cells: Box[]): RectMark[] {
  return cells
    .flatMap(cell => frame(cell, OUTLINE_MM))
    .map(side => printablePart(page, side))
    .filter(side => side.widthMm > 0 && side.heightMm > 0)
    .map(side => filledRect(side, 'grey'));
}
