import type {ReactNode, Ref} from 'react';
import {
  StyleSheet,
  TextInput,
  type TextInputInstance,
  type TextInputProps,
} from 'react-native';
import {useColors} from '../theme/ColorsProvider';
import {FONT, MAX_FONT_SCALE} from '../theme/metrics';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInputInstance>;
}

/** A bare text input in the app's type and colours. Fields put a frame around it. */
export function Input({style, ...rest}: InputProps): ReactNode {
  const colors = useColors();
  return (
    <TextInput
      // Autocorrect turns names and places into English words, and autofill
      // would offer the seller's own details for a customer's.
      autoCorrect={false}
      autoComplete="off"
      cursorColor={colors.accent}
      placeholderTextColor={colors.muted}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, {color: colors.text}, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    padding: 0,
    fontFamily: FONT.regular,
    fontSize: 17,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
