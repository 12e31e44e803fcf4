import {MOUMITA, SUNITA} from '../../../dev/samples/sampleAddresses';
import {addressLabel} from '../../../dev/samples/sampleShop';
import {
  expectScreen,
  expectText,
  fill,
  openApp,
  pasteAndParse,
  tap,
  tapRow,
} from '../../support/app';
import {RAVI_MESSAGE, SUNITA_MESSAGE} from '../../support/messages';
import {openShop} from '../../support/printing';

async function addAndRead(
  app: Awaited<ReturnType<typeof openApp>>,
  button = 'Add to queue',
) {
  await tap(button);
  await expectScreen('Print queue');
  return (await app.queued()).at(-1).label;
}

it('does not apply a COD amount unseen', async () => {
  const app = await openApp();
  await pasteAndParse(`${RAVI_MESSAGE}\nCOD 1450`);
  expect((await addAndRead(app)).payment).toBeUndefined();
});

it('applies the COD amount of a message in one tap', async () => {
  const app = await openApp();
  await pasteAndParse(`${RAVI_MESSAGE}\nCOD 1450`);
  await tap('Add to label');
  expect((await addAndRead(app)).payment).toEqual({kind: 'cod', rupees: 1450});
});

it('reads an amount with Indian grouping', async () => {
  const app = await openApp();
  await pasteAndParse(RAVI_MESSAGE);
  await tap('COD', 'radio');
  await fill(/COD amount/, '1,25,000');
  expect((await addAndRead(app)).payment).toEqual({
    kind: 'cod',
    rupees: 125_000,
  });
});

it.each(['0', '14.50', '14,50'])(
  'refuses "%s" as a COD amount',
  async amount => {
    await openApp();
    await pasteAndParse(RAVI_MESSAGE);
    await tap('COD', 'radio');
    await fill(/COD amount/, amount);
    await tap('Add to queue');
    await expectText(/Enter whole rupees/);
  },
);

it('takes a location pasted as a link', async () => {
  const app = await openApp();
  await pasteAndParse(RAVI_MESSAGE);
  await fill('Location pin', 'https://maps.google.com/?q=18.5204,73.8567');
  expect((await addAndRead(app)).snapshot).toMatchObject({
    lat: 18.5204,
    lng: 73.8567,
  });
});

it('removes a location', async () => {
  const app = await openShop([addressLabel(MOUMITA)]);
  await tapRow('Moumita');
  await tap('Remove');
  expect((await addAndRead(app, 'Save')).snapshot.lat).toBeUndefined();
});

it('says that a short link has no coordinates', async () => {
  await openApp();
  await pasteAndParse(`${RAVI_MESSAGE}\nhttps://maps.app.goo.gl/AbCd123`);
  await expectText(/short maps link has no coordinates/);
});

it('says when the address is already in the queue', async () => {
  const app = await openShop([addressLabel(SUNITA)]);
  await app.share({kind: 'text', text: SUNITA_MESSAGE});
  await expectText(/is already in the queue/);
});

it('flags a COD parcel that is saved without its amount', async () => {
  await openApp();
  await pasteAndParse(RAVI_MESSAGE);
  await tap('COD', 'radio');
  await tap('Add to queue');
  await expectText('Add COD amount');
});
