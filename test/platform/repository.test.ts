import {createRepository} from '@/platform/repository';

const SQLITE_MAX_KEYS = 999;

function storageHolding(
  values: Record<string, string>,
  unreadable: string[] = [],
) {
  return {
    getAllKeys: jest.fn(async () => Object.keys(values)),
    getMany: jest.fn(async (keys: string[]) => {
      if (
        keys.length > SQLITE_MAX_KEYS ||
        keys.some(key => unreadable.includes(key))
      ) {
        throw new Error('Could not read');
      }
      return Object.fromEntries(keys.map(key => [key, values[key]]));
    }),
    setMany: jest.fn().mockResolvedValue(undefined),
  };
}

it('loads more keys than one query can take', async () => {
  const values = Object.fromEntries(
    Array.from({length: 2501}, (_, index) => [
      `key ${index}`,
      `value ${index}`,
    ]),
  );
  expect(await createRepository(storageHolding(values)).load()).toEqual(values);
});

it('gives null for a value that cannot be read, and keeps its neighbours', async () => {
  const storage = storageHolding({a: '1', b: '2', c: ''}, ['b']);
  expect(await createRepository(storage).load()).toEqual({
    a: '1',
    b: null,
    c: '',
  });
});

it('gives null for a listed key that a read leaves out', async () => {
  const storage = storageHolding({a: '1', b: '2'});
  storage.getMany.mockResolvedValue({a: '1'});
  expect(await createRepository(storage).load()).toEqual({a: '1', b: null});
});

it('rejects, instead of looking empty, when the keys cannot be listed', async () => {
  const storage = storageHolding({a: '1'});
  storage.getAllKeys.mockRejectedValue(new Error('Locked'));
  await expect(createRepository(storage).load()).rejects.toThrow('Locked');
});

it('commits all changes in one transaction', async () => {
  const storage = storageHolding({});
  await createRepository(storage).commit({a: '1', b: '2'});
  expect(storage.setMany.mock.calls).toEqual([[{a: '1', b: '2'}]]);
});

it('rejects when the write fails', async () => {
  const storage = storageHolding({});
  storage.setMany.mockRejectedValue(new Error('Disk full'));
  await expect(createRepository(storage).commit({a: '1'})).rejects.toThrow(
    'Disk full',
  );
});
