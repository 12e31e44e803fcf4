import {screen} from '@testing-library/react-native';
import {fieldText, openApp, pasteAndParse} from '../support/app';
import {RAVI_MESSAGE} from '../support/messages';

it('splits a pasted message into its fields, with no doubt', async () => {
  await openApp();
  await pasteAndParse(RAVI_MESSAGE);

  expect(await fieldText('Name')).toBe('Ravi Kumar');
  expect(await fieldText('PIN code')).toBe('411001');
  expect(await fieldText('City')).toBe('Pune');
  expect(await fieldText('State')).toBe('Maharashtra');
  expect(await fieldText('Phone')).toBe('9876543210');
  expect(screen.queryByText(/^Check /)).toBeNull();
});
