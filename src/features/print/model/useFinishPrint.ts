import {useTranslation} from 'react-i18next';
import {HISTORY_DAYS} from '@/entities/history/model/historyStore';
import {countLabels} from '@/entities/queue/model/queueRow';
import {useQueue} from '@/entities/queue/model/useQueue';
import {useThisScreen} from '@/shared/navigation/useThisScreen';
import {useSave} from '@/shared/storage/useSave';
import {useConfirm} from '@/shared/ui/ConfirmProvider';

/** Offers to clear the rows that have printed, and goes back to the queue. */
export function useFinishPrint(rowIds: string[]): () => Promise<void> {
  const {t} = useTranslation();
  const thisScreen = useThisScreen();
  const queue = useQueue();
  const confirm = useConfirm();
  const save = useSave();

  return async () => {
    const offered = new Set(rowIds);
    const printed = queue.store
      .getState()
      .filter(row => offered.has(row.id) && row.printedAt);
    const clears = await confirm({
      title: t('print.clearTitle'),
      message: t('print.clearMessage', {days: HISTORY_DAYS}),
      confirmLabel: t('print.clear', {count: countLabels(printed)}),
      cancelLabel: t('print.keep'),
    });
    if (clears) {
      await save(() => queue.remove(printed.map(row => row.id)));
    }
    thisScreen.close();
  };
}
