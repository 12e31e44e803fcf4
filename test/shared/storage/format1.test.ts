import {readFileSync} from 'node:fs';
import {openStores} from '@/app/stores';
import {readBackup} from '@/features/backup/model/backupFile';
import {createMemoryRepository} from '../../support/memoryRepository';

// These two files are what release 1.0.0 wrote. Never edit them: every release must open them.
const STORED = JSON.parse(
  readFileSync('test/fixtures/format-1/stored.json', 'utf8'),
);
const BACKUP = readFileSync('test/fixtures/format-1/backup.json');

function openStored() {
  return openStores(createMemoryRepository({...STORED}));
}

async function openRestored() {
  const stores = await openStores(createMemoryRepository());
  const {contents} = readBackup(BACKUP, stores.database.accepts);
  await stores.database.commit(() => stores.database.replaceAll(contents));
  return stores;
}

describe.each([
  ['stored data', openStored],
  ['a backup', openRestored],
])('%s of format 1', (_, open) => {
  it('opens with every row and field', async () => {
    expect((await open()).database.contents()).toMatchObject(
      JSON.parse(BACKUP.toString()).contents,
    );
  });

  it('keeps the queue in order, with its payments and doubts', async () => {
    expect((await open()).queue.store.getState().slice(0, 4)).toMatchObject([
      {
        label: {
          snapshot: {name: 'Ravi Kumar'},
          payment: {kind: 'cod', rupees: 1450},
        },
      },
      {label: {text: 'Fragile'}, copies: 3},
      {label: {snapshot: {name: 'सुनीता चौहान'}}, printedAt: expect.any(String)},
      {
        label: {
          snapshot: {
            doubts: [{reason: 'several', candidates: ['560076', '560029']}],
          },
        },
      },
    ]);
  });

  it('keeps the alignment of a built-in sheet', async () => {
    expect(
      (await open()).sheets.memos.getState().get('a4-12').correction,
    ).toEqual({offsetXmm: 2, offsetYmm: -0.5, scaleX: 1.01, scaleY: 1.012});
  });
});
