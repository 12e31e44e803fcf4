import {readFileSync} from 'node:fs';
import {
  expectScreen,
  expectText,
  fill,
  openApp,
  openFromMenu,
  tap,
} from '../../support/app';

async function openSetting(name: RegExp) {
  const app = await openApp();
  await openFromMenu('Settings');
  await tap(name);
  return {
    ...app,
    async saveAndRead() {
      await tap('Save');
      await expectScreen('Settings');
      return (await app.stored()).settings.store.getState();
    },
  };
}

it('saves a From address, with its town taken from the PIN', async () => {
  const app = await openSetting(/From address/);
  await fill('Name', 'Gulab Sarees');
  await fill('PIN code', '302003');
  expect((await app.saveAndRead()).from).toMatchObject({
    name: 'Gulab Sarees',
    city: 'Jaipur',
    pin: '302003',
  });
});

it('keeps a logo in storage', async () => {
  const app = await openSetting(/From address/);
  app.device.filePicker.next = {
    name: 'logo.png',
    bytes: new Uint8Array(
      readFileSync('test/fixtures/pictures/colour-alpha.png'),
    ),
  };
  await tap(/Add a logo/);
  await expectText('Your logo');
  expect((await app.saveAndRead()).logo.widthPx).toBeGreaterThan(0);
});

it('says when a logo is not a picture', async () => {
  const app = await openSetting(/From address/);
  app.device.filePicker.next = {
    name: 'logo.png',
    bytes: Uint8Array.of(1, 2, 3),
  };
  await tap(/Add a logo/);
  await expectText(/Choose a PNG or JPG/);
});

it('reads the shop’s location from a maps link', async () => {
  const app = await openSetting(/Shop location/);
  await fill(/Maps link/, 'https://www.google.com/maps/@26.9196,75.8267,17z');
  expect((await app.saveAndRead()).shopLocation).toEqual({
    lat: 26.9196,
    lng: 75.8267,
  });
});

it('refuses a shop outside India', async () => {
  await openSetting(/Shop location/);
  await fill(/Maps link/, '75.8267, 26.9196');
  await tap('Save');
  await expectText(/outside India/);
});

it('keeps the size of item text within its limits', async () => {
  const app = await openSetting(/Label text/);
  await fill(/^Size/, '300');
  await tap('Bottom', 'radio');
  expect(await app.saveAndRead()).toMatchObject({
    itemTextPt: 72,
    itemTextPos: 'bottom',
  });
});

it('stays in Hindi after a restart', async () => {
  const app = await openApp();
  await openFromMenu('Settings');
  await tap('हिन्दी', 'radio');
  await expectScreen('सेटिंग');
  await app.restart();
  await expectText('अभी कोई लेबल नहीं');
});
