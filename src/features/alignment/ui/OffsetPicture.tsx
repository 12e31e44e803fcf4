import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Circle, G, Path, Rect, Svg} from 'react-native-svg';
import {LIGHT_COLORS, PAPER_COLORS} from '@/shared/theme/colors';
import {RADIUS} from '@/shared/theme/metrics';

interface Props {
  /** How far the print will move from where it lies on the test page. */
  moveXmm: number;
  moveYmm: number;
}

const VIEW = '-56 -24 112 48';
const LABEL = {x: -30, y: -13, width: 60, height: 26, rx: 2};
const ARROW_HEAD = 'M-2 -1.4L0 0L-2 1.4';

/** Not to scale: half a millimetre must show, and ten must still fit. */
function unitsFor(moveMm: number): number {
  return Math.sign(moveMm) * 6 * Math.sqrt(Math.abs(moveMm));
}

/** The test page's dashed outline where it landed, and an arrow to where it will go. */
export function OffsetPicture({moveXmm, moveYmm}: Props): ReactNode {
  const x = -unitsFor(moveXmm);
  const y = -unitsFor(moveYmm);
  const arrowDegrees = (Math.atan2(moveYmm, moveXmm) * 180) / Math.PI;

  return (
    <View aria-hidden style={styles.desk}>
      <Svg width="100%" height={112} viewBox={VIEW}>
        <Rect
          {...LABEL}
          fill={PAPER_COLORS.paper}
          stroke={PAPER_COLORS.muted}
          strokeWidth={0.4}
        />
        <Circle r={2.5} fill={LIGHT_COLORS.successFill} />
        <G
          transform={`translate(${x} ${y})`}
          fill="none"
          stroke={PAPER_COLORS.accent}
          strokeWidth={0.7}>
          <Rect {...LABEL} strokeDasharray="2 1.5" />
          <Path d="M-3.5 0h7M0 -3.5v7" />
        </G>
        {(x !== 0 || y !== 0) && (
          <Path
            d={`M${-Math.hypot(x, y)} 0H0${ARROW_HEAD}`}
            transform={`rotate(${arrowDegrees})`}
            fill="none"
            stroke={LIGHT_COLORS.success}
            strokeWidth={0.7}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  desk: {borderRadius: RADIUS.field, backgroundColor: PAPER_COLORS.blank},
});
