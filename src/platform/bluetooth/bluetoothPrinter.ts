import {Linking, Platform} from 'react-native';
import type {BluetoothPrinter} from '@/shared/device/bluetoothPrinter';
import type {Permissions} from '@/shared/device/permissions';
import {createBleTransport} from './bleTransport';
import {classicTransport} from './classicTransport';
import {joinTransports} from './joinTransports';

/** iOS lets an app open only its own page of Settings. */
function openSettings(): Promise<void> {
  return Platform.OS === 'android'
    ? Linking.sendIntent('android.settings.BLUETOOTH_SETTINGS')
    : Linking.openSettings();
}

export function createBluetoothPrinter(
  permissions: Permissions,
): BluetoothPrinter {
  return {
    ...joinTransports(createBleTransport(), classicTransport, permissions),
    openSettings,
  };
}
