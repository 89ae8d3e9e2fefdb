import { existsSync, readFileSync } from 'node:fs';
import plist from '@expo/plist';
import { expect, test } from 'vitest';
import xcode from 'xcode';
import { name as appName } from '../app.json';
import { version } from '../package.json';

const XCODE_PROJECT_PATH = 'ios/Sumbi.xcodeproj/project.pbxproj';

function readText(filePath: string): string {
  return readFileSync(filePath, 'utf8');
}

/** Returns the first capture group of each match. */
function listCaptures(filePath: string, pattern: RegExp): string[] {
  return [...readText(filePath).matchAll(pattern)].map(match => match[1]);
}

const xcodeProject = xcode.project(XCODE_PROJECT_PATH).parseSync();
const infoPlist = plist.parse(readText('ios/Sumbi/Info.plist'));

test('the Xcode project defines every object that it references', () => {
  const definedIds = Object.values(xcodeProject.hash.project.objects).flatMap(
    Object.keys,
  );
  const referencedIds = listCaptures(XCODE_PROJECT_PATH, /\b([0-9A-F]{24})\b/g);
  expect(definedIds).toEqual(expect.arrayContaining(referencedIds));
});

test.each(listCaptures(XCODE_PROJECT_PATH, /path = "?(Sumbi\/[^";]+)/g))(
  'the Xcode project file %s exists',
  filePath => {
    expect(existsSync(`ios/${filePath}`)).toBe(true);
  },
);

test.each(['en', 'ko', 'ja', 'zh-Hans'])(
  'the iOS name and every permission text exist in %s',
  language => {
    const usageKeys = Object.keys(infoPlist).filter(key =>
      key.endsWith('UsageDescription'),
    );
    expect(
      listCaptures(
        `ios/Sumbi/${language}.lproj/InfoPlist.strings`,
        /^"(\w+)" = "[^"]+";$/gm,
      ),
    ).toEqual(['CFBundleDisplayName', ...usageKeys]);
  },
);

test('the privacy manifest declares no tracking', () => {
  const manifest = plist.parse(readText('ios/Sumbi/PrivacyInfo.xcprivacy'));
  expect(manifest.NSPrivacyTracking).toBe(false);
});

test('both projects have the version of package.json', () => {
  const versions = new Set([
    ...listCaptures(XCODE_PROJECT_PATH, /MARKETING_VERSION = (.+);/g),
    ...listCaptures('android/app/build.gradle', /versionName "(.+)"/g),
  ]);
  expect([...versions]).toEqual([version]);
});

test('both projects start the component that index.js registers', () => {
  expect([
    ...listCaptures(
      'ios/Sumbi/AppDelegate.swift',
      /reactNativeFactoryModuleName.+"(.+)"/g,
    ),
    ...listCaptures(
      'android/app/src/main/java/app/sumbi/MainActivity.kt',
      /getMainComponentName.+"(.+)"/g,
    ),
  ]).toEqual([appName, appName]);
});
