import {createRequiredContext} from '../lib/createRequiredContext';
import type {BluetoothPrinter} from './bluetoothPrinter';
import type {CameraPreview} from './camera';
import type {Clipboard} from './clipboard';
import type {Contacts} from './contacts';
import type {FilePicker} from './filePicker';
import type {FontSource} from './fontSource';
import type {Permissions} from './permissions';
import type {Photos} from './photos';
import type {PrintDialog} from './printDialog';
import type {Repository} from './repository';
import type {ShareInbox} from './shareInbox';
import type {TextRecognizer} from './textRecognizer';

/** Everything that the app needs from the phone. An entry point hands it in. */
export interface Device {
  bluetoothPrinter: BluetoothPrinter;
  CameraPreview: CameraPreview;
  clipboard: Clipboard;
  contacts: Contacts;
  filePicker: FilePicker;
  fontSource: FontSource;
  permissions: Permissions;
  photos: Photos;
  printDialog: PrintDialog;
  repository: Repository;
  shareInbox: ShareInbox;
  textRecognizer: TextRecognizer;
}

export const [DeviceContext, useDevice] =
  createRequiredContext<Device>('Device');
