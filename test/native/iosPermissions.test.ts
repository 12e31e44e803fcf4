import plist from 'plist';
import {readText} from '../support/nativeFiles';

const STRINGS_ENTRY = /^"(\w+)" = "([^"]+)";$/gm;

const info = plist.parse(readText('ios/Parchi/Info.plist'));
const reasonKeys = Object.keys(info).filter(key =>
  key.endsWith('UsageDescription'),
);

function readStrings(language: string): Record<string, string> {
  const text = readText(`ios/Parchi/${language}.lproj/InfoPlist.strings`);
  return Object.fromEntries(
    Array.from(text.matchAll(STRINGS_ENTRY), ([, key, value]) => [key, value]),
  );
}

it('gives a reason for each thing that it asks for, and no other', () => {
  expect(reasonKeys).toEqual([
    'NSBluetoothAlwaysUsageDescription',
    'NSBluetoothPeripheralUsageDescription',
    'NSCameraUsageDescription',
    'NSContactsUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

it.each(reasonKeys)('words %s in English and in Hindi', key => {
  expect(readStrings('en')[key]).toBe(info[key]);
  expect(readStrings('hi')[key]).toContain('पर्ची');
});

it('builds the handler of each permission', () => {
  expect(readText('ios/Podfile')).toContain(
    "setup_permissions(['Bluetooth', 'Camera', 'Contacts'])",
  );
});
