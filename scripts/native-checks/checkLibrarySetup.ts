import {readFileSync} from 'node:fs';
import path from 'node:path';
import {assertEmpty} from './projectFiles.ts';

/** What libraries need of the native projects. No config plugin adds it, because `expo prebuild` never runs. */
export const REQUIRED_SETTINGS: [filePath: string, text: string][] = [
  ['android/build.gradle', "includeGroup 'app.notifee'"],
  ['ios/Podfile.properties.json', 'ExpoTaskManager'],
  ['ios/Tramo/Info.plist', '<string>processing</string>'],
  ['ios/Tramo/Info.plist', 'com.expo.modules.backgroundtask.processing'],
  ['ios/Tramo/Info.plist', 'NSLocalNetworkUsageDescription'],
];

export function checkLibrarySetup(rootDirectory: string): string {
  assertEmpty(
    REQUIRED_SETTINGS.filter(
      ([filePath, text]) =>
        !readFileSync(path.join(rootDirectory, filePath), 'utf8').includes(
          text,
        ),
    ).map(([filePath, text]) => `${text} in ${filePath}`),
    'Missing library settings',
  );
  return `${REQUIRED_SETTINGS.length} required settings are present`;
}
