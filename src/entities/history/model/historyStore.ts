import dayjs from 'dayjs';
import {v4 as uuid} from 'uuid';
import * as v from 'valibot';
import type {StoreApi} from 'zustand/vanilla';
import type {Label} from '@/entities/label/model/label';
import {labelSchema} from '@/entities/label/model/labelSchema';
import type {Database} from '@/shared/storage/database';
import {finiteNumber, timestamp} from '@/shared/storage/schemas';

export const HISTORY_DAYS = 90;

export interface PrintedLabel {
  id: string;
  /** Shared by the labels that were printed together. */
  jobId: string;
  /** The label's place in its job. */
  order: number;
  label: Label;
  copies: number;
  printedAt: string;
  /** The name of the sheet or printer. */
  printedOn: string;
}

export interface History {
  /** The newest job first, each job in its own order. */
  store: StoreApi<readonly PrintedLabel[]>;
  record: (
    rows: readonly {label: Label; copies: number}[],
    printedOn: string,
  ) => void;
  forgetOld: () => void;
  clear: () => void;
}

const printedLabelSchema: v.GenericSchema<PrintedLabel> = v.object({
  id: v.string(),
  jobId: v.string(),
  order: finiteNumber,
  label: labelSchema,
  copies: finiteNumber,
  printedAt: timestamp,
  printedOn: v.string(),
});

function newestFirst(a: PrintedLabel, b: PrintedLabel): number {
  if (a.printedAt === b.printedAt) {
    return a.order - b.order;
  }
  return a.printedAt < b.printedAt ? 1 : -1;
}

/** The customer's own words are not needed to print a label again. */
function withoutMessage(label: Label): Label {
  return label.kind === 'address' ? {...label, message: undefined} : label;
}

export function createHistory(database: Database): History {
  const {store, rows, put, remove} = database.collection<
    PrintedLabel,
    readonly PrintedLabel[]
  >({
    name: 'history',
    schema: printedLabelSchema,
    toState: printed => printed.sort(newestFirst),
  });

  return {
    store,
    record(printedRows, printedOn) {
      const job = {
        jobId: uuid(),
        printedAt: new Date().toISOString(),
        printedOn,
      };
      put(
        printedRows.map(({label, copies}, order) => ({
          ...job,
          id: uuid(),
          order,
          label: withoutMessage(label),
          copies,
        })),
      );
    },
    forgetOld() {
      const oldest = dayjs()
        .subtract(HISTORY_DAYS, 'day')
        .startOf('day')
        .toISOString();
      remove(
        rows()
          .filter(row => row.printedAt < oldest)
          .map(row => row.id),
      );
    },
    clear: () => remove(rows().map(row => row.id)),
  };
}
