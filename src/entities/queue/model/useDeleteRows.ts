import {useTranslation} from 'react-i18next';
import {labelTitle} from '@/entities/label/model/describeLabel';
import {useConfirmedDelete} from '@/shared/storage/useConfirmedDelete';
import type {QueueRow} from './queueRow';
import {useQueue} from './useQueue';

/** Asks first, and tells whether the rows were deleted. */
export function useDeleteRows(): (
  rows: readonly QueueRow[],
) => Promise<boolean> {
  const {t} = useTranslation();
  const queue = useQueue();
  const confirmedDelete = useConfirmedDelete();

  return async rows => {
    const count = rows.length;
    const warning = {
      title: t('queue.deleteTitle', {count}),
      message: t('queue.deleteMessage', {
        count,
        name: rows[0] && labelTitle(rows[0].label),
      }),
    };
    return confirmedDelete(warning, () =>
      queue.remove(rows.map(row => row.id)),
    );
  };
}
