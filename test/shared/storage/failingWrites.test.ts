import fc from 'fast-check';
import {openStores, type Stores} from '@/app/stores';
import {manyAddresses} from '../../../dev/samples/sampleAddresses';
import {
  addressLabel,
  addSampleShop,
  itemLabel,
} from '../../../dev/samples/sampleShop';
import {createRepositoryStandIn} from '../../../dev/standIns/repository';
import {createMemoryRepository} from '../../support/memoryRepository';

const idAt = (rows: readonly {id: string}[], n: number) =>
  rows[n % rows.length]?.id ?? 'none';
const rowAt = ({queue}: Stores, n: number) => idAt(queue.store.getState(), n);

const ACTIONS: Record<string, (stores: Stores, n: number) => unknown> = {
  import({queue, addressBook}, n) {
    queue.add(manyAddresses(n).map(addressLabel));
    addressBook.saveAll(manyAddresses(n));
  },
  edit: (stores, n) =>
    stores.queue.edit(rowAt(stores, n), itemLabel(`Note ${n}`)),
  move: (stores, n) => stores.queue.moveAfter([rowAt(stores, n)], null),
  remove: (stores, n) => stores.queue.remove([rowAt(stores, n)]),
  forget: ({addressBook}, n) =>
    addressBook.remove(idAt(addressBook.store.getState(), n)),
  print({queue, history, sheets}, n) {
    const rows = queue.store.getState().slice(0, n);
    queue.markPrinted(rows.map(row => row.id));
    history.record(rows, '12 per sheet');
    sheets.setNextCell('a4-12', (n % 12) + 1);
  },
  restore(stores) {
    stores.database.replaceAll({});
    addSampleShop(stores);
  },
};

const series = fc.array(
  fc.tuple(
    fc.constantFrom(...Object.keys(ACTIONS)),
    fc.integer({min: 1, max: 40}),
  ),
  {minLength: 6, maxLength: 10},
);

/** Rows come in no set order, so they are compared by id. */
function contentsOf({database}: Stores) {
  return Object.values(database.contents()).map(rows =>
    Object.fromEntries(rows.map(row => [row.id, row])),
  );
}

async function runFailingAt(actions: [string, number][], failingStep: number) {
  const repository = createRepositoryStandIn(createMemoryRepository());
  const stores = await openStores(repository);
  let confirmed = contentsOf(stores);

  for (const [step, [name, n]] of actions.entries()) {
    repository.setFailing(step === failingStep);
    const [{status}] = await Promise.allSettled([
      stores.database.commit(() => ACTIONS[name](stores, n)),
    ]);
    expect(status === 'fulfilled' || step === failingStep).toBe(true);
    confirmed = status === 'fulfilled' ? contentsOf(stores) : confirmed;

    expect(contentsOf(stores)).toEqual(confirmed);
    expect(contentsOf(await openStores(repository))).toEqual(confirmed);
  }
}

it('reopens with all that was confirmed and nothing else, whichever write fails', async () => {
  await fc.assert(
    fc.asyncProperty(series, async actions => {
      for (const failingStep of actions.keys()) {
        await runFailingAt(actions, failingStep);
      }
    }),
    {seed: 20270107, numRuns: 15},
  );
});
