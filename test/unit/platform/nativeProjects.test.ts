/** The Android and iOS projects agree with the source that they package. */
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parse as parsePlist, type PlistObject } from 'plist';

import { name as appName, version as appVersion } from '../../../app.json';
import { version } from '../../../package.json';
import { nativeAuthBrowser } from '../../../src/shared/platform/native/nativeAuthBrowser';
import { FONT_FAMILIES } from '../../../src/shared/theme';

const PROJECT_ROOT = path.resolve(__dirname, '../../..');

function readProjectFile(relativePath: string) {
  return readFileSync(path.join(PROJECT_ROOT, relativePath), 'utf8');
}

const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
const gradleScript = readProjectFile('android/app/build.gradle');
const xcodeProject = readProjectFile('ios/Platen.xcodeproj/project.pbxproj');
// The root element of an Info.plist is always a dictionary.
const infoPlist = parsePlist(
  readProjectFile('ios/Platen/Info.plist'),
) as PlistObject;

describe('sign-in redirect', () => {
  const { protocol, host, pathname } = new URL(nativeAuthBrowser.redirectUri);
  const scheme = protocol.replace(':', '');

  it('matches an Android intent filter', () => {
    expect(manifest).toContain(
      `android:scheme="${scheme}" android:host="${host}" android:path="${pathname}"`,
    );
  });

  it('matches an iOS URL scheme', () => {
    expect(infoPlist.CFBundleURLTypes).toMatchObject([
      { CFBundleURLSchemes: [scheme] },
    ]);
  });
});

describe.each(Object.values(FONT_FAMILIES))('font %s', fontFamily => {
  const fileName = `${fontFamily}.ttf`;

  it('is an Android asset', () => {
    const assetDirectory = /assets\.srcDir "(.+)"/.exec(gradleScript)?.[1];
    const fontPath = `android/app/${assetDirectory}/fonts/${fileName}`;

    expect(existsSync(path.join(PROJECT_ROOT, fontPath))).toBe(true);
  });

  it('is a registered iOS resource', () => {
    expect(xcodeProject).toContain(`/* ${fileName} in Resources */,`);
    expect(infoPlist.UIAppFonts).toContain(fileName);
  });
});

it('registers the icon font on iOS', () => {
  expect(infoPlist.UIAppFonts).toContain('MaterialDesignIcons.ttf');
});

describe('permissions', () => {
  it.each(['CAMERA', 'POST_NOTIFICATIONS'])('declares %s on Android', name => {
    expect(manifest).toContain(`"android.permission.${name}"`);
  });

  it.each(['Camera', 'Notifications'])('links the %s handler on iOS', name => {
    expect(readProjectFile('ios/Podfile')).toMatch(
      new RegExp(`^setup_permissions.*'${name}'`, 'm'),
    );
  });

  it.each(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'])(
    'gives a reason in %s',
    key => {
      expect(infoPlist[key]).toMatch(/^Platen .+\.$/);
    },
  );
});

it.each([
  'android/app/src/main/java/app/platen/mobile/MainActivity.kt',
  'ios/Platen/SceneDelegate.swift',
])('starts the registered root component in %s', relativePath => {
  expect(readProjectFile(relativePath)).toContain(`"${appName}"`);
});

it("uses package.json's version in app.json and both projects", () => {
  expect(appVersion).toBe(version);
  expect(gradleScript).toContain(`versionName "${version}"`);
  expect(xcodeProject).toContain(`MARKETING_VERSION = ${version};`);
});
