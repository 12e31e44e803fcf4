import {androidPermissions} from '@/platform/permissions/systemPermissions';
import {attributesOf, readManifest} from '../support/nativeFiles';

const manifest = readManifest('main');
const entries = [
  ...attributesOf(manifest, 'uses-permission'),
  ...attributesOf(manifest, 'uses-permission-sdk-23'),
];

function entriesNamed(ending: string) {
  return entries.filter(({name}) => name.endsWith(ending));
}

function declaredOn(apiLevel: number): string[] {
  return entries
    .filter(({node}) => node !== 'remove')
    .filter(({maxSdkVersion}) => apiLevel <= Number(maxSdkVersion ?? Infinity))
    .map(({name}) => name);
}

it('declares only the camera, contacts and Bluetooth from Android 12', () => {
  expect(declaredOn(31)).toEqual([
    'android.permission.CAMERA',
    'android.permission.READ_CONTACTS',
    'android.permission.BLUETOOTH_SCAN',
    'android.permission.BLUETOOTH_CONNECT',
  ]);
});

it.each([24, 30, 31, 37])(
  'declares all that the app asks for on API level %i',
  apiLevel => {
    const askedFor = Object.values(androidPermissions(apiLevel)).flat();
    expect(declaredOn(apiLevel)).toEqual(expect.arrayContaining(askedFor));
  },
);

it.each(['COARSE_LOCATION', 'FINE_LOCATION'])(
  "caps both forms of the libraries' %s at Android 11",
  name => {
    const capped = {maxSdkVersion: '30', node: 'replace'};
    expect(entriesNamed(name)).toMatchObject([capped, capped]);
  },
);

it('scans for printers without the location permission from Android 12', () => {
  expect(entriesNamed('BLUETOOTH_SCAN')).toMatchObject([
    {usesPermissionFlags: 'neverForLocation'},
  ]);
});

it.each(['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'])(
  'removes %s',
  name => {
    expect(entriesNamed(name)).toMatchObject([{node: 'remove'}]);
  },
);

it.each([
  'bluetooth',
  'bluetooth_le',
  'camera',
  'camera.autofocus',
  'location',
])('installs on a phone with no %s', feature => {
  expect(attributesOf(manifest, 'uses-feature')).toContainEqual({
    name: `android.hardware.${feature}`,
    required: 'false',
  });
});
