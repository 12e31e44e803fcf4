import assert from 'node:assert/strict';
import {readdirSync, readFileSync, rmSync} from 'node:fs';
import path from 'node:path';
import {PLATFORMS, reactNative, type PlatformName} from './reactNative';

interface Package {
  dependencies?: Record<string, string>;
  codegenConfig?: {name: string};
}

interface Autolinking {
  dependencies: Record<string, {platforms: Record<PlatformName, unknown>}>;
}

const NOT_LINKED: Record<PlatformName, string[]> = {
  android: [],
  ios: [
    'react-native-bluetooth-classic',
    'react-native-receive-sharing-intent',
  ],
};

function readPackage(folder: string): Package {
  const file = path.join(folder, 'package.json');
  return JSON.parse(readFileSync(file, 'utf8')) as Package;
}

function hasNativeCode(library: string): boolean {
  return readdirSync(path.join('node_modules', library)).some(
    entry => entry === 'android' || entry.endsWith('.podspec'),
  );
}

function nativeLibraries(platform: PlatformName): string[] {
  return Object.keys(readPackage('.').dependencies ?? {})
    .filter(library => library !== 'react-native' && hasNativeCode(library))
    .filter(library => !NOT_LINKED[platform].includes(library));
}

function checkAutolinking(platform: PlatformName, libraries: string[]): void {
  const {dependencies} = JSON.parse(reactNative('config')) as Autolinking;
  const linked = Object.entries(dependencies)
    .filter(([, {platforms}]) => platforms[platform])
    .map(([library]) => library);
  assert.deepEqual(new Set(linked), new Set(libraries));
}

function checkCodegen(platform: PlatformName, libraries: string[]): void {
  const outputPath = path.resolve('build/codegen', platform);
  rmSync(outputPath, {recursive: true, force: true});
  reactNative('codegen', {platform, outputPath});
  const written = readdirSync(outputPath, {
    recursive: true,
    withFileTypes: true,
  }).map(entry => entry.name);

  for (const library of libraries) {
    const {codegenConfig} = readPackage(path.join('node_modules', library));
    assert(
      !codegenConfig || written.includes(`${codegenConfig.name}.h`),
      `Codegen wrote nothing for ${library} on ${platform}`,
    );
  }
}

for (const platform of PLATFORMS) {
  const libraries = nativeLibraries(platform);
  checkAutolinking(platform, libraries);
  checkCodegen(platform, libraries);
  console.log(`${platform}: ${libraries.length} libraries linked, codegen ran`);
}
