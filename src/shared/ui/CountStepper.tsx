import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {clamp, parseDecimal, type Limits} from '../lib/numbers';
import {GAP} from '../theme/metrics';
import {Stepper} from './Stepper';
import {Text} from './Text';

interface Props {
  label: string;
  value: number;
  limits: Limits;
  step?: number;
  onChange: (value: number) => unknown;
}

/** A labelled whole number, which never leaves its limits. */
export function CountStepper({
  label,
  value,
  limits,
  step = 1,
  onChange,
}: Props): ReactNode {
  const [typed, setTyped] = useState<string | null>(null);

  function type(text: string): void {
    const count = Math.round(parseDecimal(text));
    setTyped(count > limits.max ? null : text);
    if (!Number.isNaN(count)) {
      onChange(clamp(count, limits));
    }
  }

  return (
    <View style={styles.row}>
      <Text aria-hidden variant="strong" style={styles.label}>
        {label}
      </Text>
      <Stepper
        label={label}
        value={typed ?? String(value)}
        onChangeText={type}
        onBlur={() => setTyped(null)}
        onStep={direction => {
          setTyped(null);
          onChange(clamp(value + direction * step, limits));
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: GAP},
  label: {flex: 1},
});
