import {expectText, tap} from '../support/app';
import {
  addressLabels,
  chooseStock,
  openPrint,
  tapPrint,
} from '../support/printing';

it('opens Print on the sheet that was used last', async () => {
  const app = await openPrint(addressLabels(1));
  await chooseStock(/^21 per sheet/);
  await tapPrint();
  await tap('Yes, printed');
  await tap('Keep in the queue');

  await app.restart();
  await tapPrint();

  await expectText('21 per sheet');
});
