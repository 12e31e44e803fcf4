import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {GAP} from '@/shared/theme/metrics';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Notice} from '@/shared/ui/Notice';
import {Screen, screenContent} from '@/shared/ui/Screen';
import {SectionTitle} from '@/shared/ui/SectionTitle';
import type {ImportOutcome} from '../../model/importOutcome';
import {useResultStep} from '../../model/useResultStep';
import {FailedRow} from './FailedRow';

interface Props {
  outcome: ImportOutcome;
  onCheckColumns: () => void;
}

export function ResultStep({outcome, onCheckColumns}: Props): ReactNode {
  const {t} = useTranslation();
  const {failures, savedToBook} = outcome;
  const {
    addedIds,
    toCheckCount,
    toMendCount,
    repeatCount,
    removeRepeats,
    review,
    mend,
    finish,
  } = useResultStep(outcome);

  const summary = (
    <>
      {addedIds.size > 0 || outcome.repeatIds.length > 0 ? (
        <EmptyState
          icon="check-bold"
          tone="success"
          title={t('importing.added', {count: addedIds.size})}
          text={t(
            savedToBook ? 'importing.inQueueAndBook' : 'importing.inQueue',
          )}
        />
      ) : (
        <EmptyState
          icon="file-alert-outline"
          tone="danger"
          title={t('importing.noneAdded')}
          text={t('importing.noneAddedText')}>
          <Button
            kind="soft"
            label={t('importing.checkColumns')}
            onPress={onCheckColumns}
          />
        </EmptyState>
      )}
      {toCheckCount > 0 && (
        <Notice
          tone="doubt"
          text={t('importing.needCheck', {count: toCheckCount})}
          action={{label: t('importing.review'), onPress: review}}
        />
      )}
      {repeatCount > 0 && (
        <Notice
          tone="doubt"
          text={t('importing.repeats', {count: repeatCount})}
          action={{label: t('importing.removeRepeats'), onPress: removeRepeats}}
        />
      )}
      {failures.length > 0 && (
        <SectionTitle>
          {toMendCount > 0
            ? t('importing.failed', {count: toMendCount})
            : t('importing.allFixed')}
        </SectionTitle>
      )}
    </>
  );

  return (
    <Screen
      fixed
      title={t('importing.title')}
      footer={<Button label={t('common.done')} onPress={finish} />}>
      <FlatList
        data={failures}
        keyExtractor={row => row.rowId}
        renderItem={({item}) => (
          <FailedRow
            row={item}
            isMended={addedIds.has(item.rowId)}
            onPress={() => mend(item)}
          />
        )}
        ListHeaderComponent={summary}
        ListHeaderComponentStyle={styles.summary}
        contentContainerStyle={screenContent}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {flexGrow: 1, gap: GAP},
});
