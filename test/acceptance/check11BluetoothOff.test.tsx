import {expectText, tap} from '../support/app';
import {
  addressLabels,
  onReceiptPrinter,
  openPrint,
  tapPrint,
} from '../support/printing';

it('says that Bluetooth is off, and leaves the queue as it was', async () => {
  const app = await openPrint(addressLabels(2), onReceiptPrinter);
  const before = await app.queued();
  app.device.bluetoothPrinter.setCondition('off');

  await tapPrint();
  await expectText('Bluetooth is off');
  await tap('Not now');

  expect(await app.queued()).toEqual(before);
});
