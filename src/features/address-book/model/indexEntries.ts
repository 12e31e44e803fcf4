import type {BookEntry} from '@/entities/address-book/model/addressBookStore';
import {addressSearchText} from '@/entities/address/model/describeAddress';
import type {PinDirectory} from '@/entities/address/model/pinDirectory';
import {
  alphabetical,
  indexForSearch,
  type SearchIndex,
} from '@/shared/lib/search';

/** The PIN's own town is searched too, so that "jodhpur" finds an address written in Hindi. */
export function indexEntries(
  entries: readonly BookEntry[],
  pins: PinDirectory,
): SearchIndex<BookEntry> {
  return alphabetical(
    indexForSearch(
      entries,
      ({address}) =>
        `${addressSearchText(address)} ${pins.find(address.pin)?.place ?? ''}`,
    ),
  );
}
