import {screen, userEvent} from '@testing-library/react-native';
import {fieldText, fill, openApp, tap} from '../support/app';

it('brings deleted text back with Undo, and removes it again with Redo', async () => {
  await openApp();
  await tap('Paste');
  await userEvent.type(
    await screen.findByLabelText('Customer’s message'),
    'Ravi Kumar',
  );
  await fill('Customer’s message', '');

  await tap('Undo');
  expect(await fieldText('Customer’s message')).toBe('Ravi Kumar');

  await tap('Redo');
  expect(await fieldText('Customer’s message')).toBe('');
});
