import { expect, test } from 'vitest';
import { findUnshippableSources } from './check-bundles';

test.each([
  '/dev/sample/accounts.ts',
  '/server/config.ts',
  '/e2e/support/labels.ts',
  '/core/barcode/test/corpus.ts',
  '/src/lib/text-search.test.ts',
])('%s must not be in a bundle', (source) => {
  expect(findUnshippableSources([source])).toEqual([source]);
});

test("the app's own sources and its dependencies may be in a bundle", () => {
  const sources = ['/index.ts', '/app/scanner-test.tsx', '/core/dates.ts', '/node_modules/expo/src/dev/index.ts'];

  expect(findUnshippableSources(sources)).toEqual([]);
});
