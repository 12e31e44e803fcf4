import {
  CachesDirectoryPath,
  mkdir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {v4 as uuid} from 'uuid';
import {bestEffort} from '../bestEffort';
import {writeBytes} from './bytes';
import {isInside} from './paths';

/**
 * Deletes a file or folder, if it is in one of the app's temporary folders.
 * Anything elsewhere may be the seller's original.
 */
export async function discardTemporary(path: string): Promise<void> {
  const folders = [CachesDirectoryPath, TemporaryDirectoryPath];
  if (folders.some(folder => isInside(folder, path))) {
    await bestEffort(unlink(path));
  }
}

/** Keeps the bytes in a file of that name for as long as the work takes. */
export async function withTemporaryFile<Result>(
  file: {name: string; bytes: Uint8Array},
  work: (path: string) => Promise<Result>,
): Promise<Result> {
  const folder = `${CachesDirectoryPath}/${uuid()}`;
  const path = `${folder}/${file.name.replaceAll('/', '-')}`;
  try {
    await mkdir(folder);
    await writeBytes(path, file.bytes);
    return await work(path);
  } finally {
    await discardTemporary(folder);
  }
}
