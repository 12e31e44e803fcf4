import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import type {LoadedValues, Repository} from '@/shared/device/repository';

type Storage = Pick<AsyncStorage, 'getAllKeys' | 'getMany' | 'setMany'>;

/** SQLite on older Androids takes at most 999 keys in a query. */
const KEYS_PER_READ = 100;

/** One bad value fails its whole batch, so a failed batch is read key by key. */
async function readBatch(
  storage: Storage,
  keys: string[],
): Promise<LoadedValues> {
  const values: LoadedValues = Object.fromEntries(keys.map(key => [key, null]));
  try {
    Object.assign(values, await storage.getMany(keys));
  } catch {
    if (keys.length > 1) {
      for (const key of keys) {
        Object.assign(values, await readBatch(storage, [key]));
      }
    }
  }
  return values;
}

export function createRepository(storage: Storage): Repository {
  return {
    async load() {
      const keys = await storage.getAllKeys();
      const values: LoadedValues = {};
      for (let start = 0; start < keys.length; start += KEYS_PER_READ) {
        const batch = keys.slice(start, start + KEYS_PER_READ);
        Object.assign(values, await readBatch(storage, batch));
      }
      return values;
    },

    // setMany is one transaction.
    commit: changes => storage.setMany(changes),
  };
}
