import plist from 'plist';
import {
  attributesOf,
  findAll,
  readManifest,
  readText,
  readXml,
} from '../support/nativeFiles';

const INTERNET = 'android.permission.INTERNET';

function internetEntries(buildType: string) {
  return attributesOf(readManifest(buildType), 'uses-permission').filter(
    ({name}) => name === INTERNET,
  );
}

describe('on Android', () => {
  it('does not ask for the internet', () => {
    expect(internetEntries('main')).toEqual([]);
  });

  it('strips from a release the internet permission that libraries add', () => {
    expect(internetEntries('release')).toEqual([
      {name: INTERNET, node: 'remove'},
    ]);
  });

  it.each(['debug', 'debugOptimized'])(
    'lets a %s build reach Metro',
    buildType => {
      expect(internetEntries(buildType)).toEqual([{name: INTERNET}]);
    },
  );

  it('turns backups off', () => {
    expect(attributesOf(readManifest('main'), 'application')).toMatchObject([
      {allowBackup: 'false', dataExtractionRules: '@xml/data_extraction_rules'},
    ]);
  });

  it.each(['cloud-backup', 'device-transfer'])(
    'keeps every folder out of a %s',
    route => {
      const rules = readXml(
        'android/app/src/main/res/xml/data_extraction_rules.xml',
      );
      expect(attributesOf(findAll(rules, route)[0], 'exclude')).toEqual(
        ['root', 'file', 'database', 'sharedpref', 'external'].map(domain => ({
          domain,
          path: '.',
        })),
      );
    },
  );
});

describe('on iOS', () => {
  it('keeps stored data out of iCloud', () => {
    const appDelegate = readText('ios/Parchi/AppDelegate.swift');
    expect(appDelegate).toContain('for: .applicationSupportDirectory');
    expect(appDelegate).toContain('isExcludedFromBackup = true');
  });

  it("builds without ML Kit's metrics uploader", () => {
    const [definitions, postInstall] =
      readText('ios/Podfile').split('post_install do');
    expect(definitions).toContain("uploader = 'GDTCCTUploader.m'");
    expect(definitions).toContain("['EXCLUDED_SOURCE_FILE_NAMES'] = uploader");
    expect(postInstall).toContain('exclude_metrics_uploader(installer)');
  });

  it('declares that nothing is collected or tracked', () => {
    expect(
      plist.parse(readText('ios/Parchi/PrivacyInfo.xcprivacy')),
    ).toMatchObject({
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyTracking: false,
    });
  });
});
