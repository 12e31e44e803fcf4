import {v4 as uuid} from 'uuid';
import {useAddressBook} from '@/entities/address-book/model/useAddressBook';
import {useColumnMappings} from '@/entities/column-mapping/model/useColumnMappings';
import {addressesOf} from '@/entities/label/model/describeLabel';
import type {Label} from '@/entities/label/model/label';
import {queuedTest, type QueueRow} from '@/entities/queue/model/queueRow';
import {useQueue} from '@/entities/queue/model/useQueue';
import {useSave} from '@/shared/storage/useSave';
import type {ImportOutcome} from './importOutcome';
import type {ImportPlan} from './importStep';
import type {ReadOrders} from './orders/readOrders';

type SaveImport = (
  orders: ReadOrders,
  plan: ImportPlan,
) => Promise<ImportOutcome | null>;

/** A new order number is a new parcel, even for an address that is in the queue. */
function repeatTest(rows: readonly QueueRow[]): (label: Label) => boolean {
  const isQueued = queuedTest(rows);
  const orderRefs = new Set(
    rows.map(({label}) => label.kind === 'address' && label.orderRef),
  );
  return label =>
    label.kind === 'address' &&
    isQueued(label.snapshot) &&
    (!label.orderRef || orderRefs.has(label.orderRef));
}

/** Saves the labels, the address book and the mapping in one commit. Null if that fails. */
export function useSaveImport(): SaveImport {
  const queue = useQueue();
  const book = useAddressBook();
  const mappings = useColumnMappings();
  const save = useSave();

  return async ({labels, failures}, {tab, mapping, saveToBook}) => {
    const isRepeat = labels.map(repeatTest(queue.store.getState()));
    const outcome: ImportOutcome = {
      addedRowIds: [],
      failures: failures.map(failed => ({...failed, rowId: uuid()})),
      repeatIds: [],
      savedToBook: saveToBook,
    };
    const isSaved = await save(() => {
      outcome.addedRowIds = queue.add(labels);
      outcome.repeatIds = outcome.addedRowIds.filter(
        (_, index) => isRepeat[index],
      );
      if (saveToBook) {
        book.saveAll(addressesOf(labels));
      }
      if (mapping === tab.suggested) {
        mappings.forget(tab.table.headers);
      } else {
        mappings.remember(tab.table.headers, mapping);
      }
    });
    return isSaved ? outcome : null;
  };
}
