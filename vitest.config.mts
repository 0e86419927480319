import { configDefaults, defineConfig } from 'vitest/config';

/** These tests change no global or module state, so they share a worker and import their modules once. */
const SHARED_WORKER_TESTS = ['{core,src/lib/handheld,src/lib/work}/**/*.test.ts'];

export default defineConfig({
  test: {
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      { extends: true, test: { name: 'shared', include: SHARED_WORKER_TESTS, isolate: false } },
      {
        extends: true,
        test: {
          name: 'isolated',
          include: ['{server,src,dev,bench}/**/*.test.ts'],
          exclude: [...configDefaults.exclude, ...SHARED_WORKER_TESTS],
        },
      },
    ],
  },
});
