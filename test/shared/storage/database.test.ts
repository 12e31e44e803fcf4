import {openStores, type Stores} from '@/app/stores';
import {labelTitle} from '@/entities/label/model/describeLabel';
import {addSampleShop, itemLabel} from '../../../dev/samples/sampleShop';
import {createRepositoryStandIn} from '../../../dev/standIns/repository';
import {createMemoryRepository} from '../../support/memoryRepository';

const titlesIn = ({queue}: Stores) =>
  queue.store.getState().map(row => labelTitle(row.label));

function add(stores: Stores, ...texts: string[]) {
  return stores.database.commit(() => stores.queue.add(texts.map(itemLabel)));
}

it('saves changes to several stores in one write', async () => {
  const repository = createMemoryRepository();
  const stores = await openStores(repository);
  await stores.database.commit(() => addSampleShop(stores));
  expect(repository.commits).toHaveLength(1);
});

it('leaves every store as it was when a write fails', async () => {
  const repository = createRepositoryStandIn(createMemoryRepository());
  const stores = await openStores(repository);
  const before = stores.database.contents();
  repository.setFailing(true);

  await expect(
    stores.database.commit(() => addSampleShop(stores)),
  ).rejects.toThrow();
  expect(stores.database.contents()).toEqual(before);
  expect(titlesIn(stores)).toEqual([]);
});

it('keeps quick successive changes, in order', async () => {
  const repository = createMemoryRepository();
  const stores = await openStores(repository);
  await Promise.all(['a', 'b', 'c'].map(text => add(stores, text)));
  expect(titlesIn(await openStores(repository))).toEqual(['a', 'b', 'c']);
});

it('writes one small value to add a row to 2,000', async () => {
  const repository = createMemoryRepository();
  const stores = await openStores(repository);
  await add(stores, ...Array(2000).fill('Gift'));
  await add(stores, 'One more');
  const written = Object.values(repository.commits[1]).flatMap(
    value => JSON.parse(value).rows,
  );
  expect(written.length).toBeLessThanOrEqual(25);
});

it.each([
  ['is cut short', '{"format":1,"rows":[{"id"'],
  ['holds a row of the wrong shape', '{"format":1,"rows":[{"id":"a"}]}'],
  ['comes from a newer release', '{"format":2,"rows":[]}'],
  ['cannot be read at all', null],
])('never overwrites a value that %s', async (_, value) => {
  const repository = createMemoryRepository({'queue/0': value});
  const stores = await openStores(repository);
  await add(stores, 'New');

  expect(stores.database.hasUnreadData()).toBe(true);
  expect(repository.values['queue/0']).toBe(value);
});

it('has old and new rows once a failed read works again', async () => {
  const repository = createMemoryRepository();
  await add(await openStores(repository), 'Old');
  await add(
    await openStores({
      ...repository,
      load: () => Promise.reject(new Error('Locked')),
    }),
    'New',
  );
  expect(titlesIn(await openStores(repository))).toEqual(['Old', 'New']);
});

it('refuses to save a row that would not load again', async () => {
  const stores = await openStores(createMemoryRepository());
  await expect(
    stores.database.commit(() => stores.settings.update({itemTextPt: 500})),
  ).rejects.toThrow();
});
