import {useEffect, useRef, useState} from 'react';
import {useIsFocused} from '@react-navigation/native';
import {
  faultOf,
  type BluetoothFault,
  type NearbyPrinter,
} from '@/shared/device/bluetoothPrinter';
import {useDevice} from '@/shared/device/device';

/** Printers announce themselves every second or two, and scanning drains the battery. */
const SCAN_MS = 12_000;

export interface Nearby {
  status: 'idle' | 'scanning' | 'done';
  found: NearbyPrinter[];
  fault: BluetoothFault | null;
}

const IDLE: Nearby = {status: 'idle', found: [], fault: null};

export function useNearbyPrinters(): Nearby & {scan: () => Promise<void>} {
  const {bluetoothPrinter, permissions} = useDevice();
  const isFocused = useIsFocused();
  const [nearby, setNearby] = useState(IDLE);
  const running = useRef<AbortController>(null);

  // Leaving the screen ends the scan, which would slow a connection down.
  useEffect(() => () => running.current?.abort(), [isFocused]);

  async function scan(): Promise<void> {
    // Asked first, so that a slow answer does not use up the scan's time.
    if (!(await permissions.request('bluetooth'))) {
      setNearby({...IDLE, status: 'done', fault: 'permission-denied'});
      return;
    }
    const stopper = new AbortController();
    const timer = setTimeout(() => stopper.abort(), SCAN_MS);
    running.current = stopper;
    setNearby({...IDLE, status: 'scanning'});
    const fault = await bluetoothPrinter
      .scan(
        printer =>
          setNearby(last => ({...last, found: [...last.found, printer]})),
        stopper.signal,
      )
      .then(
        () => null,
        (error: unknown) => faultOf(error, 'not-found'),
      );
    clearTimeout(timer);
    setNearby(last => ({...last, status: 'done', fault}));
  }

  return {...nearby, scan};
}
