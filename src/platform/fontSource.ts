import {MainBundlePath, readFileAssets} from '@dr.pogodin/react-native-fs';
import {fromBase64} from '@exodus/bytes/base64.js';
import type {FontSource} from '@/shared/device/fontSource';
import {readBytes} from './files/bytes';

export const fontSource: FontSource = {
  async read(fileName) {
    const asset = `fonts/${fileName}`;
    // An iOS app is a folder. An Android app is an archive, and has no such path.
    return MainBundlePath
      ? readBytes(`${MainBundlePath}/${asset}`)
      : fromBase64(await readFileAssets(asset, 'base64'));
  },
};
