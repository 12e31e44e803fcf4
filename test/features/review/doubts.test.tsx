import {screen} from '@testing-library/react-native';
import {LONG_ADDRESS, NITHIN, RAVI} from '../../../dev/samples/sampleAddresses';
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
import {RAVI_MESSAGE, TWO_PINS_MESSAGE} from '../../support/messages';
import {openShop} from '../../support/printing';

it('keeps the badge of a saved doubt across a restart', async () => {
  const app = await openApp();
  await pasteAndParse(TWO_PINS_MESSAGE);
  await tap('Add to queue');
  await expectScreen('Print queue');
  await app.restart();
  await expectText('Check PIN');
});

it('offers each PIN with its place, as a one-tap choice', async () => {
  await openApp();
  await pasteAndParse(TWO_PINS_MESSAGE);
  await tap(/560001.*Bengaluru/);
  expect(await fieldText('PIN code')).toBe('560001');
  expect(screen.queryByText('Check PIN')).toBeNull();
});

it('saves no doubt for a field that was confirmed', async () => {
  const app = await openApp();
  await pasteAndParse(RAVI_MESSAGE.replace('411001', '411069'));
  await tap('This is right');
  await tap('Add to queue');
  await expectScreen('Print queue');
  expect((await app.queued())[0].label.snapshot).toMatchObject({
    pin: '411069',
    doubts: [],
  });
});

it('strikes through what was left out of the message', async () => {
  await openApp();
  await pasteAndParse(`Good morning\n${RAVI_MESSAGE}`);
  expect(await screen.findByText('Good morning')).toHaveStyle({
    textDecorationLine: 'line-through',
  });
});

it('leads from the banner through each doubtful row', async () => {
  await openShop([NITHIN, RAVI, LONG_ADDRESS].map(addressLabel));
  await tap('Review');
  await tap(/560029.*Bengaluru, Karnataka/);
  await tap('Save');
  await tap('Print without it');
  await tap('Save');

  await expectScreen('Print queue');
  expect(screen.queryByText(/needs? a check/)).toBeNull();
});

it('asks before edits are left unsaved', async () => {
  const app = await openShop([addressLabel(RAVI)]);
  await tapRow('Ravi Kumar');
  await fill('Name', 'Someone else');
  await tap('Back');
  await tap('Leave');

  await expectScreen('Print queue');
  expect((await app.queued())[0].label.snapshot.name).toBe('Ravi Kumar');
});
