import {BleError, BleErrorCode, State} from 'react-native-ble-plx';
import {
  BluetoothError,
  faultOf,
  type BluetoothFault,
} from '@/shared/device/bluetoothPrinter';

export const RADIO_FAULTS: Record<State, BluetoothFault | null> = {
  [State.PoweredOn]: null,
  [State.PoweredOff]: 'bluetooth-off',
  [State.Resetting]: 'bluetooth-off',
  [State.Unknown]: 'bluetooth-off',
  [State.Unauthorized]: 'permission-denied',
  [State.Unsupported]: 'no-bluetooth',
};

const BLE_FAULTS: Partial<Record<BleErrorCode, BluetoothFault>> = {
  [BleErrorCode.BluetoothPoweredOff]: 'bluetooth-off',
  [BleErrorCode.BluetoothUnauthorized]: 'permission-denied',
  [BleErrorCode.BluetoothUnsupported]: 'no-bluetooth',
  [BleErrorCode.LocationServicesDisabled]: 'location-off',
};

const CLASSIC_RADIO_OFF_CODE = 'BLUETOOTH_NOT_ENABLED';

function libraryFault(error: unknown): BluetoothFault | undefined {
  if (error instanceof BleError) {
    return BLE_FAULTS[error.errorCode];
  }
  const code = error instanceof Error && 'code' in error && error.code;
  return code === CLASSIC_RADIO_OFF_CODE ? 'bluetooth-off' : undefined;
}

/**
 * Both libraries name the phone's own faults reliably. Their codes for a
 * printer's faults differ by platform, so there the failed step decides.
 */
export function toBluetoothError(
  error: unknown,
  faultOfStep: BluetoothFault,
): BluetoothError {
  return new BluetoothError(libraryFault(error) ?? faultOf(error, faultOfStep));
}
