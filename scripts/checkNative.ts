import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {runScript} from '@tramo/server/cli/script.ts';

const OUTPUT_DIRECTORY = 'build/bundles';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'}/hermesc`;

function assertNoToolingSources(sourceMapPath: string): void {
  const {sources} = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {
    sources: string[];
  };
  const projectPaths = sources.map(source => source.replace(process.cwd(), ''));
  if (!projectPaths.includes('/src/native/createNativeDevice.ts')) {
    throw new Error(`${sourceMapPath} lacks the native adapters`);
  }
  const toolingPaths = projectPaths.filter(source =>
    /^\/(dev|test|bench)\//.test(source),
  );
  if (toolingPaths.length > 0) {
    throw new Error(
      `${sourceMapPath} holds development files: ${toolingPaths.join(', ')}`,
    );
  }
}

function checkReleaseBundle(platform: string): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  execFileSync(
    'npx',
    [
      'expo',
      'export:embed',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    {
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        BROWSER: 'none',
        EXPO_PUBLIC_API_URL: 'https://tramo.example',
      },
    },
  );
  assertNoToolingSources(`${bundlePath}.map`);
  execFileSync(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    `${bundlePath}.hbc`,
    bundlePath,
  ]);
  console.log(
    `${platform}: ${(statSync(`${bundlePath}.hbc`).size / 1e6).toFixed(1)} MB of Hermes bytecode`,
  );
}

runScript(() => {
  mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  ['android', 'ios'].forEach(checkReleaseBundle);
  return Promise.resolve();
});
