import {useMemo, type ReactNode} from 'react';
import {useStore} from 'zustand';
import type {Bitmap} from '@/shared/drawing/bitmap/bitmap';
import {
  BLUETOOTH_CONDITIONS,
  type BluetoothCondition,
  type BluetoothPrinterStandIn,
} from '../../standIns/bluetoothPrinter';
import {bitmapPixels} from '../../thermal/bitmapPixels';
import {decodeRecording} from '../../thermal/decodePaper';

/** Inside the second or third label of a receipt. */
const WRITE_TO_DROP = 40;

export function BluetoothSection({
  printer,
}: {
  printer: BluetoothPrinterStandIn;
}): ReactNode {
  const condition = useStore(printer.store, state => state.condition);
  const lastJob = useStore(printer.store, state =>
    state.recordings.at(state.connected ? -2 : -1),
  );
  const labels = useMemo(
    () => (lastJob ? decodeRecording(lastJob) : []),
    [lastJob],
  );

  return (
    <section>
      <h2>Bluetooth printer</h2>
      <label>
        Bluetooth is{' '}
        <select
          value={condition}
          onChange={event =>
            printer.setCondition(event.target.value as BluetoothCondition)
          }>
          {BLUETOOTH_CONDITIONS.map(name => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
      <button onClick={() => printer.dropLinkAtWrite(WRITE_TO_DROP)}>
        Drop the link during the next job
      </button>
      {labels.length === 0 && (
        <p>The last job’s paper, decoded from its bytes, appears here.</p>
      )}
      {labels.map((bitmap, index) => (
        <PrintedBitmap key={index} bitmap={bitmap} />
      ))}
    </section>
  );
}

function PrintedBitmap({bitmap}: {bitmap: Bitmap}): ReactNode {
  function paint(canvas: HTMLCanvasElement | null): void {
    const {data, width} = bitmapPixels(bitmap);
    canvas?.getContext('2d')?.putImageData(new ImageData(data, width), 0, 0);
  }
  return (
    <canvas ref={paint} width={bitmap.widthDots} height={bitmap.heightDots} />
  );
}
