import {v7 as timeOrderedId} from 'uuid';
import * as v from 'valibot';

/**
 * Rows are stored a few to a value. Android cannot read a value over about
 * 2 MB, and a change then rewrites one bucket instead of the whole list.
 */
export type Buckets<Row> = ReadonlyMap<string, readonly Row[]>;

export interface StoredRow {
  id: string;
}

export interface BucketRules {
  keyPrefix: string;
  rowsPerBucket: number;
  /** New rows go only in buckets made after this key. */
  reuseAfterKey: string;
}

/** Raise this only together with a migration from every earlier format. */
export const STORAGE_FORMAT = 1;

export function encodeBucket(rows: readonly StoredRow[]): string {
  return JSON.stringify({format: STORAGE_FORMAT, rows});
}

/** Null for a value that is damaged, or was written by a newer release. */
export function decodeBucket<Row>(
  value: string | null,
  rowSchema: v.GenericSchema<Row>,
): Row[] | null {
  const bucketSchema = v.pipe(
    v.string(),
    v.parseJson(),
    v.object({format: v.literal(STORAGE_FORMAT), rows: v.array(rowSchema)}),
  );
  const result = v.safeParse(bucketSchema, value, {abortEarly: true});
  return result.success ? result.output.rows : null;
}

/**
 * An id can be in two buckets if one was unreadable for a while. Keys are in
 * order of creation, so the later row wins.
 */
export function rowsOf<Row extends StoredRow>(buckets: Buckets<Row>): Row[] {
  const byId = new Map<string, Row>();
  buckets.forEach(rows => rows.forEach(row => byId.set(row.id, row)));
  return [...byId.values()];
}

/** Replaces the rows whose ids are known, and adds the rest. */
export function withRows<Row extends StoredRow>(
  buckets: Buckets<Row>,
  rows: readonly Row[],
  rules: BucketRules,
): Buckets<Row> {
  const incoming = new Map(rows.map(row => [row.id, row]));
  const unplaced = new Map(incoming);
  const next = new Map(buckets);
  for (const [key, bucket] of buckets) {
    if (bucket.some(row => incoming.has(row.id))) {
      next.set(
        key,
        bucket.map(row => incoming.get(row.id) ?? row),
      );
      bucket.forEach(row => unplaced.delete(row.id));
    }
  }
  return withNewRows(next, [...unplaced.values()], rules);
}

function withNewRows<Row>(
  buckets: Buckets<Row>,
  rows: readonly Row[],
  {keyPrefix, rowsPerBucket, reuseAfterKey}: BucketRules,
): Buckets<Row> {
  const waiting = [...rows];
  const next = new Map(buckets);
  for (const [key, bucket] of buckets) {
    const room = key > reuseAfterKey ? rowsPerBucket - bucket.length : 0;
    if (room > 0 && waiting.length > 0) {
      next.set(key, [...bucket, ...waiting.splice(0, room)]);
    }
  }
  while (waiting.length > 0) {
    next.set(keyPrefix + timeOrderedId(), waiting.splice(0, rowsPerBucket));
  }
  return next;
}

/** An emptied bucket stays for reuse: storage cannot write and delete in one step. */
export function withoutRows<Row extends StoredRow>(
  buckets: Buckets<Row>,
  ids: readonly string[],
): Buckets<Row> {
  const removed = new Set(ids);
  const next = new Map(buckets);
  for (const [key, bucket] of buckets) {
    if (bucket.some(row => removed.has(row.id))) {
      next.set(
        key,
        bucket.filter(row => !removed.has(row.id)),
      );
    }
  }
  return next;
}
