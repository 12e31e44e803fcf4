import type {ReactNode} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {useColors} from '../theme/ColorsProvider';
import {GAP, GUTTER, RADIUS} from '../theme/metrics';

interface Props extends ViewProps {
  /** No padding, for rows that bring their own. */
  flush?: boolean;
}

export function Card({flush = false, style, ...rest}: Props): ReactNode {
  const colors = useColors();
  const look = {backgroundColor: colors.card, borderColor: colors.line};
  return (
    <View
      style={[styles.card, look, !flush && styles.padded, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: RADIUS.card, borderWidth: 1, overflow: 'hidden'},
  padded: {padding: GUTTER, gap: GAP},
});
