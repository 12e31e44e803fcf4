import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH} from '@/shared/theme/metrics';
import {IconButton} from '@/shared/ui/IconButton';
import {Text} from '@/shared/ui/Text';

interface Props {
  label: string;
  index: number;
  count: number;
  onChange: (index: number) => void;
  onZoom?: () => void;
}

export function Pager({
  label,
  index,
  count,
  onChange,
  onZoom,
}: Props): ReactNode {
  const {t} = useTranslation();
  return (
    <View style={[styles.pager, onZoom && styles.balanced]}>
      <View style={styles.turns}>
        <IconButton
          icon="chevron-left"
          color="text"
          label={t('print.previous')}
          disabled={index === 0}
          onPress={() => onChange(index - 1)}
        />
        <Text aria-live="polite" color="muted" centered style={styles.label}>
          {label}
        </Text>
        <IconButton
          icon="chevron-right"
          color="text"
          label={t('print.next')}
          disabled={index >= count - 1}
          onPress={() => onChange(index + 1)}
        />
      </View>
      {onZoom && (
        <IconButton
          icon="magnify-plus-outline"
          color="accent"
          fill="accentFill"
          label={t('print.zoom')}
          onPress={onZoom}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: {flexDirection: 'row'},
  balanced: {paddingLeft: MIN_TOUCH},
  turns: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: {flexShrink: 1},
});
