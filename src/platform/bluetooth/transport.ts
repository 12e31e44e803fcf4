import type {
  BluetoothPrinter,
  NearbyPrinter,
} from '@/shared/device/bluetoothPrinter';

export type Write = BluetoothPrinter['write'];

/** One kind of Bluetooth. It rejects with its own library's errors. */
export interface Transport {
  open(id: string): Promise<Write>;
  /** Rejects when the link is already gone. */
  close(id: string): Promise<unknown>;
}

export interface BleTransport extends Transport {
  /** Rejects unless the phone's Bluetooth, which both kinds share, is on. */
  requireRadio(): Promise<void>;
  /** May report a device many times. */
  scan: BluetoothPrinter['scan'];
}

export interface ClassicTransport extends Transport {
  listPaired(): Promise<NearbyPrinter[]>;
}
