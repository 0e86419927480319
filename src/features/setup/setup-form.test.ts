import { DEFAULT_SETTINGS } from '@dockbeam/core/model/account';
import { describe, expect, test } from 'vitest';
import { getTestKey, gs1PrefixTextSchema, mergeEdits, percentTextSchema, setupFormSchema } from './setup-form';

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

describe('mergeEdits', () => {
  const mergeChanges = (ownChanges, otherChanges) =>
    mergeEdits(VALUES, { ...VALUES, ...ownChanges }, { ...VALUES, ...otherChanges });

  test('combines changes to different settings', () => {
    expect(mergeChanges({ requireLot: true }, { overReceiptPct: 5 })).toEqual({
      ...VALUES,
      requireLot: true,
      overReceiptPct: 5,
    });
  });

  test('keeps the edited value of a setting that both changed', () => {
    expect(mergeChanges({ overReceiptPct: 10 }, { overReceiptPct: 5 }).overReceiptPct).toBe(10);
  });

  test('takes the other connection if the edited one is unchanged', () => {
    expect(mergeChanges({ requireLot: true }, { environment: 'Sandbox' }).environment).toBe('Sandbox');
  });

  test('does not mix two changed connections', () => {
    const merged = mergeChanges({ environment: 'Sandbox' }, { tenantId: 'other.example', defaultLocation: 'EAST' });
    expect(merged).toEqual({ ...VALUES, environment: 'Sandbox' });
  });
});
