import {useTranslation} from 'react-i18next';
import {labelTitle} from '@/entities/label/model/describeLabel';
import type {Label} from '@/entities/label/model/label';
import {useSave} from '@/shared/storage/useSave';
import {useConfirm} from '@/shared/ui/ConfirmProvider';
import {useToast} from '@/shared/ui/ToastProvider';
import {queuedTest} from './queueRow';
import {useQueue} from './useQueue';

/** Adds ready labels and says so. It asks first where the queue already has one of them. */
export function useAddToQueue(): (
  rows: readonly {label: Label; copies: number}[],
) => Promise<void> {
  const {t} = useTranslation();
  const queue = useQueue();
  const save = useSave();
  const confirm = useConfirm();
  const toast = useToast();

  return async rows => {
    const labels = rows.map(row => row.label);
    const isQueued = queuedTest(queue.store.getState());
    const repeats = labels.filter(
      label => label.kind === 'address' && isQueued(label.snapshot),
    );
    const named = (some: readonly Label[]): {count: number; name: string} => ({
      count: some.length,
      name: some[0] ? labelTitle(some[0]) : '',
    });
    const isWanted =
      repeats.length === 0 ||
      (await confirm({
        title: t('queue.addAgainTitle'),
        message: t('queue.alreadyThere', named(repeats)),
        confirmLabel: t('queue.addAgain'),
      }));
    // Without their ids, which belong to the list that they come from.
    const newRows = rows.map(({label, copies}) => ({label, copies}));
    if (isWanted && (await save(() => queue.addRows(newRows)))) {
      toast(t('queue.added', named(labels)));
    }
  };
}
