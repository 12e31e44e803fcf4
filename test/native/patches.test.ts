import {readdirSync} from 'node:fs';
import {dependencies} from '../../package.json';
import {readText} from '../support/nativeFiles';

const PATCH_NAME = /^(.+)\+(.+)\.patch$/;
const PATCHED_PATH = /(?<=^\+\+\+ b\/).+$/gm;

const patches = readdirSync('patches').filter(file => PATCH_NAME.test(file));
const patchedPaths = patches.flatMap(
  patch => readText(`patches/${patch}`).match(PATCHED_PATH) ?? [],
);

/** A patched file as it is installed, found by the end of its path. */
function readPatched(ending: string): string {
  const paths = patchedPaths.filter(path => path.endsWith(`/${ending}`));
  expect(paths).toHaveLength(1);
  return readText(paths[0]);
}

describe.each(patches)('%s', patch => {
  const library = patch.replace(PATCH_NAME, '$1').replace('+', '/');

  it('is for the version in package.json', () => {
    expect(dependencies[library]).toBe(patch.replace(PATCH_NAME, '$2'));
  });

  it('is explained in the README', () => {
    expect(readText('patches/README.md')).toContain(`## ${library}\n`);
  });
});

it.each([
  ['Android prints on the given paper', 'RNPrintModule.java', '"paperWidthMm"'],
  ['Android prints on one side', 'RNPrintModule.java', 'DUPLEX_MODE_NONE'],
  [
    'iOS prints on the given paper',
    'RNPrint.m',
    'bestPaperForPageSize:_paperSize',
  ],
  ['iOS prints on one side', 'RNPrint.m', 'duplex = UIPrintInfoDuplexNone'],
  [
    'iOS prints at true size',
    'RNPrint.m',
    'printPageRenderer = [[RNPrintPDFRenderer',
  ],
  [
    'a stalled printer blocks only its own thread',
    'RNBluetoothClassicModule.java',
    'mWriter.execute(',
  ],
  [
    'styled text can be shared',
    'ReceiveSharingIntentHelper.java',
    'getCharSequenceExtra(Intent.EXTRA_TEXT)',
  ],
])('%s', (_, file, addedCode) => {
  expect(readPatched(file)).toContain(addedCode);
});

it.each([
  [
    'the print library has no SDK version of its own',
    'react-native-print/android/build.gradle',
    /SdkVersion\W+\d/,
  ],
  [
    'iOS does not ask the app delegate for a window',
    'RNPrint.m',
    /delegate\] window/,
  ],
  [
    'the share library does not need jcenter',
    'react-native-receive-sharing-intent/android/build.gradle',
    /jcenter/,
  ],
  [
    'a shared image is not copied',
    'ReceiveSharingIntentHelper.java',
    /FileDirectory/,
  ],
  [
    'a picked image is not copied twice',
    'Utils.java',
    /\buri = getAppSpecificStorageUri/,
  ],
  [
    'a copied image is not read as "null"',
    'ClipboardModule.java',
    /"" \+ firstItem/,
  ],
])('%s', (_, file, removedCode) => {
  expect(readPatched(file)).not.toMatch(removedCode);
});

it.each([
  'RNMLKitTextRecognition.podspec',
  'TextRecognition.m',
  'text-recognition/android/build.gradle',
  'TextRecognitionModule.java',
])('%s names no script that the app does not read', file => {
  expect(readPatched(file)).not.toMatch(/chinese|japanese|korean/i);
});
