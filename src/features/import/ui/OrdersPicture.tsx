import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {G, Path} from 'react-native-svg';
import {useColors} from '@/shared/theme/ColorsProvider';
import {ParcelPicture} from '@/shared/ui/ParcelPicture';

/** Three strokes that stand for the cells of a row. */
function rowAt(y: number): string {
  return `M17 ${y}h28m14 0h56m14 0h22`;
}

const HEADER_BAND = 'M0 32V14A14 14 0 0 1 14 0H154A14 14 0 0 1 168 14V32Z';
const BODY = 'M1 32V107A14 14 0 0 0 15 121H153A14 14 0 0 0 167 107V32';
const HEADER_CELLS = rowAt(16);
const BODY_CELLS = [47, 66, 85, 104].map(rowAt).join('');

/** A table of orders behind a labelled parcel. */
export function OrdersPicture(): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.picture}>
      <Svg width={168} height={122}>
        <Path d={BODY} fill={colors.card} stroke={colors.fieldLine} />
        <Path d={HEADER_BAND} fill={colors.accent} />
        <G strokeWidth={6} strokeLinecap="round">
          <Path d={HEADER_CELLS} stroke={colors.onAccent} />
          <Path d={BODY_CELLS} stroke={colors.fieldLine} />
        </G>
      </Svg>
      <View style={styles.parcel}>
        <ParcelPicture width={112} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {width: 216, height: 144, alignSelf: 'center'},
  parcel: {position: 'absolute', right: 0, bottom: 0},
});
