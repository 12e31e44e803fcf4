import {legacyHookDecode} from '@exodus/bytes/encoding-lite.js';
import {detect} from 'chardet';

const BLOCK_BYTES = 2048;
const LAST_ASCII_BYTE = 0x7f;

/**
 * chardet needs 9 ms a kilobyte without a JIT, so it gets two blocks. They come
 * from where plain English ends, as the first Hindi name may be far down.
 */
function sampleOf(bytes: Uint8Array): Uint8Array {
  const position = bytes.findIndex(byte => byte > LAST_ASCII_BYTE);
  const start = position - (position % BLOCK_BYTES);
  return bytes.subarray(start, start + 2 * BLOCK_BYTES);
}

export function decodeText(bytes: Uint8Array): string {
  return legacyHookDecode(bytes, detect(sampleOf(bytes)) ?? undefined);
}
