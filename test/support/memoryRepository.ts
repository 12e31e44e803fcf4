import type {LoadedValues} from '@/shared/device/repository';

/** Keeps its values across app restarts, and a list of every commit. */
export function createMemoryRepository(values: LoadedValues = {}) {
  const commits: Record<string, string>[] = [];
  return {
    values,
    commits,
    load: async () => ({...values}),
    async commit(changes: Record<string, string>) {
      commits.push(changes);
      Object.assign(values, changes);
    },
  };
}
