import {addressLine} from '@/entities/address/model/describeAddress';
import {SAMPLE_IMAGES} from '../../../dev/samples/sampleImages';
import type {CaptureState} from '../../../dev/standIns/capture/captureStandIns';
import {
  expectScreen,
  expectText,
  fieldText,
  openApp,
  returnToApp,
  tap,
} from '../../support/app';

async function openScan(state: Partial<CaptureState> = {}) {
  const app = await openApp();
  app.device.capture.setState(state);
  await tap('Scan');
  return app;
}

it('puts the text of a photo in Paste', async () => {
  await openScan({image: 'Hindi address'});
  await tap('Take photo');
  expect(await fieldText('Customer’s message')).toBe(
    SAMPLE_IMAGES['Hindi address'],
  );
});

it.each(['Printed address', 'Unreadable file'])(
  'deletes the photo afterwards: %s',
  async image => {
    const {device} = await openScan({image});
    await tap('Take photo');
    await expectScreen('Paste an address');
    expect(device.capture.getState().discardedImages).toEqual([image]);
  },
);

it.each([
  ['Blank wall', /No text found/],
  ['Unreadable file', /could not be read/],
])('returns to an empty Paste with a message: %s', async (image, message) => {
  await openScan({image});
  await tap('Take photo');
  await expectText(message);
  expect(await fieldText('Customer’s message')).toBe('');
});

it('makes a clean label of a WhatsApp screenshot', async () => {
  const app = await openScan({image: 'WhatsApp screenshot'});
  await tap('Pick an image');
  await tap('Parse');
  await tap('Add to queue');
  await expectScreen('Print queue');

  const {snapshot} = (await app.queued())[0].label;
  expect(snapshot).toMatchObject({
    name: 'Anil Verma',
    phone: '9414023876',
    doubts: [],
  });
  expect(addressLine(snapshot)).toBe(
    '7 Nehru Lane, Sardarpura, Jodhpur, Rajasthan 342003',
  );
});

it('flags a misread digit, and does not repair it', async () => {
  await openScan({image: 'Misread digit'});
  await tap('Take photo');
  await tap('Parse');
  await expectText(/“411O01” is not a PIN code/);
  expect(await fieldText('PIN code')).toBe('');
});

it.each([
  ['the permission is denied', {denied: {camera: true}}],
  ['there is no camera', {hasCamera: false}],
])('offers the gallery when %s', async (_, state) => {
  await openScan(state);
  await tap('Pick image instead');
  await expectScreen('Paste an address');
});

it('opens the camera on returning from the settings with the permission', async () => {
  const {device} = await openScan({denied: {camera: true}});
  await tap('Open settings');
  device.capture.setState({denied: {}});
  await returnToApp();
  await expectText('Take photo');
});
