import {decode, encodeLL, toRGBA8} from '@cantoo/pdf-lib/upng';
import {onWhite, RGB_BYTES, type Pixels} from './pixels';

const ALPHA_CHANNELS = 0;
const BITS_PER_CHANNEL = 8;

/** Bytes may be a view of a larger buffer, and the codec takes whole buffers. */
function ownBuffer(bytes: Uint8Array): ArrayBuffer {
  return new Uint8Array(bytes).buffer;
}

/** Reads any colour type, depth and interlacing. Throws if the file is damaged. */
export function decodePng(bytes: Uint8Array): Pixels {
  const image = decode(ownBuffer(bytes));
  const [firstFrame = new ArrayBuffer(0)] = toRGBA8(image);
  return {
    widthPx: image.width,
    heightPx: image.height,
    rgb: onWhite(new Uint8Array(firstFrame)),
  };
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
