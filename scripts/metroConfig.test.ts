import {expect, test} from 'vitest';
import {runTool} from './native-checks/runTool.ts';

function readReleaseCacheVersion(apiUrl) {
  return runTool(
    process.execPath,
    ['--print', 'require("./metro.config.js").cacheVersion', 'export:embed'],
    {EXPO_PUBLIC_API_URL: apiUrl},
  );
}

test.each(['', 'http://tramo.example', 'https://'])(
  'a release refuses the server address %j',
  async apiUrl => {
    await expect(readReleaseCacheVersion(apiUrl)).rejects.toThrow(
      `requires an HTTPS server address, but EXPO_PUBLIC_API_URL is "${apiUrl}"`,
    );
  },
);

test("the server address is part of a release's cache key", async () => {
  expect(await readReleaseCacheVersion('https://new.example')).toContain(
    'https://new.example',
  );
});

test('a debug bundle cannot include the .env file', async () => {
  const output = await runTool(process.execPath, [
    '--print',
    'require("./metro.config.js").resolver.blockList.some(pattern => pattern.test("/tramo/.env"))',
  ]);

  expect(output).toContain('true');
});
