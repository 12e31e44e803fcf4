import type {Label} from '@/entities/label/model/label';
import type {LabelKit} from '@/entities/label/model/labelKit';
import {
  BluetoothError,
  type BluetoothFault,
  type BluetoothPrinter,
} from '@/shared/device/bluetoothPrinter';
import {withTimeLimit} from '@/shared/device/bluetoothTimeLimit';
import {pause} from '@/shared/lib/pause';
import type {Printer} from './printer';
import {labelPackets, openingPackets} from './printerBytes';

/**
 * An accepted write does not mean that the printer has room for the next one.
 * A band is 3 mm of paper, which a pocket printer takes 60 ms to print.
 */
const PACKET_PAUSE_MS = 60;
const SLOW_PACKET_PAUSE_MS = 240;
/** Disconnecting throws away whatever is still on its way to the printer. */
const DRAIN_PAUSE_MS = 1_500;
/** The slowest BLE link, 20 bytes every 100 ms, needs 10 s for a packet. */
const WRITE_LIMIT_MS = 15_000;

export interface PrinterJob {
  printer: Printer;
  labels: readonly Label[];
  kit: LabelKit;
}

interface Run {
  firstIndex: number;
  /** Heard between labels, since half a label is of no use. */
  stop: AbortSignal;
  onLabelStart: (index: number) => void;
}

export interface RunResult {
  /** The first label that was not sent in full. */
  nextIndex: number;
  fault: BluetoothFault | null;
}

async function sendPackets(
  bluetooth: BluetoothPrinter,
  {slow}: Printer,
  packets: Uint8Array[],
): Promise<void> {
  for (const packet of packets) {
    await withTimeLimit(bluetooth.write(packet), WRITE_LIMIT_MS, 'stalled');
    await pause(slow ? SLOW_PACKET_PAUSE_MS : PACKET_PAUSE_MS);
  }
}

/** Draws each label only when its turn comes, so memory does not grow with the job. */
export async function sendJob(
  bluetooth: BluetoothPrinter,
  {printer, labels, kit}: PrinterJob,
  {firstIndex, stop, onLabelStart}: Run,
): Promise<RunResult> {
  let nextIndex = firstIndex;
  try {
    await bluetooth.connect(printer.id);
    await sendPackets(bluetooth, printer, openingPackets(printer));
    for (const label of labels.slice(firstIndex)) {
      if (stop.aborted) {
        break;
      }
      onLabelStart(nextIndex);
      await sendPackets(bluetooth, printer, labelPackets(printer, label, kit));
      nextIndex += 1;
    }
    await pause(DRAIN_PAUSE_MS);
    return {nextIndex, fault: null};
  } catch (error) {
    if (error instanceof BluetoothError) {
      return {nextIndex, fault: error.fault};
    }
    throw error;
  } finally {
    await bluetooth.disconnect();
  }
}
