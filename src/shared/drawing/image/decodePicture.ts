import {toBase64} from '@exodus/bytes/base64.js';
import {imageMeta} from 'image-meta';
import {decode} from 'jpeg-js';
import {MAX_PICTURE_SIDE_PX, type Picture} from '../picture';
import {shrinkPixels, turnUpright, type Pixels} from './pixels';
import {decodePng, encodePng} from './png';

/** The gallery scales a photo first. Past these, decoding would stall a phone. */
const MAX_FILE_BYTES = 10_000_000;
const MAX_MEGAPIXELS = 4.2;

export type PictureReading =
  | {kind: 'read'; picture: Picture}
  | {kind: 'not-an-image'}
  | {kind: 'too-large'};

function decodeJpeg(bytes: Uint8Array): Pixels {
  const {width, height, data} = decode(bytes, {
    // Its default is Node's Buffer, which a phone lacks.
    useTArray: true,
    formatAsRGBA: false,
    maxResolutionInMP: MAX_MEGAPIXELS,
  });
  return {widthPx: width, heightPx: height, rgb: data};
}

function decodeOrThrow(bytes: Uint8Array): PictureReading {
  const {type, width, height, orientation} = imageMeta(bytes);
  if ((type !== 'png' && type !== 'jpg') || width * height === 0) {
    return {kind: 'not-an-image'};
  }
  if (bytes.length > MAX_FILE_BYTES || width * height > MAX_MEGAPIXELS * 1e6) {
    return {kind: 'too-large'};
  }
  const decoded = type === 'png' ? decodePng(bytes) : decodeJpeg(bytes);
  const small = shrinkPixels(decoded, MAX_PICTURE_SIDE_PX);
  const upright = turnUpright(small, orientation);
  const {widthPx, heightPx} = upright;
  const pngBase64 = toBase64(encodePng(upright));
  return {kind: 'read', picture: {pngBase64, widthPx, heightPx}};
}

export function decodePicture(bytes: Uint8Array): PictureReading {
  try {
    return decodeOrThrow(bytes);
  } catch {
    // Throwing is the only way that the decoders report a damaged file.
    return {kind: 'not-an-image'};
  }
}
