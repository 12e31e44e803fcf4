import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {GAP} from '../theme/metrics';

/** Gives each child an equal share of a row. */
export function SideBySide({children}: {children: ReactNode}): ReactNode {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => child && <View style={styles.share}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: GAP},
  share: {flex: 1},
});
