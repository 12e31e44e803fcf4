import {decode, encodeLL, toRGBA8} from '@cantoo/pdf-lib/upng';
import {onWhite, RGB_BYTES, type Pixels} from './pixels';

const RGB_COLOUR_TYPE = 2;
const ALPHA_CHANNELS = 0;
const BITS_PER_CHANNEL = 8;
const SIGNATURE_BYTES = 8;
const CHUNK_LENGTH_BYTES = 4;
/** A chunk's length, type and checksum. */
const CHUNK_FRAME_BYTES = 12;
/** "IEND" */
const END_CHUNK = 0x49454e44;

/** Bytes may be a view of a larger buffer, and the codec takes whole buffers. */
function ownBuffer(bytes: Uint8Array): ArrayBuffer {
  return new Uint8Array(bytes).buffer;
}

/** The codec trusts each chunk's stated length, and would grind through a false one. */
function hasWholeChunks(buffer: ArrayBuffer): boolean {
  const view = new DataView(buffer);
  let offset = SIGNATURE_BYTES;
  while (offset + CHUNK_FRAME_BYTES <= view.byteLength) {
    if (view.getUint32(offset + CHUNK_LENGTH_BYTES) === END_CHUNK) {
      return true;
    }
    offset += CHUNK_FRAME_BYTES + view.getUint32(offset);
  }
  return false;
}

function rgbOf(image: ReturnType<typeof decode>): Uint8Array {
  const {width, height, ctype, depth, tabs, data} = image;
  // Every stored picture is plain RGB, and converting it would delay each first print.
  if (ctype === RGB_COLOUR_TYPE && depth === BITS_PER_CHANNEL && !tabs.tRNS) {
    return new Uint8Array(data).subarray(0, width * height * RGB_BYTES);
  }
  const [firstFrame = new ArrayBuffer(0)] = toRGBA8(image);
  return onWhite(new Uint8Array(firstFrame));
}

/** Reads any colour type, depth and interlacing. Throws if the file is damaged. */
export function decodePng(bytes: Uint8Array): Pixels {
  const buffer = ownBuffer(bytes);
  if (!hasWholeChunks(buffer)) {
    throw new Error('The PNG is cut short');
  }
  const image = decode(buffer);
  return {widthPx: image.width, heightPx: image.height, rgb: rgbOf(image)};
}

export function encodePng({widthPx, heightPx, rgb}: Pixels): Uint8Array {
  return new Uint8Array(
    encodeLL(
      [ownBuffer(rgb)],
      widthPx,
      heightPx,
      RGB_BYTES,
      ALPHA_CHANNELS,
      BITS_PER_CHANNEL,
    ),
  );
}
