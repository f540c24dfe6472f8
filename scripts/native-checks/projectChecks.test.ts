import {
  appendFileSync,
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {afterEach, beforeEach, expect, test} from 'vitest';
import {checkAndroidProject} from './checkAndroidProject.ts';
import {checkIosProject} from './checkIosProject.ts';
import {checkLibrarySetup, REQUIRED_SETTINGS} from './checkLibrarySetup.ts';

const SOURCE_PATHS = [
  'android/app/src',
  'android/build.gradle',
  'assets',
  'ios/Podfile.properties.json',
  'ios/scripts',
  'ios/Tramo',
  'ios/Tramo.xcodeproj',
];

let copyDirectory;

beforeEach(() => {
  copyDirectory = mkdtempSync(path.join(tmpdir(), 'tramo-projects-'));
  for (const sourcePath of SOURCE_PATHS) {
    cpSync(sourcePath, `${copyDirectory}/${sourcePath}`, {recursive: true});
  }
});

afterEach(() => rmSync(copyDirectory, {recursive: true}));

function checkProjects() {
  checkAndroidProject(`${copyDirectory}/android`);
  checkIosProject(`${copyDirectory}/ios`);
}

test.each([
  'android/app/src/main/java/com/tramo/dispatch/MainActivity.kt',
  'android/app/src/main/res/drawable/ic_notification.xml',
  'android/app/src/main/res/drawable/logo_mark.xml',
  'assets/sounds/scan_rejected.wav',
  'ios/scripts/bundle-javascript.sh',
  'ios/Tramo/Images.xcassets/AppIcon.appiconset/AppIcon.png',
])('a missing %s fails the check', filePath => {
  rmSync(`${copyDirectory}/${filePath}`);

  expect(checkProjects).toThrow(path.parse(filePath).name);
});

test.each(['android/app/src/main/AndroidManifest.xml', 'ios/Tramo/Info.plist'])(
  'a malformed %s fails the check',
  filePath => {
    appendFileSync(`${copyDirectory}/${filePath}`, '</extra>');

    expect(checkProjects).toThrow(filePath);
  },
);

test('a sound that the Xcode project does not bundle fails the check', () => {
  writeFileSync(`${copyDirectory}/assets/sounds/new.wav`, '');

  expect(checkProjects).toThrow('Resources build phase: new.wav');
});

test('an untranslated usage description fails the check', () => {
  writeFileSync(`${copyDirectory}/ios/Tramo/es.lproj/InfoPlist.strings`, '');

  expect(checkProjects).toThrow('NSCameraUsageDescription');
});

test.each(REQUIRED_SETTINGS)(
  '%s without %s fails the check',
  (filePath, text) => {
    writeFileSync(
      `${copyDirectory}/${filePath}`,
      readFileSync(filePath, 'utf8').replace(text, ''),
    );

    expect(() => checkLibrarySetup(copyDirectory)).toThrow(text);
  },
);
