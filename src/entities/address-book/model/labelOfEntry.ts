import type {AddressLabel} from '@/entities/label/model/label';
import type {BookEntry} from './addressBookStore';

export function labelOfEntry({id, address}: BookEntry): AddressLabel {
  return {kind: 'address', snapshot: address, addressId: id};
}
