import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useColors} from '../theme/ColorsProvider';
import {MIN_TOUCH, RADIUS} from '../theme/metrics';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useHasLargeText} from './useHasLargeText';

interface Props<Value> {
  /** Read out by screen readers. */
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => unknown;
  style?: StyleProp<ViewStyle>;
}

const INSET = 3;
const MOST_IN_ONE_ROW = 4;

/** One choice out of a few. */
export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
  style,
}: Props<Value>): ReactNode {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const chosenLook = {
    backgroundColor: colors.card,
    borderColor: colors.fieldLine,
  };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, {backgroundColor: colors.track}, style]}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              options.length > MOST_IN_ONE_ROW && styles.third,
              hasLargeText && styles.whole,
            ]}>
            <View style={[styles.face, chosen && chosenLook]}>
              <Text
                variant="strong"
                color={chosen ? 'accent' : 'muted'}
                centered
                style={styles.label}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.field},
  whole: {flexBasis: '100%'},
  third: {flexBasis: '30%'},
  option: {flexGrow: 1, flexBasis: 0, minHeight: MIN_TOUCH, padding: INSET},
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: 4,
    borderRadius: RADIUS.field - INSET,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  label: {fontSize: 15, lineHeight: 23},
});
