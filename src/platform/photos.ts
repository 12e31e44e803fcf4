import {
  launchImageLibrary,
  type ImageLibraryOptions,
} from 'react-native-image-picker';
import type {Photos} from '@/shared/device/photos';
import {readBytes} from './files/bytes';
import {toPath} from './files/paths';
import {discardTemporary} from './files/temporaryFiles';

/** Below 1, iOS turns a HEIC photo into a JPEG even when it needs no scaling. */
const JPEG_QUALITY = 0.9;

/** Gives the URI of a temporary copy. */
async function pickImage(
  options?: Partial<ImageLibraryOptions>,
): Promise<string | null> {
  const {assets, errorCode, errorMessage} = await launchImageLibrary({
    ...options,
    mediaType: 'photo',
  });
  if (errorCode) {
    throw new Error(errorMessage ?? errorCode);
  }
  return assets?.[0]?.uri ?? null;
}

function discard(uri: string): Promise<void> {
  return discardTemporary(toPath(uri));
}

async function pickScaled(maxSidePx: number): Promise<Uint8Array | null> {
  const uri = await pickImage({
    maxWidth: maxSidePx,
    maxHeight: maxSidePx,
    quality: JPEG_QUALITY,
    restrictMimeTypes: ['image/png', 'image/jpeg'],
  });
  if (uri === null) {
    return null;
  }
  try {
    return await readBytes(toPath(uri));
  } finally {
    await discard(uri);
  }
}

export const photos: Photos = {pick: () => pickImage(), pickScaled, discard};
