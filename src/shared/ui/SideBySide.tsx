import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {GAP} from '../theme/metrics';
import {useHasLargeText} from './useHasLargeText';

/** Gives each child an equal share of a row, or with large text a row of its own. */
export function SideBySide({children}: {children: ReactNode}): ReactNode {
  if (useHasLargeText()) {
    return <View style={styles.column}>{children}</View>;
  }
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
  column: {gap: GAP},
  share: {flex: 1},
});
