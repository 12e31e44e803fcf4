import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Correction} from '@/entities/sheet/model/sheet';
import {offsetWords} from '@/entities/sheet/ui/offsetWords';
import {GAP} from '@/shared/theme/metrics';
import {Card} from '@/shared/ui/Card';
import type {IconName} from '@/shared/ui/Icon';
import {IconTile} from '@/shared/ui/IconTile';
import {Text} from '@/shared/ui/Text';
import {scaleWords} from '../model/correctionWords';

interface Props {
  title: string;
  correction: Correction;
}

/** What a correction does, in words. */
export function CorrectionCard({title, correction}: Props): ReactNode {
  const {t} = useTranslation();
  const effects: [IconName, string][] = [
    ['arrow-left-right', offsetWords('x', correction.offsetXmm, t)],
    ['arrow-up-down', offsetWords('y', correction.offsetYmm, t)],
    ['arrow-expand', scaleWords(correction, t)],
  ];

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {effects.map(([icon, words]) => (
        <View key={icon} style={styles.effect}>
          <IconTile icon={icon} tone="success" size={32} />
          <Text style={styles.words}>{words}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 8},
  effect: {flexDirection: 'row', alignItems: 'center', gap: GAP},
  words: {flex: 1},
});
