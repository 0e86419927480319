import { defineConfig } from '@playwright/test';
import { CONTEXT_OPTIONS, getLaunchOptions } from './e2e/support/chromium';

// A test's page lives for seconds, so optimising compilers and background collectors cost more than they save.
const LOW_CPU_ARGS = [
  '--js-flags=--no-maglev --no-turbofan --single-threaded-gc --min-semi-space-size=32',
  '--disable-audio-output',
];

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...CONTEXT_OPTIONS,
    launchOptions: getLaunchOptions(LOW_CPU_ARGS),
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
