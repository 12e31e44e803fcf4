import {
  BluetoothError,
  type BluetoothFault,
  type BluetoothPrinter,
  type NearbyPrinter,
} from '@/shared/device/bluetoothPrinter';
import {withTimeLimit} from '@/shared/device/bluetoothTimeLimit';
import type {Permissions} from '@/shared/device/permissions';
import {toBluetoothError} from './libraryFaults';
import type {
  BleTransport,
  ClassicTransport,
  Transport,
  Write,
} from './transport';

/** iOS would wait for an absent printer for ever. */
const OPEN_LIMIT_MS = 15_000;
const CLOSE_LIMIT_MS = 3_000;

type OnFound = (printer: NearbyPrinter) => void;

interface Link {
  write: Write;
  close(): Promise<void>;
}

async function openLink(transport: Transport, id: string): Promise<Link> {
  async function close(): Promise<void> {
    // Closing fails when the link is already gone, which is just as good.
    await Promise.allSettled([
      withTimeLimit(transport.close(id), CLOSE_LIMIT_MS, 'stalled'),
    ]);
  }

  try {
    const opening = transport.open(id);
    const write = await withTimeLimit(opening, OPEN_LIMIT_MS, 'not-found');
    return {write, close};
  } catch (error) {
    // A half-open link would keep every other phone and app off the printer.
    await close();
    throw error;
  }
}

function oncePerDevice(onFound: OnFound): OnFound {
  const seenIds = new Set<string>();
  return printer => {
    if (!seenIds.has(printer.id)) {
      seenIds.add(printer.id);
      onFound(printer);
    }
  };
}

function failAs(faultOfStep: BluetoothFault): (error: unknown) => never {
  return error => {
    throw toBluetoothError(error, faultOfStep);
  };
}

/** Hides which kind of Bluetooth a printer has: Classic if it is paired, else BLE. */
export function joinTransports(
  ble: BleTransport,
  classic: ClassicTransport,
  permissions: Pick<Permissions, 'request'>,
): Omit<BluetoothPrinter, 'openSettings'> {
  let link: Link | null = null;

  async function requireBluetooth(): Promise<void> {
    // The Classic library crashes the app if it is called without the permission.
    if (!(await permissions.request('bluetooth'))) {
      throw new BluetoothError('permission-denied');
    }
    await ble.requireRadio();
  }

  async function scan(onFound: OnFound, stop: AbortSignal): Promise<void> {
    await requireBluetooth();
    const paired = await classic.listPaired();
    if (!stop.aborted) {
      paired.forEach(onFound);
      await ble.scan(onFound, stop);
    }
  }

  async function connect(id: string): Promise<void> {
    await requireBluetooth();
    const paired = await classic.listPaired();
    const isPaired = paired.some(printer => printer.id === id);
    link = await openLink(isPaired ? classic : ble, id);
  }

  return {
    scan: (onFound, stop) =>
      scan(oncePerDevice(onFound), stop).catch(failAs('not-found')),

    connect: id => connect(id).catch(failAs('not-found')),

    async write(bytes) {
      if (!link) {
        throw new BluetoothError('connection-lost');
      }
      await link.write(bytes).catch(failAs('connection-lost'));
    },

    async disconnect() {
      const closing = link?.close();
      link = null;
      await closing;
    },
  };
}
