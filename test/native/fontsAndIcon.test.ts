import {existsSync, readFileSync} from 'node:fs';
import {decode} from 'fast-png';
import plist from 'plist';
import {attributesOf, readText, readXml} from '../support/nativeFiles';

const RES = 'android/app/src/main/res';
const xcodeProject = readText('ios/Parchi.xcodeproj/project.pbxproj');
const iosFonts = plist.parse(readText('ios/Parchi/Info.plist')).UIAppFonts;

describe('fonts', () => {
  it('reach the Android app from assets/fonts', () => {
    const gradle = readText('android/app/build.gradle');
    expect(gradle).toContain('from rootProject.file("../assets")');
    expect(gradle).toContain('include "fonts/*.ttf"');
  });

  it('reach the iOS app from assets/fonts', () => {
    expect(xcodeProject).toContain('path = ../assets/fonts;');
    expect(xcodeProject).toContain('/* fonts in Resources */,');
  });

  it.each(['Mukta-Regular', 'Mukta-SemiBold', 'Mukta-Bold'])(
    'include %s for the screens on iOS',
    family => {
      expect(iosFonts).toContain(`fonts/${family}.ttf`);
      expect(existsSync(`assets/fonts/${family}.ttf`)).toBe(true);
    },
  );

  it('include the icon font on iOS', () => {
    expect(iosFonts).toContain('MaterialDesignIcons.ttf');
  });
});

describe('the launcher icon', () => {
  it.each(['foreground', 'monochrome'])('has a %s layer on Android', layer => {
    const icon = readXml(`${RES}/mipmap-anydpi-v26/ic_launcher.xml`);
    const [{drawable}] = attributesOf(icon, layer);
    expect(existsSync(`${RES}/${drawable.replace('@', '')}.xml`)).toBe(true);
  });

  it('has the shapes of assets/icon.svg on Android', () => {
    const source = attributesOf(readXml('assets/icon.svg'), 'path');
    const drawable = readXml(`${RES}/drawable/ic_launcher_foreground.xml`);
    expect(attributesOf(drawable, 'path')).toEqual(
      source.map(({fill, d}) => ({fillColor: fill, pathData: d})),
    );
  });

  it('is an opaque 1024 px square on iOS, as the App Store demands', () => {
    const icon = readFileSync(
      'ios/Parchi/Images.xcassets/AppIcon.appiconset/AppIcon.png',
    );
    const {width, height, channels} = decode(icon);
    expect({width, height, channels}).toEqual({
      width: 1024,
      height: 1024,
      channels: 3,
    });
  });
});
