import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {labelTitle} from '@/entities/label/model/describeLabel';
import {LabelRow} from '@/entities/label/ui/LabelRow';
import {countLabels} from '@/entities/queue/model/queueRow';
import {useAddToQueue} from '@/entities/queue/model/useAddToQueue';
import {useDateWords} from '@/shared/i18n/useDateWords';
import {GAP} from '@/shared/theme/metrics';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {IconButton} from '@/shared/ui/IconButton';
import {Text} from '@/shared/ui/Text';
import type {HistoryLine} from '../model/historyLines';

export const HistoryLineView = memo(function HistoryLineView({
  line,
}: {
  line: HistoryLine;
}): ReactNode {
  const {t} = useTranslation();
  const dateWords = useDateWords();
  const addToQueue = useAddToQueue();

  switch (line.kind) {
    case 'day':
      return (
        <Text role="heading" variant="title" style={styles.day}>
          {dateWords.day(line.printedAt)}
        </Text>
      );
    case 'job':
      return (
        <View style={styles.job}>
          <View style={styles.jobWords}>
            <Text variant="strong">
              {dateWords.time(line.printedAt)} ·{' '}
              {t('common.labels', {count: countLabels(line.labels)})}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={1}>
              {line.printedOn}
            </Text>
          </View>
          {line.labels.length > 1 && (
            <Button
              kind="soft"
              label={t('history.addAll')}
              onPress={() => addToQueue(line.labels)}
            />
          )}
        </View>
      );
    case 'label': {
      const {label, copies} = line.printed;
      const add = (): Promise<void> => addToQueue([line.printed]);
      return (
        <Card flush>
          <LabelRow
            label={label}
            copies={copies}
            onPress={add}
            actions={
              <IconButton
                icon="playlist-plus"
                color="accent"
                label={t('history.addOne', {name: labelTitle(label)})}
                onPress={add}
              />
            }
          />
        </Card>
      );
    }
  }
});

const styles = StyleSheet.create({
  day: {paddingHorizontal: 4, marginBottom: -8},
  job: {flexDirection: 'row', alignItems: 'center', gap: GAP, paddingLeft: 4},
  jobWords: {flex: 1},
});
