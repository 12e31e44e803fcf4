import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, type FlatListProps} from 'react-native';
import {EmptyState} from './EmptyState';
import {screenContent} from './Screen';

/** The list under a search field. It draws only the rows near the screen. */
export function SearchResults<Item extends {id: string}>(
  props: FlatListProps<Item>,
): ReactNode {
  const {t} = useTranslation();
  return (
    <FlatList
      contentContainerStyle={screenContent}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={
        <EmptyState
          icon="magnify"
          title={t('common.noMatchTitle')}
          text={t('common.noMatchText')}
        />
      }
      {...props}
    />
  );
}
