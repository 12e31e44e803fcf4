import type {ReactNode} from 'react';
import {View} from 'react-native';
import {G, Path, Rect, Svg} from 'react-native-svg';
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
        <Path d="M72 0h24v126H72z" fill={TAPE} />
        <G transform="rotate(-4 84 66) translate(24 32)" strokeLinecap="round">
          <Rect width={120} height={68} rx={8} fill={PAPER_COLORS.paper} />
          <Path
            d="M15 14h46M15 54h36"
            stroke={PAPER_COLORS.accent}
            strokeWidth={6}
          />
          <Path
            d="M14.5 27.5h77M14.5 40.5h63"
            stroke={FAINT_LINE}
            strokeWidth={5}
          />
        </G>
      </Svg>
    </View>
  );
}
