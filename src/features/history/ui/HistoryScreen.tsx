import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {HISTORY_DAYS} from '@/entities/history/model/historyStore';
import {
  useHistory,
  usePrintedLabels,
} from '@/entities/history/model/useHistory';
import {indexForSearch} from '@/shared/lib/search';
import {useSearch} from '@/shared/lib/useSearch';
import {useWhileFocused} from '@/shared/navigation/useWhileFocused';
import {useConfirmedDelete} from '@/shared/storage/useConfirmedDelete';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Screen} from '@/shared/ui/Screen';
import {SearchField} from '@/shared/ui/SearchField';
import {SearchResults} from '@/shared/ui/SearchResults';
import {Text} from '@/shared/ui/Text';
import {historyLines, printedSearchText} from '../model/historyLines';
import {HistoryLineView} from './HistoryLineView';

export function HistoryScreen(): ReactNode {
  const {t} = useTranslation();
  const history = useHistory();
  const confirmedDelete = useConfirmedDelete();
  const printed = useWhileFocused(usePrintedLabels());
  const {query, setQuery, found} = useSearch(
    useMemo(() => indexForSearch(printed, printedSearchText), [printed]),
  );
  const lines = useMemo(() => historyLines(found), [found]);
  const title = t('app.menu.History');

  async function clear(): Promise<void> {
    const warning = {
      title: t('history.clearTitle'),
      message: t('history.clearMessage'),
      confirmLabel: t('queue.clear'),
    };
    await confirmedDelete(warning, history.clear);
  }

  if (printed.length === 0) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="history"
          title={t('history.emptyTitle')}
          text={t('history.emptyText', {days: HISTORY_DAYS})}
        />
      </Screen>
    );
  }
  return (
    <Screen
      fixed
      title={title}
      actions={[
        {
          icon: 'delete-sweep-outline',
          label: t('history.clear'),
          onPress: clear,
        },
      ]}
      pinned={
        <>
          <SearchField
            label={t('history.search')}
            value={query}
            onChangeText={setQuery}
          />
          <Text variant="caption" color="muted" centered>
            {t('history.kept', {days: HISTORY_DAYS})}
          </Text>
        </>
      }>
      <SearchResults
        data={lines}
        renderItem={({item}) => <HistoryLineView line={item} />}
      />
    </Screen>
  );
}
