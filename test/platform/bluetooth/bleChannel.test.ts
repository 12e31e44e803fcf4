import {fullUUID} from 'react-native-ble-plx';
import {
  chooseChannel,
  chunksForMtu,
  type Channel,
} from '@/platform/bluetooth/bleChannel';
import {joinBytes} from '@/shared/lib/bytes';

function channel(service: string, uuid: string, writable = true): Channel {
  return {
    serviceUUID: fullUUID(service),
    uuid: fullUUID(uuid),
    isWritableWithResponse: false,
    isWritableWithoutResponse: writable,
  };
}

const UNKNOWN = channel('fff0', 'fff2');
const BY_PREFERENCE = [
  channel('18f0', '2af1'),
  channel(
    '49535343-fe7d-4ae5-8fa9-9fafd205e455',
    '49535343-8841-43f4-a8d4-ecbe34729bb3',
  ),
  channel(
    'e7810a71-73ae-499d-8c15-faa9aef0c3f2',
    'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f',
  ),
  channel('ff00', 'ff02'),
  channel('ffe0', 'ffe1'),
  UNKNOWN,
];

describe('choosing the characteristic', () => {
  it.each(BY_PREFERENCE)('prefers $uuid to every less likely one', best => {
    const offered = BY_PREFERENCE.slice(BY_PREFERENCE.indexOf(best)).reverse();
    expect(chooseChannel(offered)).toBe(best);
  });

  it('passes over a known characteristic that cannot be written', () => {
    const offered = [channel('18f0', '2af1', false), UNKNOWN];
    expect(chooseChannel(offered)).toBe(UNKNOWN);
  });

  it.each([
    ['a pocket photo printer', [channel('ae30', 'ae01'), UNKNOWN]],
    ['a device where only the name is writable', [channel('1800', '2a00')]],
    ['a device with nothing writable', [channel('180f', '2a19', false)]],
  ])('finds none on %s', (_, offered) => {
    expect(chooseChannel(offered)).toBeUndefined();
  });
});

describe('chunking a write', () => {
  const bytes = Uint8Array.from({length: 250}, (_, index) => index);

  it.each([
    [0, 20],
    [23, 20],
    [64, 61],
    [517, 100],
  ])('at an MTU of %i sends %i bytes at a time', (mtu, size) => {
    const sizes = chunksForMtu(bytes, mtu).map(chunk => chunk.length);
    expect(Math.max(...sizes)).toBe(size);
  });

  it('keeps every byte in order', () => {
    expect(joinBytes(chunksForMtu(bytes, 64))).toEqual(bytes);
  });
});
