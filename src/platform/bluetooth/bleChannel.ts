import {splitBytes} from '@/shared/lib/bytes';

/** A characteristic as ble-plx describes it: UUIDs in full and in lower case. */
export interface Channel {
  serviceUUID: string;
  uuid: string;
  isWritableWithResponse: boolean;
  isWritableWithoutResponse: boolean;
}

function standardUuid(short: string): string {
  return `0000${short}-0000-1000-8000-00805f9b34fb`;
}

/** The service and characteristic on which printers take data, likeliest first. */
const PRINTER_CHANNELS = [
  [standardUuid('18f0'), standardUuid('2af1')],
  [
    '49535343-fe7d-4ae5-8fa9-9fafd205e455',
    '49535343-8841-43f4-a8d4-ecbe34729bb3',
  ],
  [
    'e7810a71-73ae-499d-8c15-faa9aef0c3f2',
    'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f',
  ],
  [standardUuid('ff00'), standardUuid('ff02')],
  [standardUuid('ffe0'), standardUuid('ffe1')],
] as const;

/** Pocket photo printers have this service, and a language of their own. */
const TOY_PRINTER_SERVICE = standardUuid('ae30');
/** Often writable, but what is written there becomes the device's name. */
const GENERIC_ACCESS_SERVICE = standardUuid('1800');

const ATT_HEADER_BYTES = 3;
/** Every BLE link carries this much, whatever MTU it reports. */
const MIN_CHUNK_BYTES = 20;
/** Many printers agree to a larger MTU and then lose longer writes. */
const MAX_CHUNK_BYTES = 100;

export const WANTED_MTU = MAX_CHUNK_BYTES + ATT_HEADER_BYTES;

/** Where to write a label, or nothing when the device cannot print one. */
export function chooseChannel<Found extends Channel>(
  channels: readonly Found[],
): Found | undefined {
  if (channels.some(({serviceUUID}) => serviceUUID === TOY_PRINTER_SERVICE)) {
    return undefined;
  }
  const writable = channels.filter(
    channel =>
      channel.serviceUUID !== GENERIC_ACCESS_SERVICE &&
      (channel.isWritableWithResponse || channel.isWritableWithoutResponse),
  );
  const known = PRINTER_CHANNELS.flatMap(([service, characteristic]) =>
    writable.filter(
      ({serviceUUID, uuid}) =>
        serviceUUID === service && uuid === characteristic,
    ),
  );
  return known[0] ?? writable[0];
}

export function chunksForMtu(bytes: Uint8Array, mtu: number): Uint8Array[] {
  const roomBytes = Math.max(mtu - ATT_HEADER_BYTES, MIN_CHUNK_BYTES);
  return splitBytes(bytes, Math.min(roomBytes, MAX_CHUNK_BYTES));
}
