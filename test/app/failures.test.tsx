import {
  expectText,
  fieldText,
  openApp,
  pasteAndParse,
  tap,
} from '../support/app';
import {createMemoryRepository} from '../support/memoryRepository';
import {RAVI_MESSAGE} from '../support/messages';
import {createTestDevice} from '../support/testDevice';

it('says "Could not save", and keeps the form, when a write fails', async () => {
  const app = await openApp();
  await pasteAndParse(RAVI_MESSAGE);
  app.device.repository.setFailing(true);
  await tap('Add to queue');

  await expectText('Could not save');
  expect(await fieldText('Name')).toBe('Ravi Kumar');
  expect(await app.queued()).toEqual([]);
});

it('says so when stored data could not be read', async () => {
  await openApp({
    device: createTestDevice(createMemoryRepository({'queue/1': '{"form'})),
  });

  await expectText(/could not be read/);
});

it('shows a way back from a screen that throws', async () => {
  const device = createTestDevice();
  device.CameraPreview = () => {
    throw new Error('A fault in a screen');
  };
  const logged = jest.spyOn(console, 'error').mockImplementation();
  await openApp({device});

  await tap('Scan');
  await expectText('This screen could not open');
  await tap('Back');

  await expectText('No labels yet');
  logged.mockRestore();
});
