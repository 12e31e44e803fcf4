import {useState, type ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import type {ColorName} from '../theme/colors';
import {useColors} from '../theme/ColorsProvider';
import {RADIUS} from '../theme/metrics';
import {Input, type InputProps} from './Input';
import {Text} from './Text';
import {useAnnouncement} from './useAnnouncement';

export interface TextFieldProps extends Omit<InputProps, 'style'> {
  label: string;
  error?: string;
  hint?: string;
  /** Outlines the field in amber. */
  inDoubt?: boolean;
  /** Shown after the value, such as "mm". */
  unit?: string;
  /** Grows to show a long value whole, though it stays one line of text. */
  wraps?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The input reaches up behind the label, so a tap anywhere in the frame lands on it. */
const LABEL_HEIGHT = 24;

function outlineOf(
  hasError: boolean,
  inDoubt: boolean,
  focused: boolean,
): ColorName {
  if (hasError) {
    return 'danger';
  }
  if (inDoubt) {
    return 'doubtLine';
  }
  return focused ? 'accent' : 'fieldLine';
}

export function TextField({
  label,
  error,
  hint,
  inDoubt = false,
  unit,
  wraps = false,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const outline = outlineOf(!!error, inDoubt, focused);
  const footnote = error || hint;
  useAnnouncement(error);

  return (
    <View style={style}>
      <View
        style={[
          styles.frame,
          outline !== 'fieldLine' && styles.marked,
          {backgroundColor: colors.card, borderColor: colors[outline]},
        ]}>
        <Text
          aria-hidden
          variant="caption"
          color="muted"
          numberOfLines={1}
          style={styles.label}>
          {label}
        </Text>
        <View style={styles.valueRow}>
          <Input
            aria-label={label}
            multiline={wraps}
            scrollEnabled={!wraps}
            submitBehavior={
              inputProps.enterKeyHint === 'next' ? 'submit' : 'blurAndSubmit'
            }
            onFocus={event => {
              setFocused(true);
              onFocus?.(event);
            }}
            onBlur={event => {
              setFocused(false);
              onBlur?.(event);
            }}
            style={styles.input}
            {...inputProps}
          />
          {!!unit && (
            <Text color="muted" style={styles.unit}>
              {unit}
            </Text>
          )}
        </View>
      </View>
      {!!footnote && (
        <Text
          role={error ? 'alert' : undefined}
          aria-live="polite"
          variant="caption"
          color={error ? 'danger' : 'muted'}
          style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {borderRadius: RADIUS.field, borderWidth: 1, padding: 1},
  marked: {borderWidth: 2, padding: 0},
  label: {paddingHorizontal: 13, paddingTop: 4, fontSize: 13, lineHeight: 20},
  valueRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    marginTop: -LABEL_HEIGHT,
  },
  input: {
    flex: 1,
    paddingHorizontal: 13,
    paddingTop: LABEL_HEIGHT - 3,
    paddingBottom: 3,
  },
  unit: {paddingRight: 13, paddingBottom: 5},
  footnote: {paddingHorizontal: 14, paddingTop: 4},
});
