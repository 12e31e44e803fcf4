import {fireEvent, screen} from '@testing-library/react-native';
import {itemLabel} from '../../../dev/samples/sampleShop';
import type {StandIns} from '../../../dev/standIns/standIns';
import {decodeRecording} from '../../../dev/thermal/decodePaper';
import {expectText, tap} from '../../support/app';
import {
  addressLabels,
  onReceiptPrinter,
  openPrint,
  tapPrint,
} from '../../support/printing';

const GIFTS = ['One', 'Two', 'Three'].map(itemLabel);

function labelsOnPaper({device}: {device: StandIns}) {
  return device.bluetoothPrinter.store
    .getState()
    .recordings.map(recording => decodeRecording(recording).length);
}

it('starts one job however often Print is tapped', async () => {
  const app = await openPrint(GIFTS, onReceiptPrinter);
  const button = await screen.findByRole('button', {name: 'Print 3 labels'});
  await fireEvent.press(button);
  await fireEvent.press(button);
  await expectText('Did 3 labels print?');
  expect(labelsOnPaper(app)).toEqual([3]);
});

it('stops between labels on Cancel, and keeps the rest ready', async () => {
  const app = await openPrint(addressLabels(9), onReceiptPrinter);
  await tapPrint();
  await screen.findByRole('progressbar', {name: /^Label \d of 9/});
  await tap('Cancel');
  await tap('Yes, printed');
  await expectText(`Print ${9 - labelsOnPaper(app)[0]} labels`);
});

it.each([
  [/^Carry on from label/, 3],
  [/^Go back to label/, 4],
])('after a lost link, %s prints %i labels in all', async (choice, total) => {
  const app = await openPrint(GIFTS, onReceiptPrinter);
  app.device.bluetoothPrinter.dropLinkAtWrite(20);
  await tapPrint();
  await tap(choice);
  await expectText('Did 3 labels print?');
  const [before, after] = labelsOnPaper(app);
  expect(before + after).toBe(total);
});

it.each([
  ['denied', 'Parchi cannot use Bluetooth'],
  ['out-of-reach', 'Printer not found'],
  ['unsupported', 'This printer is not supported'],
])('names the fault when Bluetooth is %s', async (condition, message) => {
  const app = await openPrint(GIFTS, onReceiptPrinter);
  app.device.bluetoothPrinter.setCondition(condition);
  await tapPrint();
  await expectText(message);
});

it('falls back to the last sheet once the printer is forgotten', async () => {
  await openPrint(GIFTS, ({settings}) =>
    settings.update({lastPrinterId: 'forgotten', lastSheetId: 'a4-8'}),
  );
  await expectText('8 per sheet');
});
