import {
  BleError,
  BleErrorCode,
  type BleErrorCodeMessageMapping,
} from 'react-native-ble-plx';
import {toBluetoothError} from '@/platform/bluetooth/libraryFaults';
import {BluetoothError} from '@/shared/device/bluetoothPrinter';

function bleError(errorCode: BleErrorCode): BleError {
  return new BleError(
    {
      errorCode,
      attErrorCode: null,
      iosErrorCode: null,
      androidErrorCode: null,
      reason: null,
    },
    {} as BleErrorCodeMessageMapping,
  );
}

function faultDuringWrite(error: unknown): string {
  return toBluetoothError(error, 'connection-lost').fault;
}

it.each([
  ['BluetoothPoweredOff', 'bluetooth-off'],
  ['BluetoothUnauthorized', 'permission-denied'],
  ['BluetoothUnsupported', 'no-bluetooth'],
  ['LocationServicesDisabled', 'location-off'],
  ['CharacteristicWriteFailed', 'connection-lost'],
] as const)('reads the BLE error %s as %s', (code, fault) => {
  expect(faultDuringWrite(bleError(BleErrorCode[code]))).toBe(fault);
});

it.each([
  ['BLUETOOTH_NOT_ENABLED', 'bluetooth-off'],
  ['WRITE_FAILED', 'connection-lost'],
])('reads the Classic error %s as %s', (code, fault) => {
  expect(faultDuringWrite(Object.assign(new Error(), {code}))).toBe(fault);
});

it('keeps a fault that is already named', () => {
  expect(faultDuringWrite(new BluetoothError('stalled'))).toBe('stalled');
});
