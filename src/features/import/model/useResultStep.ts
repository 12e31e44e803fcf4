import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {hasDoubts} from '@/entities/label/model/describeLabel';
import {useDeleteRows} from '@/entities/queue/model/useDeleteRows';
import {useQueueRows} from '@/entities/queue/model/useQueue';
import {useLeaveGuard} from '@/shared/navigation/useLeaveGuard';
import {useStackNavigation} from '@/shared/navigation/useStackNavigation';
import type {ImportOutcome, RowToMend} from './importOutcome';

interface ResultStep {
  /** This import's rows in the queue, the mended ones included. */
  addedIds: ReadonlySet<string>;
  toCheckCount: number;
  toMendCount: number;
  repeatCount: number;
  removeRepeats: () => Promise<boolean>;
  review: () => void;
  mend: (row: RowToMend) => void;
  finish: () => void;
}

/** Follows the queue, so the counts change as the seller checks and mends rows. */
export function useResultStep({
  addedRowIds,
  failures,
  repeatIds,
  savedToBook,
}: ImportOutcome): ResultStep {
  const {t} = useTranslation();
  const deleteRows = useDeleteRows();
  const navigation = useStackNavigation();
  const queueRows = useQueueRows();
  const added = useMemo(() => {
    const ids = new Set([...addedRowIds, ...failures.map(row => row.rowId)]);
    return queueRows.filter(row => ids.has(row.id));
  }, [addedRowIds, failures, queueRows]);
  const addedIds = new Set(added.map(row => row.id));
  const toCheck = added.filter(row => hasDoubts(row.label)).map(row => row.id);
  const repeated = new Set(repeatIds);
  const repeats = added.filter(row => repeated.has(row.id));
  const toMendCount = failures.filter(row => !addedIds.has(row.rowId)).length;
  const leave = useLeaveGuard(toMendCount > 0, {
    title: t('importing.leaveTitle'),
    message: t('importing.leaveMessage'),
    cancelLabel: t('common.cancel'),
  });

  return {
    addedIds,
    toCheckCount: toCheck.length,
    toMendCount,
    repeatCount: repeats.length,
    removeRepeats: () => deleteRows(repeats),
    review: () => navigation.navigate('Review', {of: 'rows', rowIds: toCheck}),
    mend: ({label, rowId}) =>
      navigation.navigate(
        'Review',
        addedIds.has(rowId)
          ? {of: 'rows', rowIds: [rowId]}
          : {of: 'draft', label, saveToBook: savedToBook, rowId},
      ),
    finish: () => leave(),
  };
}
