import {useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useColors} from '../theme/ColorsProvider';
import {GAP, GUTTER, RADIUS} from '../theme/metrics';
import {Input, type InputProps} from './Input';

interface Props extends Omit<InputProps, 'onFocus' | 'onBlur'> {
  /** Read out by screen readers. */
  label: string;
}

/** A multiline box that takes the room that is left. */
export function TextBox({label, style, ...inputProps}: Props): ReactNode {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const borderColor = focused ? colors.accent : colors.fieldLine;
  return (
    <Input
      multiline
      aria-label={label}
      textAlignVertical="top"
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={[styles.box, {backgroundColor: colors.card, borderColor}, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    minHeight: 80,
    paddingHorizontal: GUTTER,
    paddingVertical: GAP,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
});
