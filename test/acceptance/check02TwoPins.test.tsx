import {screen} from '@testing-library/react-native';
import {LIGHT_COLORS} from '@/shared/theme/colors';
import {expectText, openApp, pasteAndParse} from '../support/app';
import {TWO_PINS_MESSAGE} from '../support/messages';

it('turns the PIN field amber when a message has two PINs', async () => {
  await openApp();
  await pasteAndParse(TWO_PINS_MESSAGE);

  await expectText(/multiple PINs/);
  const frame = screen.getByLabelText('PIN code').parent.parent;
  expect(frame).toHaveStyle({borderColor: LIGHT_COLORS.doubtLine});
});
