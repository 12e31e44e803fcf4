import type {ReactNode} from 'react';
import {Svg} from 'react-native-svg';
import {cellBoxes} from '@/entities/sheet/model/cells';
import {fitsPage, type Measure} from '@/entities/sheet/model/layoutRules';
import type {SheetLayout} from '@/entities/sheet/model/sheet';
import {BoxShapes, PaperShape} from '@/entities/sheet/ui/PaperShapes';
import {LIGHT_COLORS, PAPER_COLORS} from '@/shared/theme/colors';
import {measureBoxes} from '../model/measureBoxes';

interface Props {
  layout: SheetLayout;
  focused: Measure | null;
  sizeDp: number;
}

/** Labels that run off the page show in this much room beside it. */
const ROOM_AROUND_PAGE = 0.04;

export function LayoutDrawing({layout, focused, sizeDp}: Props): ReactNode {
  const {pageWmm, pageHmm} = layout;
  const longSideMm = Math.max(pageWmm, pageHmm);
  const roomMm = longSideMm * ROOM_AROUND_PAGE;
  const dpMm = longSideMm / sizeDp;
  const labelColor = fitsPage(layout)
    ? PAPER_COLORS.outline
    : LIGHT_COLORS.danger;

  return (
    <Svg
      aria-hidden
      width={sizeDp}
      height={sizeDp}
      viewBox={`${-roomMm} ${-roomMm} ${pageWmm + 2 * roomMm} ${pageHmm + 2 * roomMm}`}>
      <PaperShape page={layout} lineMm={dpMm} />
      <BoxShapes
        boxes={cellBoxes(layout)}
        fill={labelColor}
        fillOpacity={0.25}
        stroke={labelColor}
        strokeWidth={dpMm * 0.75}
      />
      {focused && (
        <BoxShapes
          boxes={measureBoxes(layout, focused)}
          fill={PAPER_COLORS.accent}
          fillOpacity={0.45}
          stroke={PAPER_COLORS.accent}
          strokeWidth={dpMm * 2}
        />
      )}
    </Svg>
  );
}
