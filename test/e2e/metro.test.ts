import {expect, test} from '@playwright/test';

test('Metro serves a phone the real entry point, without the fakes', async ({
  request,
}) => {
  const response = await request.get(
    '/.expo/.virtual-metro-entry.bundle?platform=android&dev=true',
    {timeout: 280_000},
  );

  const bundle = await response.text();
  expect(bundle.includes('"src/native/createNativeDevice.ts"')).toBe(true);
  expect(bundle.includes('"dev/index.tsx"')).toBe(false);
});
