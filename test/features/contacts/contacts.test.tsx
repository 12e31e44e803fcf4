import {screen} from '@testing-library/react-native';
import {
  expectText,
  fieldText,
  fill,
  openApp,
  tap,
  tapRow,
} from '../../support/app';

async function pickContact(name: RegExp) {
  await openApp();
  await tap('Contact');
  await tap(name);
}

it('takes a contact’s address and phone to Review', async () => {
  await pickContact(/Kavita/);
  expect([
    await fieldText('Name'),
    await fieldText('State'),
    await fieldText('Phone'),
  ]).toEqual(['Kavita Menon', 'Karnataka', '9845012378']);
});

it('splits an address that was saved as one text', async () => {
  await pickContact(/रमेश/);
  expect([await fieldText('City'), await fieldText('PIN code')]).toEqual([
    'जयपुर',
    '302003',
  ]);
});

it('asks which of several addresses to use', async () => {
  await pickContact(/Imran/);
  await tapRow('Pune');
  expect(await fieldText('PIN code')).toBe('411001');
});

it('offers each of several numbers', async () => {
  await pickContact(/Imran/);
  await tapRow('Pune');
  await tap('99300 77812');
  expect(await fieldText('Phone')).toBe('9930077812');
});

it('flags a contact with no address', async () => {
  await pickContact(/Tara/);
  await expectText('No PIN code found.');
});

it('searches by phone number', async () => {
  await openApp();
  await tap('Contact');
  await fill('Search contacts', '9845012378');
  await expectText('Kavita Menon');
  expect(screen.queryByText('Tara Das')).toBeNull();
});

it('explains a refused permission, and changes nothing', async () => {
  const app = await openApp();
  app.device.capture.setState({denied: {contacts: true}});
  await tap('Contact');
  await expectText('Parchi cannot see your contacts');
  expect(await app.device.repository.load()).toEqual({});
});
