import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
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
  const printer = joinTransports(
    createBleTransport(),
    classicTransport,
    permissions,
  );
  return {
    ...printer,
    openSettings,
    // A sleeping phone stops the app's timers, and with them a label halfway.
    connect(id) {
      activateKeepAwake();
      return printer.connect(id);
    },
    disconnect() {
      deactivateKeepAwake();
      return printer.disconnect();
    },
  };
}
