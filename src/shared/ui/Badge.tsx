import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {TONES, type Tone} from '../theme/colors';
import {useColors} from '../theme/ColorsProvider';
import {RADIUS} from '../theme/metrics';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({label, tone = 'accent', icon}: BadgeProps): ReactNode {
  const colors = useColors();
  const {ink, fill} = TONES[tone];
  return (
    <View style={[styles.badge, {backgroundColor: colors[fill]}]}>
      {icon && <Icon name={icon} size={16} color={ink} />}
      <Text variant="label" color={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
  },
  label: {flexShrink: 1, fontSize: 13},
});
