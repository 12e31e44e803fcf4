import type {PictureReading} from './decodePicture';

/** Turns a picked PNG or JPG into a picture, loading the decoders on first use. */
export async function readPicture(bytes: Uint8Array): Promise<PictureReading> {
  const {decodePicture} = await import('./decodePicture');
  return decodePicture(bytes);
}
