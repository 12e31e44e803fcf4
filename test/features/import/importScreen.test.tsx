import {screen} from '@testing-library/react-native';
import {labelTitle} from '@/entities/label/model/describeLabel';
import {MAX_FILE_BYTES} from '@/features/import/model/file/refusal';
import {
  expectScreen,
  expectText,
  fieldText,
  fill,
  openApp,
  tap,
} from '../../support/app';
import {openImport, pickFile} from './openImport';
import {ASHA, ASHA_ROW, BINA, BINA_ROW, HEADER, textFile} from './orderFiles';

const TWO_ORDERS = textFile(HEADER, ASHA_ROW, BINA_ROW);

it('previews the first five rows, and adds nothing yet', async () => {
  const app = await openImport(
    textFile(HEADER, ...Array<string>(7).fill(ASHA_ROW)),
  );

  expect(await screen.findAllByText('Asha Rao')).toHaveLength(5);
  await expectText('Import 7 orders');
  expect(await app.queued()).toEqual([]);
});

it('stays where it was when no file is picked', async () => {
  await openApp();
  await tap('Import');
  await tap('Choose a file');

  await expectText('One file, all your labels');
});

it.each([
  ['Could not read file', /not a spreadsheet/, textFile('%PDF-1.7')],
  ['This file is too big', /up to 10 MB/, new Uint8Array(MAX_FILE_BYTES + 1)],
  [
    'This file is too big',
    /up to 2,000 rows/,
    textFile(HEADER, ...Array<string>(2001).fill(ASHA_ROW)),
  ],
  [
    'No addresses in this file',
    /No column seems/,
    textFile('Item,Price', 'Saree,1450'),
  ],
])('says "%s" and %s', async (title, cause, bytes) => {
  await openImport(bytes);

  await expectScreen(title);
  await expectText(cause);
});

it('says so when the phone cannot hand over the file', async () => {
  const app = await openApp();
  app.device.filePicker.pick = () => Promise.reject(new Error('Gone'));
  await tap('Import');
  await tap('Choose a file');

  await expectScreen('Could not read file');
});

it.each([
  [false, []],
  [true, [ASHA, BINA]],
])('saves to the address book if asked: %s', async (asked, addresses) => {
  const app = await openImport(TWO_ORDERS);
  if (asked) {
    await tap('Save to address book too', 'switch');
  }
  await tap('Import 2 orders');

  await expectText('2 labels added');
  const entries = (await app.stored()).addressBook.store.getState();
  expect(entries.map(entry => entry.address)).toEqual(addresses);
});

it('adds nothing when the save fails, and can try again', async () => {
  const app = await openImport(TWO_ORDERS);
  app.device.repository.setFailing(true);
  await tap('Import 2 orders');

  await expectText('Could not save');
  expect(await app.queued()).toEqual([]);

  app.device.repository.setFailing(false);
  await tap('Import 2 orders');
  await expectText('2 labels added');
  expect(await app.queued()).toHaveLength(2);
});

it('leads to the labels that need a check', async () => {
  await openImport(
    textFile(`${HEADER},Payment`, `${ASHA_ROW},Prepaid`, `${BINA_ROW},COD`),
  );
  await tap('Import 2 orders');
  await expectText('1 label needs a check');
  await tap('Review');

  expect(await fieldText('Name')).toBe('Bina Shah');
});

it('mends a failed row in Review', async () => {
  const app = await openImport(
    textFile(HEADER, ASHA_ROW, BINA_ROW.replace(BINA.pin, '3020')),
  );
  await tap('Import 2 orders');
  await tap(/Row 3 · Bina Shah/);
  await fill('PIN code', BINA.pin);
  await tap('Add to queue');

  await expectText('Every row is fixed');
  await expectText('2 labels added');
  expect(await app.queued()).toMatchObject([
    {label: {snapshot: ASHA}},
    {label: {snapshot: BINA}},
  ]);
});

async function importOverAsha() {
  const app = await openApp({
    seed: ({queue}) => queue.add([{kind: 'address', snapshot: ASHA}]),
  });
  await tap('Add a label');
  await tap('Import');
  await pickFile(app, TWO_ORDERS);
  await tap('Import 2 orders');
  return app;
}

it('says how many addresses were already in the queue', async () => {
  await importOverAsha();

  await expectText('1 of these addresses was already in the queue.');
});

it('removes the repeats of a file that is imported twice', async () => {
  const app = await importOverAsha();

  await tap('Remove repeats');
  await tap('Delete');
  await tap('Done');
  const titles = (await app.queued()).map(row => labelTitle(row.label));
  expect(titles).toEqual([ASHA.name, BINA.name]);
});

it('does not call a customer’s second order a repeat', async () => {
  const app = await openApp({
    seed: ({queue}) =>
      queue.add([{kind: 'address', snapshot: ASHA, orderRef: 'A-1'}]),
  });
  await tap('Add a label');
  await tap('Import');
  await pickFile(app, textFile(`Order ID,${HEADER}`, `A-2,${ASHA_ROW}`));
  await tap('Import 1 order');

  await expectText('1 label added');
  expect(screen.queryByText('Remove repeats')).toBeNull();
});
