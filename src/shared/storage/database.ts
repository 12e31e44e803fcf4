import type {Repository} from '../device/repository';
import type {StoredRow} from './buckets';
import {
  openCollection,
  type Collection,
  type CollectionControl,
  type CollectionOptions,
} from './collection';

/** Every collection's rows, by its name. */
export type Contents = Record<string, readonly unknown[]>;

export interface Database {
  collection: <Row extends StoredRow, State>(
    options: CollectionOptions<Row, State>,
  ) => Collection<Row, State>;
  /**
   * Waits for earlier commits, runs `makeChanges`, and saves all that it changed
   * in one write. If that rejects, no store has changed.
   */
  commit: (makeChanges: () => void) => Promise<void>;
  /** Whether some stored data could not be read. It is kept as it is. */
  hasUnreadData: () => boolean;
  contents: () => Contents;
  /** Whether these hold every collection, and only rows that are valid. */
  accepts: (contents: Contents) => boolean;
  /** Swaps everything for these contents. Works only inside a commit. */
  replaceAll: (contents: Contents) => void;
}

export async function openDatabase(repository: Repository): Promise<Database> {
  const loaded = await repository.load().catch(() => null);
  const controls = new Map<string, CollectionControl>();
  let staging = false;
  let lastCommit: Promise<unknown> = Promise.resolve();

  function stage(makeChanges: () => void): [string, string][] {
    staging = true;
    try {
      makeChanges();
    } finally {
      staging = false;
    }
    return [...controls.values()].flatMap(control => control.stagedValues());
  }

  async function commitNow(makeChanges: () => void): Promise<void> {
    try {
      const values = stage(makeChanges);
      if (values.length > 0) {
        await repository.commit(Object.fromEntries(values));
      }
    } catch (error) {
      controls.forEach(control => control.dropStaged());
      throw error;
    }
    controls.forEach(control => control.keepStaged());
  }

  return {
    collection(options) {
      const [collection, control] = openCollection(
        options,
        loaded ?? {},
        () => staging,
      );
      controls.set(options.name, control);
      return collection;
    },
    commit(makeChanges) {
      const commit = lastCommit.then(() => commitNow(makeChanges));
      lastCommit = Promise.allSettled([commit]);
      return commit;
    },
    hasUnreadData: () =>
      loaded === null ||
      [...controls.values()].some(control => control.hasUnreadData),
    contents: () =>
      Object.fromEntries(
        [...controls].map(([name, control]) => [name, control.savedRows()]),
      ),
    accepts: contents =>
      [...controls].every(([name, control]) => {
        const rows = contents[name];
        return rows !== undefined && control.accepts(rows);
      }),
    replaceAll(contents) {
      controls.forEach((control, name) =>
        control.replace(contents[name] ?? []),
      );
    },
  };
}
