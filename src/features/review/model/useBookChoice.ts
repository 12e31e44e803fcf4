import {useState} from 'react';
import type {BookEntry} from '@/entities/address-book/model/addressBookStore';
import {useAddressBook} from '@/entities/address-book/model/useAddressBook';
import {locationOf, type Address} from '@/entities/address/model/address';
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
  /** Works inside a commit, and gives the entry's id. */
  saveEntry: (address: Address) => string;
}

function findTwin(
  entries: readonly BookEntry[],
  address: Address,
): BookEntry | undefined {
  const twins = entries.filter(entry => isSameCustomer(entry.address, address));
  return (
    twins.find(entry => isSameDestination(entry.address, address)) ?? twins[0]
  );
}

/** A repeat customer seldom sends her phone and location again, so those are kept. */
function updated(stored: Address, address: Address): Address {
  const location = isSameDestination(stored, address)
    ? locationOf(stored)
    : null;
  const phoneSource = address.phone === '' ? stored : address;
  const doubts = [
    ...address.doubts.filter(({field}) => field !== 'phone'),
    ...phoneSource.doubts.filter(({field}) => field === 'phone'),
  ];
  return {...location, ...address, phone: phoneSource.phone, doubts};
}

/** Whether, and over which entry, the reviewed address is saved to the address book. */
export function useBookChoice(subject: Subject, address: Address): BookChoice {
  const book = useAddressBook();
  // As they were on opening, so that the entry being saved is not its own twin.
  const [entries] = useState(book.store.getState);
  const [isOn, setOn] = useState(subject.saveToBook ?? false);
  const [chosen, setUpdatesTwin] = useState<boolean | null>(null);
  const editedId =
    subject.goesTo === 'book' ? subject.label?.addressId : undefined;
  const twin =
    isOn && editedId === undefined ? findTwin(entries, address) : undefined;
  // Another door may be her office, so it replaces her home only when the seller says so.
  const updatesTwin =
    chosen ?? (twin !== undefined && isSameDestination(twin.address, address));

  return {
    isOn,
    setOn,
    twin,
    updatesTwin,
    setUpdatesTwin,
    saveEntry: saved =>
      twin && updatesTwin
        ? book.save(updated(twin.address, saved), twin.id)
        : book.save(saved, editedId),
  };
}
