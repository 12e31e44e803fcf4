import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../theme/ColorsProvider';
import {GAP, MIN_TOUCH, RADIUS} from '../theme/metrics';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** The whole row is the switch, so it is one large target and one stop for a screen reader. */
export function SwitchRow({label, detail, value, onChange}: Props): ReactNode {
  const colors = useColors();
  const track = value
    ? {backgroundColor: colors.accent, borderColor: colors.accent}
    : {backgroundColor: colors.track, borderColor: colors.muted};
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={detail}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}>
      <View style={styles.words}>
        <Text variant="strong">{label}</Text>
        {!!detail && (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        )}
      </View>
      <View style={[styles.track, value && styles.trackOn, track]}>
        <View
          style={[
            styles.thumb,
            {backgroundColor: value ? colors.onAccent : colors.muted},
          ]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
  },
  words: {flex: 1},
  track: {width: 48, padding: 3, borderWidth: 2, borderRadius: RADIUS.pill},
  trackOn: {alignItems: 'flex-end'},
  thumb: {width: 18, height: 18, borderRadius: RADIUS.pill},
});
