import type {ReactNode} from 'react';
import {StyleSheet, Text as NativeText, type TextProps} from 'react-native';
import type {ColorName} from '../theme/colors';
import {useColors} from '../theme/ColorsProvider';
import {MAX_FONT_SCALE, TEXT_STYLES, type TextVariant} from '../theme/metrics';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  centered = false,
  style,
  ...rest
}: Props): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TEXT_STYLES[variant],
        {color: colors[color]},
        centered && styles.centered,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  centered: {textAlign: 'center'},
});
