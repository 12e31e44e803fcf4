import {
  createColumnMappings,
  type ColumnMappings,
} from '@/entities/column-mapping/model/columnMappingStore';
import {openDatabase} from '@/shared/storage/database';
import {createMemoryRepository} from '../../support/memoryRepository';

const HEADERS = ['Name', 'पता'];
const MAPPING = {main: {name: [0], line: [1]}, standIn: {}};

/** The mappings as the next start of the app finds them. */
async function afterRestart(change: (mappings: ColumnMappings) => void) {
  const repository = createMemoryRepository();
  const database = await openDatabase(repository);
  const mappings = createColumnMappings(database);
  await database.commit(() => change(mappings));
  return createColumnMappings(await openDatabase(repository));
}

it.each([
  [HEADERS, MAPPING],
  [['NAME', 'पता', ''], MAPPING],
  [['पता', 'Name'], undefined],
  [['', 'Name', 'पता'], undefined],
])(
  'matches the headers %j only if their columns line up',
  async (headers, found) => {
    const mappings = await afterRestart(({remember}) =>
      remember(HEADERS, MAPPING),
    );

    expect(mappings.find(headers)).toEqual(found);
  },
);

it('remembers nothing for a file with no header', async () => {
  const mappings = await afterRestart(({remember}) =>
    remember(['', ''], MAPPING),
  );

  expect(mappings.find(['', ''])).toBeUndefined();
});

it('forgets a mapping', async () => {
  const mappings = await afterRestart(({remember, forget}) => {
    remember(HEADERS, MAPPING);
    forget(HEADERS);
  });

  expect(mappings.find(HEADERS)).toBeUndefined();
});
