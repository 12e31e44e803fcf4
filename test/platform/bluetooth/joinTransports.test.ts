import {joinTransports} from '@/platform/bluetooth/joinTransports';
import {
  BluetoothError,
  type NearbyPrinter,
} from '@/shared/device/bluetoothPrinter';

const PAIRED = {id: 'paired', name: 'MPT-II'};
const NEARBY = {id: 'nearby', name: 'POS-80'};
const BYTES = Uint8Array.of(1, 2, 3);
const NEVER = new Promise<never>(() => undefined);

function fakeTransport() {
  const write = jest.fn(async () => undefined);
  return {
    write,
    open: jest.fn(async () => write),
    close: jest.fn(async () => undefined),
  };
}

function setUp({granted = true} = {}) {
  const ble = {
    ...fakeTransport(),
    requireRadio: jest.fn(async () => undefined),
    scan: jest.fn(async (onFound: (printer: NearbyPrinter) => void) =>
      [NEARBY, PAIRED, NEARBY].forEach(onFound),
    ),
  };
  const classic = {
    ...fakeTransport(),
    listPaired: jest.fn(async () => [PAIRED]),
  };
  const printer = joinTransports(ble, classic, {request: async () => granted});
  return {ble, classic, printer};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('lists paired and nearby printers together, each once', async () => {
  const found: NearbyPrinter[] = [];
  const {signal} = new AbortController();
  await setUp().printer.scan(printer => found.push(printer), signal);
  expect(found).toEqual([PAIRED, NEARBY]);
});

it('starts no scan that was stopped during the permission prompt', async () => {
  const {ble, printer} = setUp();
  const stopper = new AbortController();
  const scan = printer.scan(jest.fn(), stopper.signal);
  stopper.abort();
  await scan;
  expect(ble.scan).not.toHaveBeenCalled();
});

it.each([
  [PAIRED.id, 'classic'],
  [NEARBY.id, 'ble'],
] as const)('writes to a %s printer over %s', async (id, kind) => {
  const {printer, ...transports} = setUp();
  await printer.connect(id);
  await printer.write(BYTES);
  expect(transports[kind].write).toHaveBeenCalledWith(BYTES);
});

it('calls neither library without the permission', async () => {
  const {ble, classic, printer} = setUp({granted: false});
  await expect(printer.connect(PAIRED.id)).rejects.toMatchObject({
    fault: 'permission-denied',
  });
  expect(ble.requireRadio).not.toHaveBeenCalled();
  expect(classic.listPaired).not.toHaveBeenCalled();
});

it('gives up on a printer that never answers', async () => {
  const {ble, printer} = setUp();
  ble.open.mockReturnValue(NEVER);
  const failure = printer.connect(NEARBY.id).catch(error => error);
  await jest.runAllTimersAsync();
  expect(await failure).toMatchObject({fault: 'not-found'});
});

it('lets go of a printer that turns out to be unsupported', async () => {
  const {ble, printer} = setUp();
  ble.open.mockRejectedValue(new BluetoothError('unsupported'));
  await expect(printer.connect(NEARBY.id)).rejects.toMatchObject({
    fault: 'unsupported',
  });
  expect(ble.close).toHaveBeenCalledWith(NEARBY.id);
});

it('finishes disconnecting even when the link will not close', async () => {
  const {classic, printer} = setUp();
  classic.close.mockReturnValue(NEVER);
  await printer.connect(PAIRED.id);
  const disconnecting = printer.disconnect();
  await jest.runAllTimersAsync();
  await expect(disconnecting).resolves.toBeUndefined();
});

it('reports a write after disconnecting as a lost connection', async () => {
  const {printer} = setUp();
  await printer.connect(PAIRED.id);
  await printer.disconnect();
  await expect(printer.write(BYTES)).rejects.toMatchObject({
    fault: 'connection-lost',
  });
});
