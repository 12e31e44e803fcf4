import {labelOfEntry} from '@/entities/address-book/model/labelOfEntry';
import {useBookEntries} from '@/entities/address-book/model/useAddressBook';
import {
  BLANK_ADDRESS_TEXT,
  type GeoPoint,
} from '@/entities/address/model/address';
import {checkAddress} from '@/entities/address/model/checkAddress';
import type {PinDirectory} from '@/entities/address/model/pinDirectory';
import {usePinDirectory} from '@/entities/address/model/pinDirectoryContext';
import {splitAddress} from '@/entities/address/model/split/splitAddress';
import type {AddressLabel} from '@/entities/label/model/label';
import {useQueueRows} from '@/entities/queue/model/useQueue';
import type {ScreenProps} from '@/shared/navigation/screenProps';

export type ReviewParams = ScreenProps<'Review'>['route']['params'];

/** One address under review, and where it goes when saved. */
export interface Subject {
  /** Missing for a new address book entry. */
  label?: AddressLabel;
  goesTo: 'new-row' | 'row' | 'book';
  rowId?: string;
  copies?: number;
  saveToBook?: boolean;
  /** A location that was shared while this address was open. */
  sharedLocation?: GeoPoint;
}

export function countSubjects(params: ReviewParams): number {
  if (params.of === 'messages') {
    return params.texts.length;
  }
  return params.of === 'rows' ? params.rowIds.length : 1;
}

function labelOfMessage(message: string, pins: PinDirectory): AddressLabel {
  const result = splitAddress(message, pins);
  const snapshot =
    result.kind === 'address'
      ? result.address
      : checkAddress(BLANK_ADDRESS_TEXT, pins);
  return {kind: 'address', snapshot, message};
}

export function useReviewSubject(
  params: ReviewParams,
  position: number,
): Subject {
  const pins = usePinDirectory();
  const rows = useQueueRows();
  const entries = useBookEntries();

  switch (params.of) {
    case 'messages':
      return {
        goesTo: 'new-row',
        label: labelOfMessage(params.texts[position] ?? '', pins),
      };
    case 'draft':
      return {goesTo: 'new-row', ...params};
    case 'rows': {
      const row = rows.find(({id}) => id === params.rowIds[position]);
      return row?.label.kind === 'address'
        ? {goesTo: 'row', label: row.label, rowId: row.id, copies: row.copies}
        : {goesTo: 'new-row'};
    }
    case 'entry': {
      const entry = entries.find(({id}) => id === params.entryId);
      return {
        goesTo: 'book',
        saveToBook: true,
        label: entry && labelOfEntry(entry),
      };
    }
  }
}
