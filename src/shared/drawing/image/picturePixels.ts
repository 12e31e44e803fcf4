import {fromBase64} from '@exodus/bytes/base64.js';
import {cacheByObject} from '../cache';
import type {Picture} from '../picture';
import {decodePng} from './png';

export const picturePixels = cacheByObject((picture: Picture) =>
  decodePng(fromBase64(picture.pngBase64)),
);
