import type {Permission} from 'react-native-permissions';
import type {PermissionName} from '@/shared/device/permissions';

type SystemPermissions = Record<PermissionName, Permission[]>;

const ANDROID_12_API_LEVEL = 31;

export const IOS_PERMISSIONS: SystemPermissions = {
  bluetooth: ['ios.permission.BLUETOOTH'],
  camera: ['ios.permission.CAMERA'],
  contacts: ['ios.permission.CONTACTS'],
};

export function androidPermissions(apiLevel: number): SystemPermissions {
  return {
    // Before Android 12, a Bluetooth scan counts as finding the phone's location.
    bluetooth:
      apiLevel < ANDROID_12_API_LEVEL
        ? ['android.permission.ACCESS_FINE_LOCATION']
        : [
            'android.permission.BLUETOOTH_SCAN',
            'android.permission.BLUETOOTH_CONNECT',
          ],
    camera: ['android.permission.CAMERA'],
    contacts: ['android.permission.READ_CONTACTS'],
  };
}
