import { expect, test, vi } from 'vitest';
import { RequestLimiter } from './request-limiter';

function startRequests(length) {
  const limiter = new RequestLimiter();
  const runForever = vi.fn(() => new Promise(() => {}));
  const requests = Array.from({ length }, () => limiter.runRequest(0, 6_000, runForever));
  return { limiter, runForever, requests };
}

test('5 requests run and 95 more wait', () => {
  const { limiter, runForever } = startRequests(100);
  expect(runForever).toHaveBeenCalledTimes(5);
  expect(limiter.throttledCount).toBe(0);
});

test('the 101st concurrent request is answered with 429', async () => {
  await expect(startRequests(101).requests[100]).rejects.toMatchObject({ status: 429 });
});
