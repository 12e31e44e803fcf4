import {screen} from '@testing-library/react-native';
import {MOUMITA, RAVI} from '../../../dev/samples/sampleAddresses';
import {SAMPLE_IMAGES} from '../../../dev/samples/sampleImages';
import {addressLabel} from '../../../dev/samples/sampleShop';
import {
  expectScreen,
  expectText,
  fieldText,
  fill,
  openApp,
  pasteAndParse,
  tap,
  tapRow,
} from '../../support/app';
import {RAVI_MESSAGE, SUNITA_MESSAGE} from '../../support/messages';
import {openShop} from '../../support/printing';
import {createTestDevice} from '../../support/testDevice';

const LOCATION = {
  kind: 'text',
  text: 'https://maps.google.com/?q=18.5204,73.8567',
};

it('parses a text that was shared while the app was closed', async () => {
  const device = createTestDevice();
  device.shareInbox.receive([{kind: 'text', text: RAVI_MESSAGE}]);
  await openApp({device});
  expect(await fieldText('Name')).toBe('Ravi Kumar');
});

it('keeps the shared text in Paste, under Review', async () => {
  const app = await openApp();
  await app.share({kind: 'text', text: RAVI_MESSAGE});
  await expectScreen('Review address');
  await tap('Back');
  expect(await fieldText('Customer’s message')).toBe(RAVI_MESSAGE);
});

it('reads a shared image', async () => {
  const app = await openApp();
  await app.share({kind: 'image', imagePath: 'Printed address'});
  expect(await fieldText('Customer’s message')).toBe(
    SAMPLE_IMAGES['Printed address'],
  );
});

it('returns to an edit that a share interrupted', async () => {
  const app = await openApp();
  await pasteAndParse(RAVI_MESSAGE);
  await fill('Name', 'Ravi Kumar Sharma');
  await app.share({kind: 'text', text: SUNITA_MESSAGE});
  await screen.findByDisplayValue('सुनीता चौहान');
  await tap('Add to queue');
  expect(
    await screen.findByDisplayValue('Ravi Kumar Sharma'),
  ).toBeOnTheScreen();
});

it('adds both of two texts that arrive together', async () => {
  const device = createTestDevice();
  device.shareInbox.receive(
    [RAVI_MESSAGE, SUNITA_MESSAGE].map(text => ({kind: 'text', text})),
  );
  const app = await openApp({device});
  await screen.findByDisplayValue('सुनीता चौहान');
  await tap('Add to queue');
  await screen.findByDisplayValue('Ravi Kumar');
  await tap('Add to queue');
  await expectScreen('Print queue');
  expect(await app.queued()).toHaveLength(2);
});

it('attaches a lone location to an address in the queue', async () => {
  const app = await openShop([addressLabel(RAVI)]);
  await app.share(LOCATION);
  await tapRow('Ravi Kumar');
  await expectText('Location added for Ravi Kumar');
  expect((await app.queued())[0].label.snapshot).toMatchObject({
    lat: 18.5204,
    lng: 73.8567,
  });
});

it('keeps both an edit and a location shared for the same row', async () => {
  const app = await openShop([addressLabel(RAVI)]);
  await tapRow('Ravi Kumar');
  await fill('Order number', '1042');
  await app.share(LOCATION);
  await tapRow('Ravi Kumar');
  await tap('Save');
  await expectScreen('Print queue');
  expect((await app.queued())[0].label).toMatchObject({
    orderRef: '1042',
    snapshot: {lat: 18.5204},
  });
});

it('says that a shared short link has no coordinates', async () => {
  const app = await openShop([addressLabel(RAVI)]);
  await app.share({kind: 'text', text: 'https://maps.app.goo.gl/AbCd123'});
  await expectText(/short maps link has no coordinates/);
});

it('attaches a location to the address that is still in Review', async () => {
  const app = await openApp();
  await app.share({kind: 'text', text: RAVI_MESSAGE});
  await expectScreen('Review address');
  await app.share(LOCATION);
  await tapRow('The address that you have open');
  expect(await fieldText('Location pin')).toBe('18.5204, 73.8567');
});

it('asks before a shared location replaces another', async () => {
  const app = await openShop([addressLabel(MOUMITA)]);
  await app.share(LOCATION);
  await tapRow('Moumita');
  await expectText('Replace the location?');
});

it('reads both of two images that arrive together', async () => {
  const device = createTestDevice();
  device.shareInbox.receive(
    ['Printed address', 'Hindi address'].map(imagePath => ({
      kind: 'image',
      imagePath,
    })),
  );
  await openApp({device});
  await tap('Parse');
  await tap('Add to queue');
  expect(await fieldText('Customer’s message')).toBe(
    SAMPLE_IMAGES['Printed address'],
  );
});
