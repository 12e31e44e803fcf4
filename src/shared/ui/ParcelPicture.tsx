import type {ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {G, Rect} from 'react-native-svg';
import {PAPER_COLORS} from '../theme/colors';

const KRAFT = '#D9B07C';
const TAPE = '#C59A5F';
const FAINT_LINE = '#C6CCDC';

/** Parchi's mark: an address slip on a parcel. */
export function ParcelPicture({width}: {width: number}): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.75} viewBox="0 0 168 126">
        <Rect width={168} height={126} rx={14} fill={KRAFT} />
        <Rect x={72} width={24} height={126} fill={TAPE} />
        <G transform="rotate(-4 84 66)">
          <Rect
            x={24}
            y={32}
            width={120}
            height={68}
            rx={8}
            fill={PAPER_COLORS.paper}
          />
          <Rect
            x={36}
            y={43}
            width={52}
            height={6}
            rx={3}
            fill={PAPER_COLORS.accent}
          />
          <Rect
            x={36}
            y={57}
            width={82}
            height={5}
            rx={2.5}
            fill={FAINT_LINE}
          />
          <Rect
            x={36}
            y={70}
            width={68}
            height={5}
            rx={2.5}
            fill={FAINT_LINE}
          />
          <Rect
            x={36}
            y={83}
            width={42}
            height={6}
            rx={3}
            fill={PAPER_COLORS.accent}
          />
        </G>
      </Svg>
    </View>
  );
}
