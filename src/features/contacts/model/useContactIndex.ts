import {useEffect, useState} from 'react';
import {postalText, type Contact} from '@/shared/device/contacts';
import {useDevice} from '@/shared/device/device';
import {
  alphabetical,
  indexForSearch,
  type SearchIndex,
} from '@/shared/lib/search';

const NOT_DIGITS = /\D/g;

type ContactsState =
  | {status: 'loading'}
  | {status: 'failed'; retry: () => void}
  | {status: 'ready'; index: SearchIndex<Contact>};

function searchTextOf({name, phones, addresses}: Contact): string {
  const numbers = phones.map(phone => phone.replace(NOT_DIGITS, ''));
  return [
    name,
    ...numbers,
    ...addresses.map(postal => postalText(postal, ' ')),
  ].join(' ');
}

/** The phone's contacts, ready to search. It needs the permission. */
export function useContactIndex(): ContactsState {
  const {contacts} = useDevice();
  const [state, setState] = useState<ContactsState>({status: 'loading'});
  const isLoading = state.status === 'loading';

  useEffect(() => {
    if (isLoading) {
      contacts.list().then(
        all =>
          setState({
            status: 'ready',
            index: alphabetical(indexForSearch(all, searchTextOf)),
          }),
        () =>
          setState({
            status: 'failed',
            retry: () => setState({status: 'loading'}),
          }),
      );
    }
  }, [contacts, isLoading]);

  return state;
}
