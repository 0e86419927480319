import type { IsoDate } from '@dockbeam/core/dates';
import type { CompanySettings } from '@dockbeam/core/model/account';
import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';
import { openThrowawayStore, type DevStore } from '../../dev/backend/dev-store';
import { startStack } from '../../dev/backend/stack';
import type { CompanyData } from '../../dev/business-central/company-data';
import { WEB_EXPORT } from '../../dev/cli/expo-environment';
import { AppDriver } from './app-driver';
import { TEST_COMPANY, TEST_SETTINGS, TODAY } from './warehouse';

interface Fixtures {
  /** Options, set with `test.use`. `settings` is merged into TEST_SETTINGS. */
  today: IsoDate;
  erpData: CompanyData;
  settings: Partial<CompanySettings>;
  connected: boolean;
  /** This test's own server and ERP stand-in, on the worker's emptied database. */
  stack: Awaited<ReturnType<typeof startStack>>;
  /** Console errors and warnings. Any left at the end fail the test, so a test that expects some must remove them. */
  consoleProblems: string[];
  /** The app in `page`, at Sign-in. */
  app: AppDriver;
  /** Starts the app on another device. */
  launchDevice: () => Promise<AppDriver>;
}

function collectConsoleProblems(page: Page, problems: string[]) {
  page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
  page.on('console', (message) => {
    // Chromium itself logs every failed request, and tests cause those on purpose.
    const isNetworkLog = message.text().startsWith('Failed to load resource');
    if (['error', 'warning'].includes(message.type()) && !isNetworkLog) problems.push(message.text());
  });
}

export const test = baseTest.extend<Fixtures, { workerStore: DevStore }>({
  today: [TODAY, { option: true }],
  erpData: [TEST_COMPANY, { option: true }],
  settings: [{}, { option: true }],
  connected: [true, { option: true }],

  workerStore: [
    async ({}, use) => {
      const store = await openThrowawayStore('postgres');
      await use(store);
      await store.close();
    },
    { scope: 'worker' },
  ],

  stack: async ({ today, erpData, settings, connected, workerStore }, use) => {
    const stack = await startStack({
      today,
      erpData,
      settings: { ...TEST_SETTINGS, ...settings },
      connected,
      store: { ...workerStore, close: async () => {} },
      webRoot: WEB_EXPORT,
    });
    await use(stack);
    await stack.close();
  },

  consoleProblems: async ({}, use) => {
    const problems: string[] = [];
    await use(problems);
    expect(problems).toEqual([]);
  },

  app: async ({ stack, page, today, consoleProblems }, use) => {
    collectConsoleProblems(page, consoleProblems);
    await use(await AppDriver.loadApp(page, stack.url, today));
  },

  launchDevice: async ({ stack, browser, today, consoleProblems }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      collectConsoleProblems(page, consoleProblems);
      return AppDriver.loadApp(page, stack.url, today);
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
