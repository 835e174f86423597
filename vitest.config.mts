import { defineConfig } from 'vitest/config';

const ACCEPTANCE = 'apps/mobile/src/integration/acceptance/*.test.ts';
const JOURNEYS = 'apps/mobile/e2e/*.test.ts';

export default defineConfig({
  test: {
    env: { TZ: 'UTC' },
    // No module holds state or is mocked, so a worker can load each one once for all its files.
    isolate: false,
    // Enough to keep two cores busy, and few enough for PostgreSQL's usual 100 connections.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 15_000, interval: 10 } },
    projects: [
      {
        extends: true,
        test: {
          name: 'logic',
          include: ['{apps,packages}/*/{src,dev,bench,checks}/**/*.test.ts'],
          exclude: [ACCEPTANCE],
        },
      },
      { extends: true, test: { name: 'acceptance', include: [ACCEPTANCE] } },
      { extends: true, test: { name: 'journeys', include: [JOURNEYS], testTimeout: 120_000 } },
    ],
  },
});
