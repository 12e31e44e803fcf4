import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {Device} from '@/shared/device/device';
import {createBluetoothPrinter} from './bluetooth/bluetoothPrinter';
import {CameraPreview} from './CameraPreview';
import {clipboard} from './clipboard';
import {contacts} from './contacts/contacts';
import {filePicker} from './filePicker';
import {fontSource} from './fontSource';
import {permissions} from './permissions/permissions';
import {photos} from './photos';
import {printDialog} from './printDialog';
import {textRecognizer} from './recognition/textRecognizer';
import {createRepository} from './repository';
import {openShareInbox} from './share/shareInbox';

/** Sellers' data is filed under this name, so it can never change. */
const DATABASE_NAME = 'parchi';

export const phone: Device = {
  bluetoothPrinter: createBluetoothPrinter(permissions),
  CameraPreview,
  clipboard,
  contacts,
  filePicker,
  fontSource,
  permissions,
  photos,
  printDialog,
  repository: createRepository(createAsyncStorage(DATABASE_NAME)),
  shareInbox: openShareInbox(),
  textRecognizer,
};
