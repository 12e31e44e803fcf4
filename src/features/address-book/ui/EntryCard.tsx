import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {BookEntry} from '@/entities/address-book/model/addressBookStore';
import {labelOfEntry} from '@/entities/address-book/model/labelOfEntry';
import {useAddressBook} from '@/entities/address-book/model/useAddressBook';
import {
  addressPlace,
  addressTitle,
} from '@/entities/address/model/describeAddress';
import {useAddToQueue} from '@/entities/queue/model/useAddToQueue';
import {formatPhone, joinFilled} from '@/shared/lib/format';
import {useStackNavigation} from '@/shared/navigation/useStackNavigation';
import {useConfirmedDelete} from '@/shared/storage/useConfirmedDelete';
import {Card} from '@/shared/ui/Card';
import {IconButton} from '@/shared/ui/IconButton';
import {ListRow} from '@/shared/ui/ListRow';

export const EntryCard = memo(function EntryCard({
  entry,
}: {
  entry: BookEntry;
}): ReactNode {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const book = useAddressBook();
  const addToQueue = useAddToQueue();
  const confirmedDelete = useConfirmedDelete();
  const {address} = entry;
  const name = addressTitle(address);

  async function remove(): Promise<void> {
    const warning = {
      title: t('addressBook.deleteTitle'),
      message: t('addressBook.deleteMessage', {name}),
    };
    await confirmedDelete(warning, () => book.remove(entry.id));
  }

  return (
    <Card flush>
      <ListRow
        icon={
          address.doubts.length > 0
            ? 'account-alert-outline'
            : 'account-outline'
        }
        tone={address.doubts.length > 0 ? 'doubt' : 'accent'}
        title={name}
        detail={joinFilled(
          [addressPlace(address), formatPhone(address.phone)],
          '\n',
        )}
        onPress={() => addToQueue([{label: labelOfEntry(entry), copies: 1}])}
        actions={
          <>
            <IconButton
              icon="pencil-outline"
              label={t('common.editNamed', {name})}
              onPress={() =>
                navigation.navigate('Review', {of: 'entry', entryId: entry.id})
              }
            />
            <IconButton
              icon="trash-can-outline"
              label={t('common.deleteNamed', {name})}
              onPress={remove}
            />
          </>
        }
      />
    </Card>
  );
});
