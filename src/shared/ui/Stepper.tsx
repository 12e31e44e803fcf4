import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FONT, MIN_TOUCH} from '../theme/metrics';
import {IconButton} from './IconButton';
import {Input, type InputProps} from './Input';

interface Props extends InputProps {
  /** Read out by screen readers. */
  label: string;
  onStep: (direction: 1 | -1) => void;
}

/** A number that can be typed or stepped. Its owner reads and limits the text. */
export function Stepper({label, onStep, ...inputProps}: Props): ReactNode {
  const {t} = useTranslation();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        label={t('common.decrease', {name: label})}
        color="accent"
        fill="accentFill"
        onPress={() => onStep(-1)}
      />
      <Input
        aria-label={label}
        keyboardType="number-pad"
        selectTextOnFocus
        maxFontSizeMultiplier={1.4}
        style={styles.value}
        {...inputProps}
      />
      <IconButton
        icon="plus"
        label={t('common.increase', {name: label})}
        color="accent"
        fill="accentFill"
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {flexDirection: 'row', alignItems: 'center'},
  value: {
    width: 64,
    minHeight: MIN_TOUCH,
    fontFamily: FONT.bold,
    fontSize: 18,
    textAlign: 'center',
  },
});
