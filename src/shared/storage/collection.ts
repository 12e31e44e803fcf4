import * as v from 'valibot';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {LoadedValues} from '../device/repository';
import {
  decodeBucket,
  encodeBucket,
  rowsOf,
  withoutRows,
  withRows,
  type Buckets,
  type StoredRow,
} from './buckets';

/** Few enough that rows with the longest allowed message stay under 2 MB. */
const ROWS_PER_BUCKET = 25;

export interface CollectionOptions<Row, State> {
  /** Part of the stored keys and of backups, so it never changes. */
  name: string;
  schema: v.GenericSchema<Row>;
  /** Shapes the saved rows, which come in no set order, for the screens. */
  toState: (rows: Row[]) => State;
  rowsPerBucket?: number;
}

/** A stored list. `put` and `remove` work only inside `Database.commit`. */
export interface Collection<Row, State> {
  /** What is saved. It changes only after a commit succeeds. */
  store: StoreApi<State>;
  /** The saved rows, with the changes of the commit under way. */
  rows: () => Row[];
  put: (rows: readonly Row[]) => void;
  remove: (ids: readonly string[]) => void;
}

/** The database's side of a collection. */
export interface CollectionControl {
  hasUnreadData: boolean;
  savedRows: () => StoredRow[];
  accepts: (rows: readonly unknown[]) => boolean;
  replace: (rows: readonly unknown[]) => void;
  stagedValues: () => [key: string, value: string][];
  keepStaged: () => void;
  dropStaged: () => void;
}

function readBuckets<Row>(
  loaded: LoadedValues,
  keyPrefix: string,
  schema: v.GenericSchema<Row>,
): {buckets: Buckets<Row>; unreadKeys: string[]} {
  const buckets = new Map<string, Row[]>();
  const unreadKeys: string[] = [];
  const keys = Object.keys(loaded).filter(key => key.startsWith(keyPrefix));
  for (const key of keys.sort()) {
    const rows = decodeBucket(loaded[key] ?? null, schema);
    if (rows) {
      buckets.set(key, rows);
    } else {
      unreadKeys.push(key);
    }
  }
  return {buckets, unreadKeys};
}

/** A bucket that cannot be read is left out, so nothing ever writes to its key. */
export function openCollection<Row extends StoredRow, State>(
  options: CollectionOptions<Row, State>,
  loaded: LoadedValues,
  isStaging: () => boolean,
): [Collection<Row, State>, CollectionControl] {
  const {name, schema, toState, rowsPerBucket = ROWS_PER_BUCKET} = options;
  const keyPrefix = `${name}/`;
  const listSchema = v.array(schema);
  const {buckets, unreadKeys} = readBuckets(loaded, keyPrefix, schema);
  const reuseAfterKey = unreadKeys.at(-1) ?? '';

  let saved = buckets;
  let staged = buckets;
  const store = createStore<State>(() => toState(rowsOf(saved)));

  function stage(next: Buckets<Row>): void {
    if (!isStaging()) {
      throw new Error(`${name} was changed outside a commit`);
    }
    staged = next;
  }

  function put(rows: readonly unknown[]): void {
    // Checked on the way in, so that nothing is saved that would not load.
    const checked = v.parse(listSchema, rows);
    stage(withRows(staged, checked, {keyPrefix, rowsPerBucket, reuseAfterKey}));
  }

  function remove(ids: readonly string[]): void {
    stage(withoutRows(staged, ids));
  }

  const control: CollectionControl = {
    hasUnreadData: unreadKeys.length > 0,
    savedRows: () => rowsOf(saved),
    accepts: rows => v.is(listSchema, rows),
    replace(rows) {
      remove(rowsOf(staged).map(row => row.id));
      put(rows);
    },
    stagedValues: () =>
      [...staged]
        .filter(([key, rows]) => saved.get(key) !== rows)
        .map(([key, rows]) => [key, encodeBucket(rows)]),
    keepStaged() {
      if (staged !== saved) {
        saved = staged;
        store.setState(toState(rowsOf(saved)), true);
      }
    },
    dropStaged() {
      staged = saved;
    },
  };

  return [{store, rows: () => rowsOf(staged), put, remove}, control];
}
