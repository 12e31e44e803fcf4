import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../theme/ColorsProvider';

export function Divider(): ReactNode {
  const colors = useColors();
  return <View style={[styles.divider, {backgroundColor: colors.line}]} />;
}

const styles = StyleSheet.create({
  divider: {height: 1},
});
