import {
  CachesDirectoryPath,
  mkdir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {bestEffort} from '../bestEffort';
import {writeBytes} from './bytes';
import {isInside} from './paths';

/**
 * Android may end the app behind a print or save dialog. Only one dialog is open
 * at a time, so all share a folder, and each clears what an earlier one left.
 */
const DIALOG_FOLDER = `${CachesDirectoryPath}/dialog`;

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
  const path = `${DIALOG_FOLDER}/${file.name.replaceAll('/', '-')}`;
  try {
    await mkdir(DIALOG_FOLDER);
    await writeBytes(path, file.bytes);
    return await work(path);
  } finally {
    await discardTemporary(DIALOG_FOLDER);
  }
}
