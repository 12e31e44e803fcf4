import {Platform} from 'react-native';
import BluetoothClassic from 'react-native-bluetooth-classic';
import {toBase64} from '@exodus/bytes/base64.js';
import type {ClassicTransport} from './transport';

export const classicTransport: ClassicTransport = {
  async listPaired() {
    // iOS opens Classic links only to Apple-certified accessories.
    if (Platform.OS !== 'android') {
      return [];
    }
    const paired = await BluetoothClassic.getBondedDevices();
    return paired
      .filter(device => device.type !== 'LOW_ENERGY')
      .map(({address, name}) => ({id: address, name}));
  },

  async open(id) {
    const device = await BluetoothClassic.connectToDevice(id);
    return async bytes => {
      await device.write(toBase64(bytes), 'base64');
    };
  },

  close: id => BluetoothClassic.disconnectFromDevice(id),
};
