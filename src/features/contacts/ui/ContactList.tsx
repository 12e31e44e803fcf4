import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {usePinDirectory} from '@/entities/address/model/pinDirectoryContext';
import {
  postalText,
  type Contact,
  type PostalAddress,
} from '@/shared/device/contacts';
import {joinFilled} from '@/shared/lib/format';
import type {SearchIndex} from '@/shared/lib/search';
import {useSearch} from '@/shared/lib/useSearch';
import {useStackNavigation} from '@/shared/navigation/useStackNavigation';
import {BottomPanel} from '@/shared/ui/BottomPanel';
import {Card} from '@/shared/ui/Card';
import {ListRow} from '@/shared/ui/ListRow';
import {Screen} from '@/shared/ui/Screen';
import {SearchField} from '@/shared/ui/SearchField';
import {SearchResults} from '@/shared/ui/SearchResults';
import {contactLabel} from '../model/contactLabel';

export function ContactList({index}: {index: SearchIndex<Contact>}): ReactNode {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const pins = usePinDirectory();
  const {query, setQuery, found} = useSearch(index);
  const [withSeveral, setWithSeveral] = useState<Contact | null>(null);

  function review(contact: Contact, postal: PostalAddress | undefined): void {
    setWithSeveral(null);
    navigation.replace('Review', {
      of: 'draft',
      label: contactLabel(contact, postal, pins),
    });
  }

  function renderContact(contact: Contact): ReactElement {
    const [postal, another] = contact.addresses;
    return (
      <Card flush>
        <ListRow
          icon={postal ? 'home-account' : 'account-outline'}
          tone={postal ? 'accent' : 'neutral'}
          title={contact.name || t('contacts.noName')}
          detail={joinFilled(
            [
              contact.phones[0],
              postal ? postalText(postal, ', ') : t('contacts.noAddress'),
            ],
            '\n',
          )}
          onPress={() =>
            another ? setWithSeveral(contact) : review(contact, postal)
          }
        />
      </Card>
    );
  }

  return (
    <Screen
      fixed
      title={t('contacts.title')}
      pinned={
        <SearchField
          label={t('contacts.search')}
          value={query}
          onChangeText={setQuery}
        />
      }>
      <SearchResults
        data={found}
        renderItem={({item}) => renderContact(item)}
      />
      <BottomPanel
        visible={withSeveral !== null}
        title={t('contacts.whichAddress')}
        onClose={() => setWithSeveral(null)}>
        {withSeveral?.addresses.map((postal, position) => (
          <Card key={position} flush>
            <ListRow
              icon="map-marker-outline"
              title={postal.city || postal.street}
              detail={postal.city && postalText(postal, ', ')}
              onPress={() => review(withSeveral, postal)}
            />
          </Card>
        ))}
      </BottomPanel>
    </Screen>
  );
}
