import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GAP, GUTTER, MIN_TOUCH} from '@/shared/theme/metrics';
import {Icon} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';
import {Touchable} from '@/shared/ui/Touchable';

interface Props {
  label: string;
  /** Empty when nothing is chosen. */
  value: string;
  detail?: string;
  onPress: () => void;
}

export function ValueRow({label, value, detail, onPress}: Props): ReactNode {
  const {t} = useTranslation();
  const shown = value || t('importing.noColumn');
  return (
    <Touchable
      aria-label={`${label}: ${shown}`}
      accessibilityHint={detail}
      onPress={onPress}
      style={styles.row}>
      <Text variant="caption" color="muted" style={styles.label}>
        {label}
      </Text>
      <View style={styles.value}>
        <Text
          variant={value ? 'strong' : 'body'}
          color={value ? 'text' : 'muted'}
          numberOfLines={3}>
          {shown}
        </Text>
        {!!detail && (
          <Text variant="caption" color="muted" numberOfLines={1}>
            {detail}
          </Text>
        )}
      </View>
      <Icon name="chevron-down" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: GUTTER,
    paddingRight: GAP,
    paddingVertical: 8,
  },
  label: {width: '30%'},
  value: {flex: 1},
});
