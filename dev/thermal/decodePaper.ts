import type {Bitmap} from '@/shared/drawing/bitmap/bitmap';
import {joinBytes} from '@/shared/lib/bytes';
import type {Recording} from '../standIns/bluetoothPrinter';
import {decodeEscPos} from './decodeEscPos';
import {decodeTspl} from './decodeTspl';

const ESC = 0x1b;

/** The labels that a printer makes of one job's bytes, in either language. */
export function decodePaper(bytes: Uint8Array): Bitmap[] {
  return bytes[0] === ESC ? decodeEscPos(bytes) : decodeTspl(bytes);
}

export function decodeRecording({writes}: Recording): Bitmap[] {
  return decodePaper(joinBytes(writes));
}
