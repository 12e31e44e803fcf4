import {useTranslation} from 'react-i18next';
import {useDeleteRows} from '@/entities/queue/model/useDeleteRows';
import type {ScreenHeaderProps} from '@/shared/ui/ScreenHeader';
import type {Selection} from './useSelection';

export function useQueueHeader(selection: Selection): ScreenHeaderProps {
  const {t} = useTranslation();
  const deleteRows = useDeleteRows();
  const {mode, rows} = selection;

  async function deleteChosen(): Promise<void> {
    if (await deleteRows(rows)) {
      selection.end();
    }
  }

  switch (mode) {
    case 'off':
      return {
        title: t('app.menu.Queue'),
        actions: [
          {
            icon: 'checkbox-multiple-marked-outline',
            label: t('queue.select'),
            onPress: () => selection.setMode('choosing'),
          },
        ],
      };
    case 'choosing':
      return {
        title: t('queue.selected', {chosen: rows.length}),
        leading: {
          icon: 'close',
          label: t('common.done'),
          onPress: selection.end,
        },
        actions: [
          {
            icon: 'select-all',
            label: t('queue.selectAll'),
            onPress: selection.toggleAll,
          },
          {
            icon: 'trash-can-outline',
            label: t('queue.deleteSelected'),
            disabled: rows.length === 0,
            onPress: deleteChosen,
          },
        ],
      };
    case 'moving':
      return {
        title: t('queue.move'),
        leading: {
          icon: 'close',
          label: t('common.cancel'),
          onPress: () => selection.setMode('choosing'),
        },
      };
  }
}
