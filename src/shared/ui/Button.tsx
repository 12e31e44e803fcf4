import type {ReactNode} from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type {ColorName} from '../theme/colors';
import {useColors} from '../theme/ColorsProvider';
import {GUTTER, MIN_TOUCH, RADIUS} from '../theme/metrics';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable, type Action} from './Touchable';

type ButtonKind = 'main' | 'soft' | 'plain' | 'danger';

const LOOKS: Record<
  ButtonKind,
  {ink: ColorName; fill?: ColorName; large?: boolean}
> = {
  main: {ink: 'onAccent', fill: 'accent', large: true},
  danger: {ink: 'onAccent', fill: 'danger', large: true},
  soft: {ink: 'accent', fill: 'accentFill'},
  plain: {ink: 'accent'},
};

interface Props {
  label: string;
  onPress: Action;
  kind?: ButtonKind;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  kind = 'main',
  icon,
  busy = false,
  disabled = false,
  style,
}: Props): ReactNode {
  const colors = useColors();
  const {ink, fill, large} = LOOKS[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[
        styles.button,
        large && styles.large,
        fill && {backgroundColor: colors[fill]},
        style,
      ]}>
      {busy && <ActivityIndicator color={colors[ink]} />}
      {!busy && icon && <Icon name={icon} size={22} color={ink} />}
      <Text
        variant={large ? 'heading' : 'strong'}
        color={ink}
        centered
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    borderRadius: RADIUS.field,
  },
  large: {minHeight: 52},
  label: {flexShrink: 1},
});
