import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useBookEntries} from '@/entities/address-book/model/useAddressBook';
import {usePinDirectory} from '@/entities/address/model/pinDirectoryContext';
import {useSearch} from '@/shared/lib/useSearch';
import {useStackNavigation} from '@/shared/navigation/useStackNavigation';
import {useWhileFocused} from '@/shared/navigation/useWhileFocused';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Screen} from '@/shared/ui/Screen';
import {SearchField} from '@/shared/ui/SearchField';
import {SearchResults} from '@/shared/ui/SearchResults';
import {SectionTitle} from '@/shared/ui/SectionTitle';
import {indexEntries} from '../model/indexEntries';
import {EntryCard} from './EntryCard';

export function AddressBookScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const pins = usePinDirectory();
  const entries = useWhileFocused(useBookEntries());
  const {query, setQuery, found} = useSearch(
    useMemo(() => indexEntries(entries, pins), [entries, pins]),
  );
  const frame = {
    title: t('app.menu.AddressBook'),
    footer: (
      <Button
        icon="plus"
        label={t('addressBook.add')}
        onPress={() => navigation.navigate('Review', {of: 'entry'})}
      />
    ),
  };

  if (entries.length === 0) {
    return (
      <Screen {...frame}>
        <EmptyState
          icon="book-open-outline"
          title={t('addressBook.emptyTitle')}
          text={t('addressBook.emptyText')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      fixed
      {...frame}
      pinned={
        <SearchField
          label={t('addressBook.search')}
          value={query}
          onChangeText={setQuery}
        />
      }>
      <SearchResults
        data={found}
        ListHeaderComponent={
          found.length > 0 ? (
            <SectionTitle>
              {t('addressBook.count', {count: found.length})}
            </SectionTitle>
          ) : undefined
        }
        renderItem={({item}) => <EntryCard entry={item} />}
      />
    </Screen>
  );
}
