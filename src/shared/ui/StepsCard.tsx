import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {GAP} from '../theme/metrics';
import {Badge} from './Badge';
import {Card} from './Card';
import {Text} from './Text';

interface Props {
  title: string;
  steps: string[];
}

/** Numbered things to do outside the app. */
export function StepsCard({title, steps}: Props): ReactNode {
  return (
    <Card>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <Badge label={String(index + 1)} />
          <Text style={styles.text}>{step}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: {flexDirection: 'row', alignItems: 'flex-start', gap: GAP},
  text: {flex: 1},
});
