import {
  BleManager,
  ConnectionPriority,
  ScanMode,
  State,
  type Characteristic,
  type Device,
} from 'react-native-ble-plx';
import {toBase64} from '@exodus/bytes/base64.js';
import {
  BluetoothError,
  type NearbyPrinter,
} from '@/shared/device/bluetoothPrinter';
import {pause} from '@/shared/lib/pause';
import {chooseChannel, chunksForMtu, WANTED_MTU} from './bleChannel';
import {RADIO_FAULTS} from './libraryFaults';
import type {BleTransport} from './transport';

/** iOS reports these just after start-up, and Android while Bluetooth turns on. */
const PASSING_STATES = [State.Unknown, State.Resetting];
const STATE_CHECKS = 30;
const STATE_CHECK_PAUSE_MS = 100;

/** Phones silently drop unacknowledged writes that come faster than the link carries them. */
const UNACKNOWLEDGED_PAUSE_MS = 20;

async function settledState(manager: BleManager): Promise<State> {
  for (let check = 0; check < STATE_CHECKS; check++) {
    const state = await manager.state();
    if (!PASSING_STATES.includes(state)) {
      return state;
    }
    await pause(STATE_CHECK_PAUSE_MS);
  }
  return State.Unknown;
}

function listenUntilStopped(
  manager: BleManager,
  onFound: (printer: NearbyPrinter) => void,
  stop: AbortSignal,
): Promise<unknown> {
  return new Promise((resolve, reject) => {
    stop.addEventListener('abort', resolve);
    // Many printers advertise no service, so the scan cannot filter by one.
    manager
      .startDeviceScan(
        null,
        {scanMode: ScanMode.LowLatency},
        (error, device) => {
          const name = device?.localName ?? device?.name;
          if (error) {
            reject(error);
          } else if (device && name) {
            onFound({id: device.id, name});
          }
        },
      )
      .catch(reject);
  });
}

/** Asks for a faster link and gives its MTU. A printer that refuses still prints. */
async function speedUp(device: Device): Promise<number> {
  const [resized] = await Promise.allSettled([
    device.requestMTU(WANTED_MTU),
    device.requestConnectionPriority(ConnectionPriority.High),
  ]);
  return resized.status === 'fulfilled' ? resized.value.mtu : device.mtu;
}

async function findChannel(device: Device): Promise<Characteristic> {
  await device.discoverAllServicesAndCharacteristics();
  const services = await device.services();
  const characteristics = await Promise.all(
    services.map(service => service.characteristics()),
  );
  const channel = chooseChannel(characteristics.flat());
  if (!channel) {
    throw new BluetoothError('unsupported');
  }
  return channel;
}

async function writeChunk(
  channel: Characteristic,
  chunk: Uint8Array,
): Promise<void> {
  if (channel.isWritableWithResponse) {
    await channel.writeWithResponse(toBase64(chunk));
  } else {
    await channel.writeWithoutResponse(toBase64(chunk));
    await pause(UNACKNOWLEDGED_PAUSE_MS);
  }
}

export function createBleTransport(): BleTransport {
  let created: BleManager | undefined;

  /** Creating the manager raises iOS's Bluetooth prompt, so it waits for first use. */
  function manager(): BleManager {
    created ??= new BleManager();
    return created;
  }

  return {
    async requireRadio() {
      const fault = RADIO_FAULTS[await settledState(manager())];
      if (fault) {
        throw new BluetoothError(fault);
      }
    },

    async scan(onFound, stop) {
      try {
        await listenUntilStopped(manager(), onFound, stop);
      } finally {
        await manager().stopDeviceScan();
      }
    },

    async open(id) {
      const device = await manager().connectToDevice(id);
      const channel = await findChannel(device);
      // After discovery, since iOS reports the smallest MTU until about then.
      const mtu = await speedUp(device);
      return async bytes => {
        for (const chunk of chunksForMtu(bytes, mtu)) {
          await writeChunk(channel, chunk);
        }
      };
    },

    close: id => manager().cancelDeviceConnection(id),
  };
}
