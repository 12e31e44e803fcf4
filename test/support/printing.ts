import {screen} from '@testing-library/react-native';
import type {Stores} from '@/app/stores';
import type {Label} from '@/entities/label/model/label';
import {defaultSetup} from '@/entities/printer/model/printer';
import {manyAddresses, SAMPLE_SHOP} from '../../dev/samples/sampleAddresses';
import {addressLabel} from '../../dev/samples/sampleShop';
import {NEARBY_PRINTERS} from '../../dev/standIns/bluetoothPrinter';
import type {StandIns} from '../../dev/standIns/standIns';
import {expectScreen, openApp, tap} from './app';

const RECEIPT_PRINTER = {
  ...NEARBY_PRINTERS[0],
  ...defaultSetup('receipt58'),
};

export function addressLabels(count: number) {
  return manyAddresses(count).map(addressLabel);
}

/** Starts the app with a From address and these labels queued. */
export function openShop(labels: Label[], seed?: (stores: Stores) => void) {
  return openApp({
    seed(stores) {
      stores.settings.update({from: SAMPLE_SHOP});
      stores.queue.add(labels);
      seed?.(stores);
    },
  });
}

export async function openPrint(
  labels: Label[],
  seed?: (stores: Stores) => void,
) {
  const app = await openShop(labels, seed);
  await tapPrint();
  await expectScreen('Print');
  return app;
}

export function onReceiptPrinter({printers, settings}: Stores) {
  printers.save(RECEIPT_PRINTER);
  settings.update({lastPrinterId: RECEIPT_PRINTER.id});
}

export function tapPrint() {
  return tap(/^Print \d/);
}

export async function chooseStock(name: RegExp) {
  await tap(/per sheet/);
  await tap(name, 'radio');
}

/** The numbers of the preview's cells that hold a label. */
export async function previewedCells() {
  const cells = await screen.findAllByRole('button', {
    name: /^Label \d+: (?!empty)/,
  });
  return cells.map(cell =>
    parseInt(cell.props.accessibilityLabel.slice('Label '.length)),
  );
}

export function printedDocuments({device}: {device: StandIns}) {
  return device.printDialog.store.getState().documents;
}
