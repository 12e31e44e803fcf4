import type {Repository} from '@/shared/device/repository';

export interface RepositoryStandIn extends Repository {
  setFailing: (failing: boolean) => void;
}

/** A repository whose writes can be made to fail, as on a full phone. */
export function createRepositoryStandIn(
  storage: Repository,
): RepositoryStandIn {
  let failing = false;
  return {
    load: () => storage.load(),
    commit: changes =>
      failing
        ? Promise.reject(new Error('Storage is full'))
        : storage.commit(changes),
    setFailing(value) {
      failing = value;
    },
  };
}
