import {existsSync, readFileSync} from 'node:fs';
import {assertEmpty} from './projectFiles.ts';
import {runTool, type Platform} from './runTool.ts';

/** See react-native.config.js. */
const EXCLUDED_PACKAGES: Record<Platform, string[]> = {
  android: [],
  ios: ['react-native-vision-camera-barcode-scanner'],
};

async function runAutolinking(
  command: string,
  platform: Platform,
): Promise<unknown> {
  return JSON.parse(
    await runTool(process.execPath, [
      'node_modules/expo/bin/autolinking',
      command,
      `--platform=${platform}`,
      '--json',
    ]),
  );
}

/** Runs the commands with which Gradle and CocoaPods find React Native libraries and Expo modules. */
async function listLinkedPackages(platform: Platform): Promise<Set<string>> {
  const {dependencies} = (await runAutolinking(
    'react-native-config',
    platform,
  )) as {dependencies: object};
  const {modules} = (await runAutolinking('resolve', platform)) as {
    modules: {packageName: string}[];
  };
  return new Set([
    ...Object.keys(dependencies),
    ...modules.map(({packageName}) => packageName),
  ]);
}

function listNativeDependencies(platform: Platform): string[] {
  const {dependencies} = JSON.parse(readFileSync('package.json', 'utf8')) as {
    dependencies: object;
  };
  return Object.keys(dependencies).filter(name =>
    (platform === 'ios' ? ['ios', 'apple'] : ['android']).some(directory =>
      existsSync(`node_modules/${name}/${directory}`),
    ),
  );
}

export async function checkAutolinking(platform: Platform): Promise<string> {
  const linkedPackages = await listLinkedPackages(platform);
  const excludedPackages = EXCLUDED_PACKAGES[platform];
  assertEmpty(
    listNativeDependencies(platform).filter(
      name => !linkedPackages.has(name) && !excludedPackages.includes(name),
    ),
    `Native dependencies that ${platform} does not link`,
  );
  assertEmpty(
    excludedPackages.filter(name => linkedPackages.has(name)),
    `Excluded packages that ${platform} links`,
  );
  return `autolinking finds ${linkedPackages.size} packages`;
}
