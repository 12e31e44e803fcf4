import type {Box, RectMark} from '@/shared/drawing/drawing';
import {filledRect} from '@/shared/drawing/marks';

const CROSSHAIR_LINE_MM = 0.2;
const MAX_CROSSHAIR_MM = 12;
/** Leaves a band between the rows of the densest sheet for a line of text. */
const CROSSHAIR_SHARE_OF_LABEL = 0.4;

export interface Point {
  xMm: number;
  yMm: number;
}

export function centredRect(
  centre: Point,
  widthMm: number,
  heightMm: number,
): RectMark {
  return filledRect({
    xMm: centre.xMm - widthMm / 2,
    yMm: centre.yMm - heightMm / 2,
    widthMm,
    heightMm,
  });
}

export function centreOf(box: Box): Point {
  return {xMm: box.xMm + box.widthMm / 2, yMm: box.yMm + box.heightMm / 2};
}

export function crosshair(cell: Box): RectMark[] {
  const shortSideMm = Math.min(cell.widthMm, cell.heightMm);
  const sizeMm = Math.min(
    MAX_CROSSHAIR_MM,
    shortSideMm * CROSSHAIR_SHARE_OF_LABEL,
  );
  return [
    centredRect(centreOf(cell), sizeMm, CROSSHAIR_LINE_MM),
    centredRect(centreOf(cell), CROSSHAIR_LINE_MM, sizeMm),
  ];
}

export function overlaps(a: Box, b: Box): boolean {
  return (
    a.xMm < b.xMm + b.widthMm &&
    b.xMm < a.xMm + a.widthMm &&
    a.yMm < b.yMm + b.heightMm &&
    b.yMm < a.yMm + a.heightMm
  );
}

function breakLine(line: RectMark, gap: Box): RectMark[] {
  if (!overlaps(line, gap)) {
    return [line];
  }
  const isLevel = line.widthMm > line.heightMm;
  const start = isLevel ? 'xMm' : 'yMm';
  const length = isLevel ? 'widthMm' : 'heightMm';
  const gapEndMm = gap[start] + gap[length];
  const lineEndMm = line[start] + line[length];
  return [
    {...line, [length]: gap[start] - line[start]},
    {...line, [start]: gapEndMm, [length]: lineEndMm - gapEndMm},
  ].filter(piece => piece[length] > 0);
}

/** There is no white ink, so a line stops short of the text that it would cross. */
export function breakLinesAround(lines: RectMark[], gaps: Box[]): RectMark[] {
  return gaps.reduce(
    (kept, gap) => kept.flatMap(line => breakLine(line, gap)),
    lines,
  );
}
