import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../theme/ColorsProvider';
import {RADIUS} from '../theme/metrics';
import {Text} from './Text';

interface Props {
  label: string;
  done: number;
  total: number;
}

export function ProgressBar({label, done, total}: Props): ReactNode {
  const colors = useColors();
  const percent = total > 0 ? Math.round((100 * done) / total) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}>
      <View style={[styles.track, {backgroundColor: colors.track}]}>
        <View
          style={[
            styles.track,
            {width: `${percent}%`, backgroundColor: colors.accent},
          ]}
        />
      </View>
      <Text color="muted" centered>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {alignSelf: 'stretch', gap: 8},
  track: {height: 8, borderRadius: RADIUS.pill},
});
