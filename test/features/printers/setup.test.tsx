import {waitFor} from '@testing-library/react-native';
import type {Stores} from '@/app/stores';
import {decodeRecording} from '../../../dev/thermal/decodePaper';
import {expectText, fill, openApp, openFromMenu, tap} from '../../support/app';
import {onReceiptPrinter} from '../../support/printing';

async function openPrinters(seed?: (stores: Stores) => void) {
  const app = await openApp({seed});
  await openFromMenu('Settings');
  await tap(/Bluetooth printers/);
  return {
    ...app,
    printers: async () => (await app.stored()).printers.store.getState(),
  };
}

async function setUp(name: RegExp) {
  await tap('Find a printer');
  await tap(name);
}

it('saves a found printer with its name and paper, and with cutting off', async () => {
  const app = await openPrinters();
  await setUp(/POS-80/);
  await fill('Printer name', 'Counter');
  await tap('80 mm', 'radio');
  await tap('Save printer');
  await expectText('Your printers');
  expect(await app.printers()).toMatchObject([
    {name: 'Counter', kind: 'receipt80', cut: false},
  ]);
});

it('saves a label roll of a typed size', async () => {
  const app = await openPrinters();
  await setUp(/XP-420B/);
  await tap(/Label roll \(Beta\)/, 'radio');
  await fill('Width', '76,2');
  await fill('Height', '38');
  await tap('Save printer');
  await expectText('Your printers');
  expect((await app.printers())[0].roll).toMatchObject({
    widthMm: 76.2,
    heightMm: 38,
  });
});

it('refuses a roll wider than a printer can print', async () => {
  await openPrinters();
  await setUp(/XP-420B/);
  await tap(/Label roll/, 'radio');
  await fill('Width', '150');
  await tap('Save printer');
  await expectText('Enter a number from 20 to 108');
});

it('prints a test at the chosen width', async () => {
  const {device} = await openPrinters();
  await setUp(/MPT-II/);
  await tap('Print a test');
  await expectText('Test sent to the printer');
  expect(
    decodeRecording(device.bluetoothPrinter.store.getState().recordings[0]),
  ).toMatchObject([{widthDots: 384}]);
});

it('stops scanning once a printer is chosen', async () => {
  const {device} = await openPrinters();
  await setUp(/MPT-II/);
  await waitFor(() =>
    expect(device.bluetoothPrinter.store.getState().scanning).toBe(false),
  );
});

it('leads to the Bluetooth settings when Bluetooth is off', async () => {
  const {device} = await openPrinters();
  device.bluetoothPrinter.setCondition('off');
  await tap('Find a printer');
  await tap('Open Bluetooth settings');
  expect(device.bluetoothPrinter.store.getState().timesSettingsOpened).toBe(1);
});

it('forgets a printer after asking', async () => {
  const app = await openPrinters(onReceiptPrinter);
  await tap('Forget MPT-II');
  await tap('Forget');
  await expectText('No printer yet');
  expect(await app.printers()).toEqual([]);
});
