import {cellBox, cellBoxes, gridBox} from '@/entities/sheet/model/cells';
import type {Measure} from '@/entities/sheet/model/layoutRules';
import type {SheetLayout} from '@/entities/sheet/model/sheet';
import type {Box} from '@/shared/drawing/drawing';

/** The parts of the page that a measure is about, to light up while it is typed. */
export function measureBoxes(layout: SheetLayout, measure: Measure): Box[] {
  const page = {
    xMm: 0,
    yMm: 0,
    widthMm: layout.pageWmm,
    heightMm: layout.pageHmm,
  };
  const grid = gridBox(layout);
  const first = cellBox(layout, 1);
  const topRow = cellBoxes(layout).slice(0, layout.cols);
  const leftColumn = cellBoxes(layout).filter(cell => cell.xMm === first.xMm);
  const lineAcross = (box: Box): Box => ({
    ...box,
    yMm: box.yMm + box.heightMm / 2,
    heightMm: 0,
  });
  const lineDown = (box: Box): Box => ({
    ...box,
    xMm: box.xMm + box.widthMm / 2,
    widthMm: 0,
  });

  const boxes: Record<Measure, Box[]> = {
    pageWmm: [lineAcross(page)],
    pageHmm: [lineDown(page)],
    cols: topRow,
    rows: leftColumn,
    labelWmm: [lineAcross(first)],
    labelHmm: [lineDown(first)],
    marginLeftMm: [{...grid, xMm: 0, widthMm: grid.xMm}],
    marginTopMm: [{...grid, yMm: 0, heightMm: grid.yMm}],
    gapXmm: topRow.slice(1).map(({xMm}) => ({
      ...grid,
      xMm: xMm - layout.gapXmm,
      widthMm: layout.gapXmm,
    })),
    gapYmm: leftColumn.slice(1).map(({yMm}) => ({
      ...grid,
      yMm: yMm - layout.gapYmm,
      heightMm: layout.gapYmm,
    })),
  };
  return boxes[measure];
}
