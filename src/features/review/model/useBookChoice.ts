import {useState} from 'react';
import type {BookEntry} from '@/entities/address-book/model/addressBookStore';
import {useAddressBook} from '@/entities/address-book/model/useAddressBook';
import type {Address} from '@/entities/address/model/address';
import {
  isSameCustomer,
  isSameDestination,
} from '@/entities/address/model/sameCustomer';
import type {Subject} from './useReviewSubject';

export interface BookChoice {
  isOn: boolean;
  setOn: (isOn: boolean) => void;
  /** The same customer's entry, which the seller may update or leave alone. */
  twin: BookEntry | undefined;
  updatesTwin: boolean;
  setUpdatesTwin: (updates: boolean) => void;
  /** The entry that saving overwrites, if any. */
  entryId: string | undefined;
}

/** Whether, and over which entry, the reviewed address is saved to the address book. */
export function useBookChoice(subject: Subject, address: Address): BookChoice {
  const book = useAddressBook();
  // As they were on opening, so that the entry being saved is not its own twin.
  const [entries] = useState(book.store.getState);
  const [isOn, setOn] = useState(subject.saveToBook ?? false);
  const [updatesTwin, setUpdatesTwin] = useState(true);
  const editedId =
    subject.goesTo === 'book' ? subject.label?.addressId : undefined;
  const twin =
    isOn && editedId === undefined
      ? (entries.find(entry => isSameDestination(entry.address, address)) ??
        entries.find(entry => isSameCustomer(entry.address, address)))
      : undefined;
  const entryId = twin && updatesTwin ? twin.id : editedId;
  return {isOn, setOn, twin, updatesTwin, setUpdatesTwin, entryId};
}
