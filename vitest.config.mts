import {availableParallelism} from 'node:os';
import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    include: [
      '{domain,server,scripts,bench}/**/*.test.ts',
      'test/api/**/*.test.ts',
    ],
    globalSetup: 'test/support/vitestGlobalSetup.ts',
    // No module keeps a test's state, so test files can share one import of the server.
    isolate: false,
    // A worker's two servers hold about 20 connections, another suite runs beside them, and PostgreSQL allows 100 by default.
    maxWorkers: Math.min(availableParallelism(), 3),
    testTimeout: 120_000,
    hookTimeout: 60_000,
    expect: {poll: {timeout: 20_000}},
    reporters: 'dot',
  },
});
