import {availableParallelism} from 'node:os';
import {defineConfig} from 'vitest/config';

// Guards against hangs only; no test measures speed.
const TIMEOUT_MS = 120_000;

export default defineConfig({
  test: {
    env: {TZ: 'UTC'},
    restoreMocks: true,
    // More workers would use up PostgreSQL's default of 100 connections.
    maxWorkers: Math.min(availableParallelism(), 4),
    testTimeout: TIMEOUT_MS,
    hookTimeout: TIMEOUT_MS,
    expect: {poll: {timeout: TIMEOUT_MS / 2}},
    projects: [
      {extends: true, test: {name: 'models', include: ['models/**/*.test.ts']}},
      {extends: true, test: {name: 'repository', include: ['scripts/**/*.test.ts']}},
      {
        extends: true,
        test: {
          name: 'server',
          include: ['server/**/*.test.ts'],
          globalSetup: 'server/test/globalSetup.ts',
          // Each file builds its own app and database, so the loaded modules can be shared.
          isolate: false,
        },
      },
    ],
  },
});
