import plist from 'plist';
import {displayName, name} from '../../app.json';
import {version} from '../../package.json';
import {readText} from '../support/nativeFiles';

const gradle = readText('android/app/build.gradle');

/** The different values that a setting has across Xcode's configurations. */
function xcodeValues(setting: string): string[] {
  const project = readText('ios/Parchi.xcodeproj/project.pbxproj');
  const matches = project.matchAll(new RegExp(`${setting} = (.+);`, 'g'));
  return [...new Set(Array.from(matches, ([, value]) => value))];
}

it('has the same id on both platforms', () => {
  expect(gradle).toContain('applicationId "com.parchi"');
  expect(xcodeValues('PRODUCT_BUNDLE_IDENTIFIER')).toEqual(['com.parchi']);
});

it("has the package's version on both platforms", () => {
  expect(gradle).toContain(`versionName "${version}"`);
  expect(xcodeValues('MARKETING_VERSION')).toEqual([version]);
});

it('shows its own name under the icon', () => {
  expect(readText('android/app/src/main/res/values/strings.xml')).toContain(
    `"app_name">${displayName}<`,
  );
  expect(
    plist.parse(readText('ios/Parchi/Info.plist')).CFBundleDisplayName,
  ).toBe(displayName);
});

it.each([
  'android/app/src/main/java/com/parchi/MainActivity.kt',
  'ios/Parchi/SceneDelegate.swift',
])('starts the component that index.js registers, in %s', file => {
  expect(readText(file)).toContain(`"${name}"`);
});

it('asks for one iOS version in the project and the Podfile', () => {
  const targets = xcodeValues('IPHONEOS_DEPLOYMENT_TARGET');
  expect(readText('ios/Podfile')).toContain(
    `platform :ios, '${targets.join()}'`,
  );
});

it('signs an Android release only with a key from outside the repository', () => {
  expect(gradle.match(/signingConfig .+/g)).toEqual([
    'signingConfig signingConfigs.release',
  ]);
  expect(gradle.match(/storeFile .+/g)).toEqual([
    'storeFile file(PARCHI_UPLOAD_STORE_FILE)',
  ]);
});
