import type {ReactNode} from 'react';
import type {StandIns} from '../../standIns/standIns';
import {BluetoothSection} from './BluetoothSection';
import {CaptureSection} from './CaptureSection';
import {DataSection} from './DataSection';
import {PrintDialogSection} from './PrintDialogSection';

export function Panel({device}: {device: StandIns}): ReactNode {
  return (
    <>
      <DataSection repository={device.repository} />
      <PrintDialogSection dialog={device.printDialog} />
      <CaptureSection device={device} />
      <BluetoothSection printer={device.bluetoothPrinter} />
    </>
  );
}
