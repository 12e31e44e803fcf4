import {BluetoothError, type BluetoothFault} from './bluetoothPrinter';

/** Fails with the fault when a Bluetooth step takes longer than the limit. */
export function withTimeLimit<Result>(
  step: Promise<Result>,
  limitMs: number,
  fault: BluetoothFault,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new BluetoothError(fault)), limitMs);
    step.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
