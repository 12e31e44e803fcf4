import {stat} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import type {
  FilePick,
  FilePicker,
  FileToSave,
} from '@/shared/device/filePicker';
import {readBytes} from './files/bytes';
import {folderOf, toFileUri, toPath} from './files/paths';
import {discardTemporary, withTemporaryFile} from './files/temporaryFiles';

/** The library reports a closed dialog as an error. This gives null instead. */
async function unlessCancelled<Result>(
  dialog: Promise<Result>,
): Promise<Result | null> {
  try {
    return await dialog;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

/** Gives the path of the copy, which has a new folder to itself. */
async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'picked'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  return toPath(copy.localUri);
}

async function readPicked(
  {uri, name, size}: DocumentPickerResponse,
  maxBytes: number,
): Promise<FilePick> {
  if (size !== null && size > maxBytes) {
    return {kind: 'too-large'};
  }
  // The app that holds a file need not tell its size, so a copy is measured.
  const path = await copyToCache(uri);
  try {
    return (await stat(path)).size > maxBytes
      ? {kind: 'too-large'}
      : {kind: 'picked', name: name ?? '', bytes: await readBytes(path)};
  } finally {
    await discardTemporary(folderOf(path));
  }
}

async function saveCopy(
  path: string,
  {name, mimeType}: FileToSave,
): Promise<'saved' | 'cancelled'> {
  const saved = await unlessCancelled(
    saveDocuments({
      sourceUris: [toFileUri(path)],
      fileName: name,
      mimeType,
      copy: true,
    }),
  );
  if (saved === null) {
    return 'cancelled';
  }
  if (saved[0].error) {
    throw new Error(saved[0].error);
  }
  return 'saved';
}

export const filePicker: FilePicker = {
  async pick(maxBytes) {
    // Chat apps give CSV files all sorts of types, so a filter would hide some.
    const picked = await unlessCancelled(pick({type: types.allFiles}));
    if (picked === null) {
      return {kind: 'cancelled'};
    }
    try {
      return await readPicked(picked[0], maxBytes);
    } finally {
      // iOS hands over a temporary copy; Android, the original.
      await discardTemporary(toPath(picked[0].uri));
    }
  },

  save: file => withTemporaryFile(file, path => saveCopy(path, file)),
};
