import {
  expectScreen,
  expectText,
  fieldText,
  fill,
  openApp,
  pasteAndParse,
  tap,
} from '../../support/app';
import {RAVI_MESSAGE, SUNITA_MESSAGE} from '../../support/messages';

it('says when nothing is copied', async () => {
  await openApp();
  await tap('Paste');
  await tap('Paste what I copied');
  await expectText(/Nothing is copied/);
});

it('says when a text holds no address', async () => {
  await openApp();
  await pasteAndParse('ok thanks');
  await expectText(/No address found/);
});

it('names the limit when a text is too long', async () => {
  await openApp();
  await pasteAndParse('a '.repeat(10_001));
  await expectText(/at most 20,000 characters/);
});

it('asks before typed text is left behind', async () => {
  await openApp();
  await tap('Paste');
  await fill('Customer’s message', 'Ravi');
  await tap('Back');
  await tap('Keep editing');
  expect(await fieldText('Customer’s message')).toBe('Ravi');
});

it('reviews several addresses in turn', async () => {
  const app = await openApp();
  await pasteAndParse(`${RAVI_MESSAGE}\n\n${SUNITA_MESSAGE}`);
  await expectText('2 addresses found');
  await tap('Review them in turn');
  await tap('Add to queue');
  await expectScreen('Address 2 of 2');
  await tap('Add to queue');

  await expectScreen('Print queue');
  expect((await app.queued()).map(row => row.label.snapshot.pin)).toEqual([
    '411001',
    '342003',
  ]);
});

it('can treat several addresses as one', async () => {
  await openApp();
  await pasteAndParse(`${RAVI_MESSAGE}\n\n${SUNITA_MESSAGE}`);
  await tap('Treat as one address');
  await expectText(/multiple PINs/);
});
