import type {ReactNode} from 'react';
import {Path, Rect, type PathProps} from 'react-native-svg';
import type {Box} from '@/shared/drawing/drawing';
import {PAPER_COLORS} from '@/shared/theme/colors';
import type {PageSize} from '../model/sheet';

// Parts for pictures of a sheet. They go inside an Svg whose units are mm.

export function PaperShape({
  page,
  lineMm,
}: {
  page: PageSize;
  lineMm: number;
}): ReactNode {
  return (
    <Rect
      width={page.pageWmm}
      height={page.pageHmm}
      fill={PAPER_COLORS.paper}
      stroke={PAPER_COLORS.outline}
      strokeWidth={lineMm}
    />
  );
}

/** One path for all the boxes, since a sheet can have hundreds. */
export function BoxShapes({
  boxes,
  ...look
}: PathProps & {boxes: Box[]}): ReactNode {
  const outlines = boxes.map(
    ({xMm, yMm, widthMm, heightMm}) =>
      `M${xMm} ${yMm}h${widthMm}v${heightMm}h${-widthMm}z`,
  );
  return <Path d={outlines.join('')} fill="none" {...look} />;
}
