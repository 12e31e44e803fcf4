import type {Box, Ink, Mark, RectMark} from './drawing';

/** A point is scaled about the origin first, and then shifted. */
export interface Transform {
  scaleX: number;
  scaleY: number;
  shiftXmm: number;
  shiftYmm: number;
}

export function filledRect(box: Box, ink: Ink = 'black'): RectMark {
  return {...box, kind: 'rect', ink};
}

/** The outline of a box, drawn inside it. */
export function frame(box: Box, lineMm: number, ink?: Ink): RectMark[] {
  const rightMm = box.xMm + box.widthMm - lineMm;
  const bottomMm = box.yMm + box.heightMm - lineMm;
  return [
    {...box, heightMm: lineMm},
    {...box, yMm: bottomMm, heightMm: lineMm},
    {...box, widthMm: lineMm},
    {...box, xMm: rightMm, widthMm: lineMm},
  ].map(side => filledRect(side, ink));
}

function transformMark(mark: Mark, transform: Transform): Mark {
  const {scaleX, scaleY} = transform;
  const xMm = mark.xMm * scaleX + transform.shiftXmm;
  const yMm = mark.yMm * scaleY + transform.shiftYmm;
  if (mark.kind === 'text') {
    const emWidthMm = mark.emWidthMm * scaleX;
    return {...mark, xMm, yMm, emWidthMm, emHeightMm: mark.emHeightMm * scaleY};
  }
  const widthMm = mark.widthMm * scaleX;
  return {...mark, xMm, yMm, widthMm, heightMm: mark.heightMm * scaleY};
}

export function transformMarks(marks: Mark[], transform: Transform): Mark[] {
  return marks.map(mark => transformMark(mark, transform));
}

export function shiftMarks(
  marks: Mark[],
  shiftXmm: number,
  shiftYmm: number,
): Mark[] {
  return transformMarks(marks, {scaleX: 1, scaleY: 1, shiftXmm, shiftYmm});
}

function inkBoxOf(mark: Mark): Box {
  if (mark.kind !== 'text') {
    return mark;
  }
  const {leftEm, topEm, rightEm, bottomEm} = mark.run.ink;
  return {
    xMm: mark.xMm + leftEm * mark.emWidthMm,
    yMm: mark.yMm + topEm * mark.emHeightMm,
    widthMm: (rightEm - leftEm) * mark.emWidthMm,
    heightMm: (bottomEm - topEm) * mark.emHeightMm,
  };
}

/** The smallest box around all the ink, or null where there is none. */
export function inkBox(marks: Mark[]): Box | null {
  if (marks.length === 0) {
    return null;
  }
  return marks.map(inkBoxOf).reduce((a, b) => {
    const xMm = Math.min(a.xMm, b.xMm);
    const yMm = Math.min(a.yMm, b.yMm);
    return {
      xMm,
      yMm,
      widthMm: Math.max(a.xMm + a.widthMm, b.xMm + b.widthMm) - xMm,
      heightMm: Math.max(a.yMm + a.heightMm, b.yMm + b.heightMm) - yMm,
    };
  });
}
