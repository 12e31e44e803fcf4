import {useStackNavigation} from '@/shared/navigation/useStackNavigation';
import type {QueueRow} from './queueRow';

/** Opens the address rows in turn, or the first item where there is no address. */
export function useEditRows(): (rows: readonly QueueRow[]) => void {
  const navigation = useStackNavigation();

  return rows => {
    const rowIds = rows
      .filter(row => row.label.kind === 'address')
      .map(row => row.id);
    if (rowIds.length > 0) {
      navigation.navigate('Review', {of: 'rows', rowIds});
    } else if (rows[0]) {
      navigation.navigate('EditItem', {rowId: rows[0].id});
    }
  };
}
