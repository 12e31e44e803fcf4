import type {Label} from '@/entities/label/model/label';
import {MOUMITA, RAVI, SUNITA} from '../../../dev/samples/sampleAddresses';
import {addressLabel} from '../../../dev/samples/sampleShop';
import {
  expectScreen,
  expectText,
  fill,
  openFromMenu,
  pasteAndParse,
  tap,
  tapRow,
  type openApp,
} from '../../support/app';
import {RAVI_MESSAGE} from '../../support/messages';
import {openShop} from '../../support/printing';

async function openBook(labels: Label[] = []) {
  const app = await openShop(labels, ({addressBook}) =>
    addressBook.saveAll([RAVI, SUNITA]),
  );
  await openFromMenu('Address book');
  return app;
}

async function linesInBook(app: Awaited<ReturnType<typeof openApp>>) {
  return (await app.stored()).addressBook.store
    .getState()
    .map(entry => entry.address.line1);
}

it('adds a tapped entry to the queue, and says so', async () => {
  const app = await openBook();
  await tapRow('Ravi Kumar');
  await expectText('Ravi Kumar added to the queue');
  expect((await app.queued())[0].label.snapshot).toEqual(RAVI);
});

it('asks before adding an entry that is already in the queue', async () => {
  await openBook([addressLabel(RAVI)]);
  await tapRow('Ravi Kumar');
  await expectText('Ravi Kumar is already in the queue.');
});

it('leaves a queue row alone when its entry is edited', async () => {
  const app = await openBook();
  await tapRow('Ravi Kumar');
  await tap('Edit Ravi Kumar');
  await fill('Address line 1', 'Flat 9');
  await tap('Save');
  await expectScreen('Address book');

  expect(await linesInBook(app)).toEqual(['Flat 9', SUNITA.line1]);
  expect((await app.queued())[0].label.snapshot).toEqual(RAVI);
});

it('deletes an entry after asking', async () => {
  const app = await openBook();
  await tap('Delete Ravi Kumar');
  await tap('Delete');
  await expectText(/^1 customer/);
  expect(await linesInBook(app)).toEqual([SUNITA.line1]);
});

it('does not save a customer with no address', async () => {
  await openBook();
  await tap('Add a customer');
  await fill('Name', 'Tara Das');
  await tap('Save');
  await expectText('Write the address first');
});

it.each([
  ['Update', ['Flat 2, MG Road']],
  ['Keep both', [RAVI.line1, 'Flat 2, MG Road']],
])(
  'offers "%s" for a customer who is already in the book',
  async (choice, lines) => {
    const app = await openShop([], ({addressBook}) => addressBook.save(RAVI));
    await pasteAndParse(RAVI_MESSAGE);
    await tap('Save to address book', 'switch');
    await tap(choice, 'radio');
    await tap('Add to queue');
    await expectScreen('Print queue');
    expect(await linesInBook(app)).toEqual(lines);
  },
);

it('keeps a stored phone and location that a repeat customer leaves out', async () => {
  const app = await openShop([], ({addressBook}) => addressBook.save(MOUMITA));
  await pasteAndParse('Moumita Roy\nEC-40 Sector 5, Salt Lake\nKolkata 700091');
  await tap('Save to address book', 'switch');
  await tap('Add to queue');
  await expectScreen('Print queue');
  expect((await app.stored()).addressBook.store.getState()).toMatchObject([
    {address: {phone: MOUMITA.phone, lat: MOUMITA.lat}},
  ]);
});
