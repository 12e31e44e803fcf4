import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {
  countLabels,
  rowsToPrint,
  type QueueRow,
} from '@/entities/queue/model/queueRow';
import {useQueue, useQueueRows} from '@/entities/queue/model/useQueue';
import {useStackNavigation} from '@/shared/navigation/useStackNavigation';
import {useSave} from '@/shared/storage/useSave';
import {GUTTER} from '@/shared/theme/metrics';
import {Button} from '@/shared/ui/Button';
import {Notice} from '@/shared/ui/Notice';
import {Screen, screenContent} from '@/shared/ui/Screen';
import {useQueueHeader} from '../model/useQueueHeader';
import {useSelection} from '../model/useSelection';
import {ADD_BUTTON_SIZE, AddButton} from './AddButton';
import {EmptyQueue} from './EmptyQueue';
import {QueueCard} from './QueueCard';
import {QueueNotices} from './QueueNotices';
import {SelectionFooter} from './SelectionFooter';

export function QueueScreen(): ReactNode {
  const rows = useQueueRows();
  return rows.length === 0 ? <EmptyQueue /> : <FilledQueue rows={rows} />;
}

function FilledQueue({rows}: {rows: readonly QueueRow[]}): ReactNode {
  const {t} = useTranslation();
  const queue = useQueue();
  const save = useSave();
  const selection = useSelection(rows);
  const header = useQueueHeader(selection);
  const {mode, ids} = selection;

  async function moveAfter(id: string | null): Promise<void> {
    if (await save(() => queue.moveAfter([...ids], id))) {
      selection.end();
    }
  }

  const footers = {
    off: <PrintButton rows={rowsToPrint(rows)} />,
    choosing: <SelectionFooter selection={selection} />,
    moving: (
      <Button
        kind="soft"
        icon="arrow-collapse-up"
        label={t('queue.moveToTop')}
        onPress={() => moveAfter(null)}
      />
    ),
  };

  return (
    <Screen
      fixed
      {...header}
      pinned={
        mode === 'moving' && (
          <Notice text={t('queue.moveHint', {count: selection.rows.length})} />
        )
      }
      footer={footers[mode]}>
      <FlatList
        data={mode === 'moving' ? rows.filter(row => !ids.has(row.id)) : rows}
        contentContainerStyle={[screenContent, styles.list]}
        ListHeaderComponent={
          mode === 'off' ? <QueueNotices rows={rows} /> : undefined
        }
        renderItem={({item}) => (
          <QueueCard
            row={item}
            mode={mode}
            chosen={ids.has(item.id)}
            onToggle={selection.toggle}
            onMoveAfter={mode === 'moving' ? moveAfter : undefined}
          />
        )}
      />
      {mode === 'off' && <AddButton />}
    </Screen>
  );
}

function PrintButton({rows}: {rows: readonly QueueRow[]}): ReactNode {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const isRepeat = rows.some(row => row.printedAt !== undefined);
  return (
    <Button
      icon="printer-outline"
      label={t(isRepeat ? 'queue.printAgain' : 'queue.print', {
        count: countLabels(rows),
      })}
      onPress={() =>
        navigation.navigate('Print', {rowIds: rows.map(row => row.id)})
      }
    />
  );
}

const styles = StyleSheet.create({
  list: {paddingBottom: ADD_BUTTON_SIZE + 2 * GUTTER},
});
