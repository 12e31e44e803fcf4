import type {ReactNode} from 'react';
import {G, Path, Rect, Svg, Text as SvgText} from 'react-native-svg';
import type {PageSize} from '@/entities/sheet/model/sheet';
import {PAPER_COLORS} from '@/shared/theme/colors';
import {FONT} from '@/shared/theme/metrics';
import {ACROSS, axisOf, type Letter} from '../model/measuringLines';

interface Props {
  page: PageSize;
  letter: Letter;
}

const LONG_SIDE_DP = 88;
/** Farther in than on paper, so that the short readings can be seen. */
const LINE_INSET_DP = 18;
const HALF_LINE_DP = 10;
const LETTER_DISTANCE_DP = 9;

/** The test page, with an arrow from the paper's edge to one lettered line. */
export function ReadingPicture({page, letter}: Props): ReactNode {
  const dpPerMm = LONG_SIDE_DP / Math.max(page.pageWmm, page.pageHmm);
  const width = page.pageWmm * dpPerMm;
  const height = page.pageHmm * dpPerMm;
  const axis = axisOf(letter);
  const isAcross = axis === ACROSS;
  const length =
    letter === axis.near
      ? LINE_INSET_DP
      : page[axis.pageSide] * dpPerMm - LINE_INSET_DP;
  const letterAt = length + LETTER_DISTANCE_DP;

  return (
    <Svg aria-hidden width={width} height={height}>
      <Rect
        width={width}
        height={height}
        fill={PAPER_COLORS.paper}
        stroke={PAPER_COLORS.outline}
        strokeWidth={2}
      />
      <G
        transform={
          isAcross
            ? `translate(0 ${height / 2})`
            : `translate(${width / 2} 0) rotate(90)`
        }
        fill="none"
        strokeWidth={2}>
        <Path
          d={`M${length} ${-HALF_LINE_DP}v${2 * HALF_LINE_DP}`}
          stroke="black"
        />
        <Path
          d={`M1 -5v10M0 0H${length - 2}m-5 -4l5 4l-5 4`}
          stroke={PAPER_COLORS.accent}
        />
      </G>
      <SvgText
        transform={
          isAcross
            ? `translate(${letterAt} ${height / 2})`
            : `translate(${width / 2} ${letterAt})`
        }
        dy={4}
        fontFamily={FONT.bold}
        fontSize={14}
        textAnchor="middle"
        fill="black">
        {letter}
      </SvgText>
    </Svg>
  );
}
