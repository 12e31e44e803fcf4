import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import {clamp, isWithin, parseDecimal, type Limits} from '@/shared/lib/numbers';
import {GAP} from '@/shared/theme/metrics';
import {Card} from '@/shared/ui/Card';
import {Stepper} from '@/shared/ui/Stepper';
import {Text} from '@/shared/ui/Text';
import {offsetWords, signedMm} from './offsetWords';

interface Props {
  axis: 'x' | 'y';
  text: string;
  limits: Limits;
  onChange: (text: string) => void;
}

const STEP_MM = 0.5;

/** How far to move the print along one axis, with the direction in words. */
export function OffsetField({axis, text, limits, onChange}: Props): ReactNode {
  const {t} = useTranslation();
  const offsetMm = parseDecimal(text);
  const isValid = isWithin(offsetMm, limits);
  const label = t(`sheets.offset.${axis}`);

  return (
    <Card style={styles.card}>
      <View style={styles.words}>
        <Text aria-hidden variant="heading">
          {label}
        </Text>
        <Text
          aria-live="polite"
          variant="caption"
          color={isValid ? 'muted' : 'danger'}>
          {isValid
            ? offsetWords(axis, offsetMm, t)
            : t('common.numberBetween', {...limits})}
        </Text>
      </View>
      <Stepper
        label={label}
        value={text}
        // The decimal pad has no minus sign.
        keyboardType={
          Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'
        }
        onChangeText={onChange}
        onStep={direction =>
          onChange(
            signedMm(clamp((offsetMm || 0) + direction * STEP_MM, limits)),
          )
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingVertical: GAP,
    paddingRight: GAP,
  },
  words: {flex: 1},
});
