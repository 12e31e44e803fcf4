import {readFileSync} from 'node:fs';
import {screen} from '@testing-library/react-native';
import type {Stores} from '@/app/stores';
import {addSampleShop, itemLabel} from '../../../dev/samples/sampleShop';
import {expectText, openApp, openFromMenu, tap} from '../../support/app';

const BACKUP = readFileSync('test/fixtures/format-1/backup.json', 'utf8');

async function openBackup(
  seed = ({queue}: Stores) => queue.add([itemLabel('Old row')]),
) {
  const app = await openApp({seed});
  await openFromMenu('Settings');
  await tap(/Backup and restore/);
  return {
    ...app,
    contents: async () => (await app.stored()).database.contents(),
    async pick(bytes: Uint8Array) {
      app.device.filePicker.next = {name: 'backup.json', bytes};
      await tap('Restore from a backup');
    },
  };
}

const bytesOf = (text: string) => new TextEncoder().encode(text);

it('restores on another phone all that was backed up', async () => {
  const oldPhone = await openBackup(addSampleShop);
  await tap('Save a backup');
  await expectText('Backup saved');
  await screen.unmount();

  const newPhone = await openBackup();
  await newPhone.pick(oldPhone.device.filePicker.saved[0].bytes);
  await tap('Replace and restore');
  await expectText('Backup restored');

  expect(await newPhone.contents()).toEqual(await oldPhone.contents());
});

it('changes nothing until the seller agrees', async () => {
  const app = await openBackup();
  const before = await app.contents();
  await app.pick(bytesOf(BACKUP));
  await tap('Cancel');
  expect(await app.contents()).toEqual(before);
});

it.each([
  ['another app’s file', '{"orders":[]}', /not a Parchi backup/],
  ['a file that is not JSON', 'name,pin', /not a Parchi backup/],
  [
    'a newer backup',
    BACKUP.replace('"format":1', '"format":2'),
    /from a newer Parchi/,
  ],
  ['a backup that was cut short', BACKUP.slice(0, 900), /is damaged/],
  [
    'a backup with one changed digit',
    BACKUP.replace('411001', '411002'),
    /is damaged/,
  ],
])('refuses %s', async (_, text, message) => {
  const app = await openBackup();
  const before = await app.contents();
  await app.pick(bytesOf(text));
  await expectText(message);
  expect(await app.contents()).toEqual(before);
});

it('leaves the old data whole when a restore cannot be saved', async () => {
  const app = await openBackup();
  const before = await app.contents();
  await app.pick(bytesOf(BACKUP));
  app.device.repository.setFailing(true);
  await tap('Replace and restore');
  await expectText('Could not save');
  expect(await app.contents()).toEqual(before);
});
