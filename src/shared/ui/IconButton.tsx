import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {ColorName} from '../theme/colors';
import {useColors} from '../theme/ColorsProvider';
import {MIN_TOUCH, RADIUS} from '../theme/metrics';
import {Icon, type IconName} from './Icon';
import {Touchable, type Action} from './Touchable';

interface Props {
  icon: IconName;
  /** Read out by screen readers. */
  label: string;
  onPress: Action;
  color?: ColorName;
  fill?: ColorName;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  fill,
  disabled,
}: Props): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      repeats
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, fill && {backgroundColor: colors[fill]}]}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH,
    height: MIN_TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
});
