import { defineConfig } from '@playwright/test';
import { CONTEXT_OPTIONS, getLaunchOptions } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...CONTEXT_OPTIONS, launchOptions: getLaunchOptions(), actionTimeout: 15_000, screenshot: 'only-on-failure' },
});
