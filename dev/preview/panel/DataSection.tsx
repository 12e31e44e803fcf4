import type {ReactNode} from 'react';
import {v7 as timeOrderedId} from 'uuid';
import {openStores, type Stores} from '@/app/stores';
import {encodeBucket} from '@/shared/storage/buckets';
import {addLargeShop, addSampleShop} from '../../samples/sampleShop';
import type {RepositoryStandIn} from '../../standIns/repository';
import {Checkbox} from './Checkbox';

export function DataSection({
  repository,
}: {
  repository: RepositoryStandIn;
}): ReactNode {
  /** Changes what is stored behind the app's back, so the app must start again. */
  async function restartWith(change: (stores: Stores) => void): Promise<void> {
    const stores = await openStores(repository);
    await stores.database.commit(() => change(stores));
    location.reload();
  }

  async function wipe(): Promise<void> {
    const keys = Object.keys(await repository.load());
    await repository.commit(
      Object.fromEntries(keys.map(key => [key, encodeBucket([])])),
    );
    location.reload();
  }

  async function damage(): Promise<void> {
    await repository.commit({[`queue/${timeOrderedId()}`]: '{"format":1,"ro'});
    location.reload();
  }

  return (
    <section>
      <h2>Stored data</h2>
      <button onClick={() => void restartWith(addSampleShop)}>
        Load sample data
      </button>
      <button onClick={() => void restartWith(addLargeShop)}>
        Load a large shop
      </button>
      <button onClick={() => void wipe()}>Wipe</button>
      <button onClick={() => void damage()}>Add a damaged value</button>
      <Checkbox label="Saving fails" onChange={repository.setFailing} />
    </section>
  );
}
