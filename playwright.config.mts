import {defineConfig} from '@playwright/test';
import {replaceDatabaseName} from './dev/server/databaseAdmin.ts';
import {readDevSettings} from './dev/server/devSettings.ts';
import {getChromiumOptions} from './dev/server/getChromiumOptions.ts';

// The test runs `npm run dev` on its own database and ports, so a running instance is left alone.
const PORT_OFFSET = 1000;
const {DATABASE_URL, PORT, METRO_PORT} = readDevSettings();
const serverUrl = `http://127.0.0.1:${PORT + PORT_OFFSET}`;
const previewUrl = `http://localhost:${METRO_PORT + PORT_OFFSET}`;

export default defineConfig({
  testDir: 'test/e2e',
  reporter: 'list',
  metadata: {serverUrl},
  workers: 1,
  timeout: 300_000,
  expect: {timeout: 20_000},
  use: {
    baseURL: previewUrl,
    viewport: {width: 900, height: 900},
    actionTimeout: 30_000,
    launchOptions: getChromiumOptions(),
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: 'npm run db:reset -- --no-seed && npm run dev',
    url: `${serverUrl}/health`,
    timeout: 300_000,
    gracefulShutdown: {signal: 'SIGTERM', timeout: 5000},
    env: {
      DATABASE_URL: replaceDatabaseName(
        DATABASE_URL,
        `${new URL(DATABASE_URL).pathname.slice(1)}_e2e`,
      ),
      PORT: String(PORT + PORT_OFFSET),
      METRO_PORT: String(METRO_PORT + PORT_OFFSET),
    },
  },
});
