import type {Label} from '@/entities/label/model/label';
import {
  defaultSetup,
  type Printer,
  type PrinterKind,
} from '@/entities/printer/model/printer';
import {sendJob} from '@/entities/printer/model/sendJob';
import {RAVI} from '../../../dev/samples/sampleAddresses';
import {addressLabel, itemLabel} from '../../../dev/samples/sampleShop';
import {
  createBluetoothPrinterStandIn,
  NEARBY_PRINTERS,
} from '../../../dev/standIns/bluetoothPrinter';
import {decodeRecording} from '../../../dev/thermal/decodePaper';
import {kitFor} from '../../support/labelDrawing';

const LABELS = [itemLabel('Gift'), addressLabel(RAVI), itemLabel('Fragile')];

type Run = Parameters<typeof sendJob>[2];

async function setUp(kind: PrinterKind = 'receipt58', slow = false) {
  const setup = defaultSetup(kind);
  const roll = {...setup.roll, widthMm: 50, heightMm: 30};
  const printer: Printer = {
    ...setup,
    ...NEARBY_PRINTERS[0],
    roll,
    slow,
  };
  const bluetooth = createBluetoothPrinterStandIn();
  const kit = await kitFor(LABELS);

  async function send(run: Partial<Run> = {}, labels: Label[] = LABELS) {
    const stop = new AbortController().signal;
    const result = sendJob(
      bluetooth,
      {printer, labels, kit},
      {firstIndex: 0, stop, onLabelStart: jest.fn(), ...run},
    );
    await jest.runAllTimersAsync();
    return result;
  }

  function printed(): string[] {
    return bluetooth.store
      .getState()
      .recordings.flatMap(decodeRecording)
      .map(({bits}) => Buffer.from(bits).toString('base64'));
  }

  return {bluetooth, send, printed};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reports each label as it starts, and hangs up at the end', async () => {
  const {bluetooth, send, printed} = await setUp();
  const onLabelStart = jest.fn();

  expect(await send({onLabelStart})).toEqual({nextIndex: 3, fault: null});
  expect(onLabelStart.mock.calls.flat()).toEqual([0, 1, 2]);
  expect(printed()).toHaveLength(3);
  expect(bluetooth.store.getState().connected).toBe(false);
});

it.each(['receipt58', 'labelRoll'] as const)(
  'prints every label on %s by carrying on, whichever write lost the link',
  async kind => {
    const unbroken = await setUp(kind);
    await unbroken.send();
    const [{writes}] = unbroken.bluetooth.store.getState().recordings;
    expect(new Set(unbroken.printed()).size).toBe(LABELS.length);

    for (let write = 1; write <= writes.length; write++) {
      const {bluetooth, send, printed} = await setUp(kind);
      bluetooth.dropLinkAtWrite(write);

      const {nextIndex, fault} = await send();
      await send({firstIndex: nextIndex});

      expect(fault).toBe('connection-lost');
      expect(printed()).toEqual(unbroken.printed());
    }
  },
);

it('finishes the label in hand when cancelled, and starts no other', async () => {
  const {send, printed} = await setUp();
  const canceller = new AbortController();

  const result = await send({
    stop: canceller.signal,
    onLabelStart: index => index === 1 && canceller.abort(),
  });

  expect(result).toEqual({nextIndex: 2, fault: null});
  expect(printed()).toHaveLength(2);
});

it('gives up on a write that hangs, at the label it was sending', async () => {
  const {bluetooth, send} = await setUp();

  const result = await send({
    onLabelStart: index => index === 1 && bluetooth.setCondition('hanging'),
  });

  expect(result).toEqual({nextIndex: 1, fault: 'stalled'});
  expect(bluetooth.store.getState().connected).toBe(false);
});

it.each([
  ['off', 'bluetooth-off'],
  ['denied', 'permission-denied'],
  ['out-of-reach', 'not-found'],
  ['unsupported', 'unsupported'],
] as const)(
  'keeps its place when connecting fails: %s',
  async (condition, fault) => {
    const {bluetooth, send} = await setUp();
    bluetooth.setCondition(condition);

    expect(await send({firstIndex: 2})).toEqual({nextIndex: 2, fault});
  },
);

it('waits longer between writes for a slow printer', async () => {
  async function waitedMs(slow: boolean): Promise<number> {
    const {send} = await setUp('receipt58', slow);
    const start = jest.now();
    await send();
    return jest.now() - start;
  }

  expect(await waitedMs(true)).toBeGreaterThan(2 * (await waitedMs(false)));
});

it('draws no label before its turn', async () => {
  const {send} = await setUp();
  const canceller = new AbortController();
  const read = jest.fn(Reflect.get);

  await send({stop: canceller.signal, onLabelStart: () => canceller.abort()}, [
    LABELS[0],
    new Proxy(LABELS[1], {get: read}),
  ]);

  expect(read).not.toHaveBeenCalled();
});
