import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import {useColors} from '@/shared/theme/ColorsProvider';
import {ParcelPicture} from '@/shared/ui/ParcelPicture';

const COLUMNS = [
  {x: 14, width: 34},
  {x: 56, width: 62},
  {x: 126, width: 28},
];
const HEADER_Y = 13;
const ROW_YS = [HEADER_Y, 44, 63, 82, 101];

/** A table of orders behind a labelled parcel. */
export function OrdersPicture(): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.picture}>
      <Svg width={168} height={122}>
        <Rect
          x={1}
          y={1}
          width={166}
          height={120}
          rx={14}
          fill={colors.card}
          stroke={colors.fieldLine}
        />
        <Path
          d="M0 32V14A14 14 0 0 1 14 0H154A14 14 0 0 1 168 14V32Z"
          fill={colors.accent}
        />
        {ROW_YS.flatMap(y =>
          COLUMNS.map(column => (
            <Rect
              key={`${column.x},${y}`}
              {...column}
              y={y}
              height={6}
              rx={3}
              fill={y === HEADER_Y ? colors.onAccent : colors.fieldLine}
            />
          )),
        )}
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
