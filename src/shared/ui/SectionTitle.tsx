import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Text} from './Text';

export function SectionTitle({children}: {children: string}): ReactNode {
  return (
    <Text role="heading" variant="label" color="muted" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  // Sits nearer to what it names than to what came before.
  title: {paddingHorizontal: 4, marginBottom: -4},
});
