import {v4 as uuid} from 'uuid';
import * as v from 'valibot';
import type {StoreApi} from 'zustand/vanilla';
import {ADDRESS_FIELDS, locationOf} from '@/entities/address/model/address';
import type {Label} from '@/entities/label/model/label';
import {labelSchema} from '@/entities/label/model/labelSchema';
import type {Database} from '@/shared/storage/database';
import {
  finiteNumber,
  integerBetween,
  timestamp,
} from '@/shared/storage/schemas';
import {COPIES, copiesToPrint, type QueueRow} from './queueRow';

interface NewRow {
  id?: string;
  label: Label;
  copies: number;
}

export interface Queue {
  store: StoreApi<readonly QueueRow[]>;
  /** Adds one copy of each label, and returns the ids of the new rows. */
  add: (labels: readonly Label[]) => string[];
  addRows: (rows: readonly NewRow[]) => string[];
  /** An edited row has not been printed as it now reads, so it loses that mark. */
  edit: (id: string, label: Label) => void;
  setCopies: (ids: readonly string[], copies: number) => void;
  markPrinted: (ids: readonly string[]) => void;
  /** For the rows that a print did not finish. */
  markWaiting: (copiesLeftById: ReadonlyMap<string, number>) => void;
  /** Moves rows to just after another row, or to the top if that is null. */
  moveAfter: (ids: readonly string[], afterId: string | null) => void;
  remove: (ids: readonly string[]) => void;
}

const rowSchema: v.GenericSchema<QueueRow> = v.object({
  id: v.string(),
  label: labelSchema,
  order: finiteNumber,
  copies: integerBetween(COPIES.min, COPIES.max),
  copiesLeft: v.optional(integerBetween(COPIES.min, COPIES.max)),
  createdAt: timestamp,
  printedAt: v.optional(timestamp),
});

/** Equal for two labels that differ only in what is never printed. */
function printedText(label: Label): string {
  if (label.kind === 'item') {
    return label.text;
  }
  const {snapshot, payment, orderRef, note} = label;
  return JSON.stringify([
    ADDRESS_FIELDS.map(field => snapshot[field]),
    locationOf(snapshot),
    payment,
    orderRef,
    note,
  ]);
}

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

  function addRows(newRows: readonly NewRow[]): string[] {
    const next = rows().reduce((end, row) => Math.max(end, row.order + 1), 0);
    const createdAt = new Date().toISOString();
    const added = newRows.map(({id = uuid(), label, copies}, index) => ({
      id,
      label,
      order: next + index,
      copies,
      createdAt,
    }));
    put(added);
    return added.map(row => row.id);
  }

  function edit(id: string, label: Label): void {
    const before = rows().find(row => row.id === id)?.label;
    const printsAlike = before && printedText(before) === printedText(label);
    change(
      [id],
      printsAlike
        ? {label}
        : {label, printedAt: undefined, copiesLeft: undefined},
    );
  }

  function setCopies(ids: readonly string[], copies: number): void {
    const chosen = new Set(ids);
    const changing = rows().filter(
      row => chosen.has(row.id) && row.copies !== copies,
    );
    put(changing.map(row => ({...row, copies, copiesLeft: undefined})));
  }

  function markWaiting(copiesLeftById: ReadonlyMap<string, number>): void {
    put(
      rows().flatMap(row => {
        const copiesLeft = copiesLeftById.get(row.id);
        const isAsMarked = copiesLeft === copiesToPrint(row) && !row.printedAt;
        return copiesLeft === undefined || isAsMarked
          ? []
          : {...row, copiesLeft, printedAt: undefined};
      }),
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
    add: labels => addRows(labels.map(label => ({label, copies: 1}))),
    addRows,
    edit,
    setCopies,
    markWaiting,
    markPrinted: ids =>
      change(ids, {printedAt: new Date().toISOString(), copiesLeft: undefined}),
    moveAfter,
    remove,
  };
}
