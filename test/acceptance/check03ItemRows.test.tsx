import {screen} from '@testing-library/react-native';
import {fill, openApp, tap} from '../support/app';

it('makes an item row of each line of a note', async () => {
  await openApp();
  await tap('A name or a note');
  await fill(/Names or notes/, 'Fragile\nGift\n\nUrgent');
  await tap('Add 3 labels');

  expect(await screen.findAllByText('Item')).toHaveLength(3);
});
