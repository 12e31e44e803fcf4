import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {TONES, type Tone} from '../theme/colors';
import {useColors} from '../theme/ColorsProvider';
import {GAP, MIN_TOUCH, RADIUS} from '../theme/metrics';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable, type Action} from './Touchable';
import {useAnnouncement} from './useAnnouncement';

const ICONS: Record<Tone, IconName> = {
  accent: 'information-outline',
  neutral: 'information-outline',
  doubt: 'alert-outline',
  danger: 'alert-circle-outline',
  success: 'check-circle-outline',
};

interface Props {
  text: string;
  tone?: Tone;
  icon?: IconName;
  action?: {label: string; onPress: Action};
}

/** A banner: a hint, something to check, or a failure with its next step. */
export function Notice({
  text,
  tone = 'accent',
  icon = ICONS[tone],
  action,
}: Props): ReactNode {
  const colors = useColors();
  const {ink, fill} = TONES[tone];
  const urgent = tone === 'doubt' || tone === 'danger';
  useAnnouncement(tone === 'danger' ? text : undefined);
  return (
    <View style={[styles.notice, {backgroundColor: colors[fill]}]}>
      <Icon name={icon} size={22} color={ink} />
      <Text
        role={urgent ? 'alert' : undefined}
        aria-live="polite"
        variant={urgent ? 'strong' : 'body'}
        color={ink}
        style={styles.text}>
        {text}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text
            variant="heading"
            color={ink}
            centered
            style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: MIN_TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: 14,
    borderRadius: RADIUS.field,
  },
  text: {flex: 1, paddingVertical: 10, fontSize: 15, lineHeight: 23},
  action: {
    minHeight: MIN_TOUCH,
    minWidth: MIN_TOUCH,
    maxWidth: '36%',
    justifyContent: 'center',
  },
  actionLabel: {fontSize: 15, lineHeight: 23},
});
