import {useStore} from 'zustand';
import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import type {AddressBook, BookEntry} from './addressBookStore';

export const [AddressBookContext, useAddressBook] =
  createRequiredContext<AddressBook>('AddressBook');

export function useBookEntries(): readonly BookEntry[] {
  return useStore(useAddressBook().store);
}
