import {appendFile, readFile, writeFile} from '@dr.pogodin/react-native-fs';
import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {splitBytes} from '@/shared/lib/bytes';

/**
 * Bytes reach native code as text, which is copied on the way. In one piece, a
 * long job's PDF would need several times its size in memory.
 */
const WRITE_CHUNK_BYTES = 1024 * 1024;

export async function readBytes(path: string): Promise<Uint8Array> {
  return fromBase64(await readFile(path, 'base64'));
}

export async function writeBytes(
  path: string,
  bytes: Uint8Array,
): Promise<void> {
  await writeFile(path, '', 'base64');
  for (const chunk of splitBytes(bytes, WRITE_CHUNK_BYTES)) {
    await appendFile(path, toBase64(chunk), 'base64');
  }
}
