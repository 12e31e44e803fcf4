import type {Device} from '@/shared/device/device';
import {
  createBluetoothPrinterStandIn,
  type BluetoothPrinterStandIn,
} from './bluetoothPrinter';
import {
  createCaptureStandIns,
  type CaptureStandIns,
} from './capture/captureStandIns';
import {createPrintDialogStandIn, type PrintDialogStandIn} from './printDialog';
import {createRepositoryStandIn, type RepositoryStandIn} from './repository';

/** The parts that a browser and a test each provide in their own way. */
type HostParts = Pick<
  Device,
  'clipboard' | 'filePicker' | 'fontSource' | 'repository'
>;

/** A Device, with the controls that the panel and the tests use. */
export interface StandIns extends HostParts, CaptureStandIns {
  bluetoothPrinter: BluetoothPrinterStandIn;
  printDialog: PrintDialogStandIn;
  repository: RepositoryStandIn;
}

export function createStandIns(host: HostParts): StandIns {
  return {
    ...host,
    ...createCaptureStandIns(host.filePicker),
    bluetoothPrinter: createBluetoothPrinterStandIn(),
    printDialog: createPrintDialogStandIn(),
    repository: createRepositoryStandIn(host.repository),
  };
}
