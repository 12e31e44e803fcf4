import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useColors} from '../theme/ColorsProvider';
import {GAP, GUTTER} from '../theme/metrics';
import {Text} from './Text';

export function BusyState({label}: {label: string}): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <Text aria-live="polite" color="muted" centered>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP,
    padding: GUTTER,
  },
});
