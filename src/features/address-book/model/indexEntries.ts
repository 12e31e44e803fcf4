import type {BookEntry} from '@/entities/address-book/model/addressBookStore';
import {addressSearchText} from '@/entities/address/model/describeAddress';
import {
  alphabetical,
  indexForSearch,
  type SearchIndex,
} from '@/shared/lib/search';

export function indexEntries(
  entries: readonly BookEntry[],
): SearchIndex<BookEntry> {
  return alphabetical(
    indexForSearch(entries, entry => addressSearchText(entry.address)),
  );
}
