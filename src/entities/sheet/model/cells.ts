import type {Box} from '@/shared/drawing/drawing';
import type {SheetLayout} from './sheet';

export function cellCount({cols, rows}: SheetLayout): number {
  return cols * rows;
}

/** Where a label sits on the paper. Cells count from 1, in reading order. */
export function cellBox(layout: SheetLayout, cell: number): Box {
  const column = (cell - 1) % layout.cols;
  const row = Math.floor((cell - 1) / layout.cols);
  return {
    xMm: layout.marginLeftMm + column * (layout.labelWmm + layout.gapXmm),
    yMm: layout.marginTopMm + row * (layout.labelHmm + layout.gapYmm),
    widthMm: layout.labelWmm,
    heightMm: layout.labelHmm,
  };
}

export function cellBoxes(layout: SheetLayout): Box[] {
  return Array.from({length: cellCount(layout)}, (_, index) =>
    cellBox(layout, index + 1),
  );
}

/** The box around all the labels of a page. */
export function gridBox(layout: SheetLayout): Box {
  const {cols, rows} = layout;
  return {
    xMm: layout.marginLeftMm,
    yMm: layout.marginTopMm,
    widthMm: cols * layout.labelWmm + (cols - 1) * layout.gapXmm,
    heightMm: rows * layout.labelHmm + (rows - 1) * layout.gapYmm,
  };
}
