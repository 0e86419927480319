import { DEFAULT_SETTINGS } from '@dockbeam/core/model/account';
import { describe, expect, test } from 'vitest';
import { getTestKey, gs1PrefixTextSchema, percentTextSchema, setupFormSchema } from './setup-form';

const CONNECTION = {
  tenantId: 'example.onmicrosoft.com',
  environment: 'Production',
  erpCompanyId: '5d1f0c3a-7b2e-4f60-9a41-0c8e2d6b7f13',
};
const VALUES = { ...CONNECTION, ...DEFAULT_SETTINGS };

describe('percentTextSchema', () => {
  test.each([
    ['1,5', 1.5],
    ['1.5', 1.5],
    [' 10 % ', 10],
    [',5', 0.5],
    ['2,', 2],
  ])('parses %j as %d', (text, expected) => {
    expect(percentTextSchema.parse(text)).toBe(expected);
  });

  test.each(['', '-1', '1,5,5', '1 5', '1e1', 'ten', '%'])('rejects %j', (text) => {
    expect(percentTextSchema.safeParse(text).success).toBe(false);
  });
});

describe('gs1PrefixTextSchema', () => {
  test('removes grouping and keeps leading zeros', () => {
    expect(gs1PrefixTextSchema.parse(' 061 41-41 ')).toBe('0614141');
  });

  test('parses blank text as null', () => {
    expect(gs1PrefixTextSchema.parse(' ')).toBeNull();
  });

  test.each(['123', '1234567890123', '87A2345'])('rejects %j', (text) => {
    expect(gs1PrefixTextSchema.safeParse(text).success).toBe(false);
  });
});

test('setupFormSchema splits the flat values into the request body', () => {
  expect(setupFormSchema.parse(VALUES)).toEqual({ connection: CONNECTION, settings: DEFAULT_SETTINGS });
});

describe('getTestKey', () => {
  test.each([{ environment: ' PRODUCTION ' }, { requireLot: true }])('ignores %j', (change) => {
    expect(getTestKey({ ...VALUES, ...change })).toBe(getTestKey(VALUES));
  });

  test.each([{ environment: 'Sandbox' }, { defaultLocation: 'EAST' }, { overReceiptPct: 5 }])(
    'changes with %j',
    (change) => {
      expect(getTestKey({ ...VALUES, ...change })).not.toBe(getTestKey(VALUES));
    },
  );
});
