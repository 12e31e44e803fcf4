import {createStore, type StoreApi} from 'zustand/vanilla';
import {
  BluetoothError,
  type BluetoothFault,
  type BluetoothPrinter,
  type NearbyPrinter,
} from '@/shared/device/bluetoothPrinter';

export const NEARBY_PRINTERS = [
  {id: '66:22:B3:10:58:01', name: 'MPT-II'},
  {id: '66:22:B3:10:80:02', name: 'POS-80 Printer'},
  {id: 'DC:0D:30:4A:42:03', name: 'XP-420B Label'},
] as const satisfies NearbyPrinter[];

export const BLUETOOTH_CONDITIONS = [
  'working',
  'off',
  'denied',
  'out-of-reach',
  'unsupported',
  'hanging',
] as const;
export type BluetoothCondition = (typeof BLUETOOTH_CONDITIONS)[number];

type Faults = Partial<Record<BluetoothCondition, BluetoothFault>>;

const SCAN_FAULTS: Faults = {off: 'bluetooth-off', denied: 'permission-denied'};
const CONNECT_FAULTS: Faults = {
  ...SCAN_FAULTS,
  'out-of-reach': 'not-found',
  unsupported: 'unsupported',
};
const WRITE_FAULTS: Faults = {
  off: 'bluetooth-off',
  'out-of-reach': 'connection-lost',
};

/** What one printer received between a connect and a disconnect. */
export interface Recording {
  printerId: string;
  writes: Uint8Array[];
}

interface StandInState {
  condition: BluetoothCondition;
  scanning: boolean;
  connected: boolean;
  /** Counts down to the write that loses the link. */
  writesUntilDrop: number | null;
  recordings: Recording[];
  timesSettingsOpened: number;
}

export interface BluetoothPrinterStandIn extends BluetoothPrinter {
  store: StoreApi<StandInState>;
  setCondition(condition: BluetoothCondition): void;
  /** Loses the link once, halfway through a write. The next write is number 1. */
  dropLinkAtWrite(writeNumber: number): void;
}

export function createBluetoothPrinterStandIn(): BluetoothPrinterStandIn {
  const store = createStore<StandInState>(() => ({
    condition: 'working',
    scanning: false,
    connected: false,
    writesUntilDrop: null,
    recordings: [],
    timesSettingsOpened: 0,
  }));

  function answer(faults: Faults): Promise<void> {
    const fault = faults[store.getState().condition];
    return fault
      ? Promise.reject(new BluetoothError(fault))
      : Promise.resolve();
  }

  function record(bytes: Uint8Array): void {
    store.setState(({recordings}) => ({
      recordings: recordings.map(recording =>
        recording === recordings.at(-1)
          ? {...recording, writes: [...recording.writes, bytes.slice()]}
          : recording,
      ),
    }));
  }

  return {
    store,
    setCondition: condition => store.setState({condition}),
    dropLinkAtWrite: writesUntilDrop => store.setState({writesUntilDrop}),

    async scan(onFound, stop) {
      await answer(SCAN_FAULTS);
      if (stop.aborted) {
        return;
      }
      store.setState({scanning: true});
      if (store.getState().condition !== 'out-of-reach') {
        NEARBY_PRINTERS.forEach(printer => onFound(printer));
      }
      await new Promise(resolve => stop.addEventListener('abort', resolve));
      store.setState({scanning: false});
    },

    async connect(printerId) {
      await answer(CONNECT_FAULTS);
      store.setState(({recordings}) => ({
        connected: true,
        recordings: [...recordings, {printerId, writes: []}],
      }));
    },

    async write(bytes) {
      await answer(WRITE_FAULTS);
      const {condition, connected, writesUntilDrop} = store.getState();
      if (!connected) {
        throw new BluetoothError('connection-lost');
      }
      if (condition === 'hanging') {
        await new Promise(() => undefined);
      }
      if (writesUntilDrop === 1) {
        record(bytes.subarray(0, bytes.length / 2));
        store.setState({connected: false, writesUntilDrop: null});
        throw new BluetoothError('connection-lost');
      }
      record(bytes);
      if (writesUntilDrop !== null) {
        store.setState({writesUntilDrop: writesUntilDrop - 1});
      }
    },

    disconnect() {
      store.setState({connected: false});
      return Promise.resolve();
    },

    openSettings() {
      store.setState(({timesSettingsOpened}) => ({
        timesSettingsOpened: timesSettingsOpened + 1,
      }));
      return Promise.resolve();
    },
  };
}
