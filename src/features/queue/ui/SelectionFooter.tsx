import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {COPIES, countLabels} from '@/entities/queue/model/queueRow';
import {useQueue} from '@/entities/queue/model/useQueue';
import {useStackNavigation} from '@/shared/navigation/useStackNavigation';
import {useSave} from '@/shared/storage/useSave';
import {GAP} from '@/shared/theme/metrics';
import {Button} from '@/shared/ui/Button';
import {CountStepper} from '@/shared/ui/CountStepper';
import {Notice} from '@/shared/ui/Notice';
import {Text} from '@/shared/ui/Text';
import type {Selection} from '../model/useSelection';

/** What can be done with the chosen rows. */
export function SelectionFooter({
  selection,
}: {
  selection: Selection;
}): ReactNode {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const queue = useQueue();
  const save = useSave();
  const {rows} = selection;
  const rowIds = rows.map(row => row.id);

  if (!rows[0]) {
    return <Notice text={t('queue.selectHint')} />;
  }
  return (
    <>
      {new Set(rows.map(row => row.copies)).size > 1 ? (
        <Text variant="caption" color="muted" centered>
          {t('queue.mixedCopies')}
        </Text>
      ) : (
        <CountStepper
          label={t('queue.copies')}
          value={rows[0].copies}
          limits={COPIES}
          onChange={copies => save(() => queue.setCopies(rowIds, copies))}
        />
      )}
      <View style={styles.buttons}>
        <Button
          kind="soft"
          icon="swap-vertical"
          label={t('queue.move')}
          onPress={() => selection.setMode('moving')}
        />
        <Button
          label={t('queue.print', {count: countLabels(rows)})}
          onPress={() => {
            selection.end();
            navigation.navigate('Print', {rowIds});
          }}
          style={styles.print}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', gap: GAP},
  print: {flex: 1},
});
