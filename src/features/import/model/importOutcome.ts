import type {FailedOrder} from './orders/orderResult';

export interface RowToMend extends FailedOrder {
  /** The id that it gets in the queue, once it is mended. */
  rowId: string;
}

export interface ImportOutcome {
  addedRowIds: string[];
  failures: RowToMend[];
  /** The added rows whose addresses the queue already held. */
  repeatIds: string[];
  savedToBook: boolean;
}
