import {Platform} from 'react-native';
import {
  checkMultiple,
  openSettings,
  requestMultiple,
} from 'react-native-permissions';
import type {PermissionName, Permissions} from '@/shared/device/permissions';
import {androidPermissions, IOS_PERMISSIONS} from './systemPermissions';

const NEEDED =
  Platform.OS === 'android'
    ? androidPermissions(Platform.Version)
    : IOS_PERMISSIONS;

async function check(name: PermissionName): Promise<boolean> {
  const statuses = Object.values(await checkMultiple(NEEDED[name]));
  // "Limited" is an iPhone that shares only some of its contacts.
  return statuses.every(status => status === 'granted' || status === 'limited');
}

async function request(name: PermissionName): Promise<boolean> {
  // The request's own answer is "unavailable" on an iPhone with Bluetooth off.
  await requestMultiple(NEEDED[name]);
  return check(name);
}

export const permissions: Permissions = {
  check,
  request,
  openSettings: () => openSettings('application'),
};
