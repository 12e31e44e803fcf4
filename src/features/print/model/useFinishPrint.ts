import {useTranslation} from 'react-i18next';
import {HISTORY_DAYS} from '@/entities/history/model/historyStore';
import {useQueue} from '@/entities/queue/model/useQueue';
import {useStackNavigation} from '@/shared/navigation/useStackNavigation';
import {useSave} from '@/shared/storage/useSave';
import {useConfirm} from '@/shared/ui/ConfirmProvider';
import type {PrintPlan} from './printPlan';

/** Goes back to the queue, and offers to clear the rows that have printed. */
export function useFinishPrint(): (plan: PrintPlan) => Promise<void> {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const queue = useQueue();
  const confirm = useConfirm();
  const save = useSave();

  return async ({labelRows}) => {
    navigation.goBack();
    const clears = await confirm({
      title: t('print.clearTitle'),
      message: t('print.clearMessage', {days: HISTORY_DAYS}),
      confirmLabel: t('print.clear', {count: labelRows.length}),
      cancelLabel: t('print.keep'),
    });
    if (clears) {
      await save(() => queue.remove(labelRows.map(row => row.id)));
    }
  };
}
