import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useColors} from '@/shared/theme/ColorsProvider';
import {GAP, MIN_TOUCH, RADIUS} from '@/shared/theme/metrics';
import {Icon} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';
import {Touchable} from '@/shared/ui/Touchable';

const MARKS = {
  radio: {on: 'radiobox-marked', off: 'radiobox-blank'},
  checkbox: {on: 'checkbox-marked', off: 'checkbox-blank-outline'},
} as const;

interface Props {
  role: keyof typeof MARKS;
  checked: boolean;
  title: string;
  detail?: string;
  /** A short remark at the end of the row. */
  aside?: string;
  onPress: () => void;
}

export function ChoiceRow({
  role,
  checked,
  title,
  detail,
  aside,
  onPress,
}: Props): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      onPress={onPress}
      style={[styles.row, checked && {backgroundColor: colors.accentFill}]}>
      <Icon
        name={MARKS[role][checked ? 'on' : 'off']}
        color={checked ? 'accent' : 'muted'}
      />
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="caption" color="muted" numberOfLines={1}>
            {detail}
          </Text>
        )}
      </View>
      {!!aside && (
        <Text variant="label" color="muted">
          {aside}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    marginBottom: 4,
    paddingHorizontal: GAP,
    paddingVertical: 4,
    borderRadius: RADIUS.field,
  },
  words: {flex: 1},
});
