export interface NearbyPrinter {
  id: string;
  name: string;
}

export type BluetoothFault =
  | 'permission-denied'
  | 'bluetooth-off'
  | 'no-bluetooth'
  /** Android 11 and older find nothing nearby while Location is off. */
  | 'location-off'
  | 'not-found'
  | 'unsupported'
  | 'stalled'
  | 'connection-lost';

export class BluetoothError extends Error {
  readonly fault: BluetoothFault;

  constructor(fault: BluetoothFault) {
    super(`Bluetooth fault: ${fault}`);
    this.fault = fault;
  }
}

/** The fault that an error names, or else the likeliest one for the step that failed. */
export function faultOf(
  error: unknown,
  likeliest: BluetoothFault,
): BluetoothFault {
  return error instanceof BluetoothError ? error.fault : likeliest;
}

/**
 * One printer at a time, over whichever kind of Bluetooth it has. `scan` and
 * `connect` ask for the permission themselves. Failures are `BluetoothError`s.
 */
export interface BluetoothPrinter {
  /** Reports each paired or nearby device once, until the signal stops it. */
  scan(
    onFound: (printer: NearbyPrinter) => void,
    stop: AbortSignal,
  ): Promise<void>;
  /** Gives up by itself on a printer that does not answer. */
  connect(id: string): Promise<void>;
  /** May never settle when the printer stops reading, so callers set a time limit. */
  write(bytes: Uint8Array): Promise<void>;
  /** Also ends a write that hangs. Does not reject. */
  disconnect(): Promise<void>;
  /** Opens the phone's settings, where Bluetooth is turned on and printers are paired. */
  openSettings(): Promise<void>;
}
