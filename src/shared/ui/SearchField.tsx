import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../theme/ColorsProvider';
import {GAP, MIN_TOUCH, RADIUS} from '../theme/metrics';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {Input} from './Input';

interface Props {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({label, value, onChangeText}: Props): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  return (
    <View
      style={[
        styles.frame,
        {backgroundColor: colors.card, borderColor: colors.fieldLine},
      ]}>
      <Icon name="magnify" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        enterKeyHint="search"
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: GAP,
    borderRadius: RADIUS.field,
    borderWidth: 1,
  },
  input: {flex: 1, minHeight: MIN_TOUCH},
});
