import {screen} from '@testing-library/react-native';
import {openApp, openFromMenu} from '../support/app';

it.each(['Address book', 'Printed', 'Sheets', 'Settings'])(
  'opens %s from the menu',
  async name => {
    await openApp();

    await openFromMenu(name);

    expect(await screen.findByRole('heading', {name})).toBeOnTheScreen();
  },
);
