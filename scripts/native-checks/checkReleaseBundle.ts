import {readFileSync, statSync} from 'node:fs';
import {assertEmpty} from './projectFiles.ts';
import {OUTPUT_DIRECTORY, runTool, type Platform} from './runTool.ts';

const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'}/hermesc`;

const BUNDLE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_DOTENV: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_PUBLIC_API_URL: 'https://tramo.example',
};

function checkBundledSources(sourceMapPath: string): void {
  const {sources} = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {
    sources: string[];
  };
  const projectPaths = sources.map(source => source.replace(process.cwd(), ''));
  if (!projectPaths.includes('/src/native/createNativeDevice.ts')) {
    throw new Error(`${sourceMapPath} lacks the native adapters`);
  }
  assertEmpty(
    projectPaths.filter(source => /^\/(dev|test|bench|server)\//.test(source)),
    `Development or server files in ${sourceMapPath}`,
  );
}

/** Runs the two commands with which Gradle and Xcode compile a release's JavaScript. */
export async function checkReleaseBundle(platform: Platform): Promise<string> {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  await runTool(
    process.execPath,
    [
      'node_modules/expo/bin/cli',
      'export:embed',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      // The two platforms already run in parallel, and each further worker loads Babel again.
      '--max-workers=1',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    BUNDLE_ENVIRONMENT,
  );
  checkBundledSources(`${bundlePath}.map`);
  await runTool(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  return `the release bundle is ${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB of Hermes bytecode`;
}
