import {expect, test} from '@playwright/test';

test('Metro serves a phone the real entry point, without the fakes', async ({
  request,
}) => {
  // With shallow=true Metro compiles only the entry module.
  const response = await request.get(
    '/.expo/.virtual-metro-entry.bundle?platform=android&dev=true&shallow=true',
    {timeout: 120_000},
  );

  const bundle = await response.text();
  expect(bundle.includes('"index.js"')).toBe(true);
  expect(bundle.includes('createNativeDevice')).toBe(true);
  expect(bundle.includes('"dev/index.tsx"')).toBe(false);
});
