import { expect, test } from 'vitest';
import { withoutMessage } from './without-message';

test('a crash report keeps the kind and the frames, and drops the text', () => {
  const report = withoutMessage(new TypeError('Cannot read 0109521234543213\n    at lot L4711'));

  expect(report.message).toBe('TypeError');
  expect(report.stack).toContain('without-message.test.ts');
  expect(report.stack).not.toMatch(/0109521234543213|L4711/);
});

test('a thrown string is not reported', () => {
  expect(withoutMessage('L4711').message).toBe('NonError');
});
