import {v4 as uuid} from 'uuid';
import * as v from 'valibot';
import type {StoreApi} from 'zustand/vanilla';
import type {Label} from '@/entities/label/model/label';
import {labelSchema} from '@/entities/label/model/labelSchema';
import type {Database} from '@/shared/storage/database';
import {
  finiteNumber,
  integerBetween,
  timestamp,
} from '@/shared/storage/schemas';
import {MAX_COPIES, type QueueRow} from './queueRow';

export interface Queue {
  store: StoreApi<readonly QueueRow[]>;
  add: (labels: readonly Label[]) => void;
  /** An edited row has not been printed as it now reads, so it loses that mark. */
  edit: (id: string, label: Label) => void;
  setCopies: (ids: readonly string[], copies: number) => void;
  markPrinted: (ids: readonly string[]) => void;
  /** Moves rows to just after another row, or to the top if that is null. */
  moveAfter: (ids: readonly string[], afterId: string | null) => void;
  remove: (ids: readonly string[]) => void;
}

const rowSchema: v.GenericSchema<QueueRow> = v.object({
  id: v.string(),
  label: labelSchema,
  order: finiteNumber,
  copies: integerBetween(1, MAX_COPIES),
  createdAt: timestamp,
  printedAt: v.optional(timestamp),
});

function inOrder(rows: QueueRow[]): QueueRow[] {
  return rows.sort((a, b) => a.order - b.order);
}

export function createQueue(database: Database): Queue {
  const {store, rows, put, remove} = database.collection<
    QueueRow,
    readonly QueueRow[]
  >({
    name: 'queue',
    schema: rowSchema,
    toState: inOrder,
  });

  function change(ids: readonly string[], changes: Partial<QueueRow>): void {
    const chosen = new Set(ids);
    put(
      rows()
        .filter(row => chosen.has(row.id))
        .map(row => ({...row, ...changes})),
    );
  }

  function add(labels: readonly Label[]): void {
    const next = rows().reduce((end, row) => Math.max(end, row.order + 1), 0);
    const createdAt = new Date().toISOString();
    put(
      labels.map((label, index) => ({
        id: uuid(),
        label,
        order: next + index,
        copies: 1,
        createdAt,
      })),
    );
  }

  function moveAfter(ids: readonly string[], afterId: string | null): void {
    const chosen = new Set(ids);
    const all = inOrder(rows());
    const moving = all.filter(row => chosen.has(row.id));
    const staying = all.filter(row => !chosen.has(row.id));
    const place = staying.findIndex(row => row.id === afterId) + 1;
    const moved = [
      ...staying.slice(0, place),
      ...moving,
      ...staying.slice(place),
    ];
    put(
      moved.flatMap((row, order) =>
        row.order === order ? [] : {...row, order},
      ),
    );
  }

  return {
    store,
    add,
    edit: (id, label) => change([id], {label, printedAt: undefined}),
    setCopies: (ids, copies) => change(ids, {copies}),
    markPrinted: ids => change(ids, {printedAt: new Date().toISOString()}),
    moveAfter,
    remove,
  };
}
