import {useRef, type ReactNode} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useRaiseShield} from './DoubleTapShield';

/** What a tap does. It handles its own failures. */
export type Action = () => unknown;

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: Action;
  /** For a button that is meant to be tapped quickly many times. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
}

/**
 * Anything that can be tapped. While an async action runs, further taps are
 * ignored, so a double tap never saves or prints twice.
 */
export function Touchable({
  onPress,
  repeats = false,
  role = 'button',
  style,
  disabled,
  ...rest
}: Props): ReactNode {
  const running = useRef(false);
  const raiseShield = useRaiseShield();

  function press(): void {
    if (running.current) {
      return;
    }
    if (role === 'button' && !repeats) {
      raiseShield();
    }
    const result = onPress();
    if (result instanceof Promise) {
      running.current = true;
      void result.finally(() => {
        running.current = false;
      });
    }
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={press}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        disabled && !rest['aria-busy'] && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.4},
});
