import type {ReactNode} from 'react';
import Svg from 'react-native-svg';
import {PAPER_COLORS} from '@/shared/theme/colors';
import {cellBoxes} from '../model/cells';
import {printablePart} from '../model/inkArea';
import type {SheetLayout} from '../model/sheet';
import {BoxShapes, PaperShape} from './PaperShapes';

interface Props {
  sheet: SheetLayout;
  /** The side of the square that the page is fitted into. */
  sizeDp?: number;
}

export function SheetThumbnail({sheet, sizeDp = 52}: Props): ReactNode {
  const {pageWmm, pageHmm} = sheet;
  const dpMm = Math.max(pageWmm, pageHmm) / sizeDp;
  return (
    <Svg
      aria-hidden
      width={sizeDp}
      height={sizeDp}
      viewBox={`${-dpMm} ${-dpMm} ${pageWmm + 2 * dpMm} ${pageHmm + 2 * dpMm}`}>
      <PaperShape page={sheet} lineMm={dpMm} />
      <BoxShapes
        boxes={cellBoxes(sheet).map(cell => printablePart(sheet, cell))}
        fill={PAPER_COLORS.accent}
        fillOpacity={0.5}
        stroke={PAPER_COLORS.paper}
        strokeWidth={Math.min(dpMm, sheet.labelHmm / 4)}
      />
    </Svg>
  );
}
