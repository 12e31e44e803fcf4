import {v4 as uuid} from 'uuid';
import * as v from 'valibot';
import type {StoreApi} from 'zustand/vanilla';
import type {Address} from '@/entities/address/model/address';
import {addressSchema} from '@/entities/address/model/addressSchema';
import {destinationKey} from '@/entities/address/model/sameCustomer';
import type {Database} from '@/shared/storage/database';
import {timestamp} from '@/shared/storage/schemas';

export interface BookEntry {
  id: string;
  address: Address;
  createdAt: string;
  updatedAt: string;
}

export interface AddressBook {
  store: StoreApi<readonly BookEntry[]>;
  /** Updates the entry with this id, or adds a new one. Returns the entry's id. */
  save: (address: Address, id?: string) => string;
  /** Adds the addresses that are not in the book yet, and changes no entry. */
  saveAll: (addresses: readonly Address[]) => void;
  remove: (id: string) => void;
}

const entrySchema: v.GenericSchema<BookEntry> = v.object({
  id: v.string(),
  address: addressSchema,
  createdAt: timestamp,
  updatedAt: timestamp,
});

export function createAddressBook(database: Database): AddressBook {
  const {store, rows, put, remove} = database.collection<
    BookEntry,
    readonly BookEntry[]
  >({
    name: 'addressBook',
    schema: entrySchema,
    toState: entries => entries,
  });

  return {
    store,
    save(address, id = uuid()) {
      const updatedAt = new Date().toISOString();
      const createdAt =
        rows().find(entry => entry.id === id)?.createdAt ?? updatedAt;
      put([{id, address, createdAt, updatedAt}]);
      return id;
    },
    saveAll(addresses) {
      const updatedAt = new Date().toISOString();
      const known = new Set(rows().map(entry => destinationKey(entry.address)));
      const incoming = new Map(
        addresses.map(address => [destinationKey(address), address]),
      );
      put(
        [...incoming]
          .filter(([key]) => !known.has(key))
          .map(([, address]) => ({
            id: uuid(),
            address,
            createdAt: updatedAt,
            updatedAt,
          })),
      );
    },
    remove: id => remove([id]),
  };
}
