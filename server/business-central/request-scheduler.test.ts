import { setImmediate as flushPromises } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createDeferred, createManualClock, startFixture } from '../../dev/business-central/test/fixture';
import { RequestScheduler } from './request-scheduler';

const TIMEOUT_MS = 1_000;
const TIMED_OUT = { kind: 'unavailable', message: 'Business Central did not answer in time.' };

/** Each request runs until its `finish` is called. `result` resolves to its fault if it fails. */
function createScheduler() {
  const { clock, advanceTime } = createManualClock();
  const scheduler = new RequestScheduler(clock, TIMEOUT_MS);
  const startedClasses = [];
  function addRequest(requestClass) {
    const { promise, resolve } = createDeferred();
    const result = scheduler.runRequest(requestClass, () => {
      startedClasses.push(requestClass);
      return promise;
    });
    return { finish: resolve, result: result.catch((error) => error) };
  }
  const addRequests = (requestClass, length) => Array.from({ length }, () => addRequest(requestClass));
  return { startedClasses, addRequest, addRequests, advanceTime };
}

test('a waiting posting starts before waiting look-ups, and those before bulk reads', async () => {
  const { startedClasses, addRequest, addRequests } = createScheduler();
  const runningRequests = addRequests('lookup', 5);
  for (const requestClass of ['bulk', 'lookup', 'posting']) addRequest(requestClass);
  for (const request of runningRequests) request.finish();
  await flushPromises();
  expect(startedClasses.slice(5)).toEqual(['posting', 'lookup', 'bulk']);
});

test('slow bulk reads leave two slots for postings', async () => {
  const { startedClasses, addRequests } = createScheduler();
  addRequests('bulk', 10);
  addRequests('posting', 10);
  await flushPromises();
  expect(startedClasses).toEqual(['bulk', 'bulk', 'bulk', 'posting', 'posting']);
});

test('a request that times out in the queue is never started', async () => {
  const { startedClasses, addRequests, advanceTime } = createScheduler();
  const requests = addRequests('posting', 6);
  advanceTime(TIMEOUT_MS);
  expect(await requests[5].result).toMatchObject(TIMED_OUT);
  await flushPromises();
  expect(startedClasses).toHaveLength(5);
});

test('a request that times out frees its slot', async () => {
  const { startedClasses, addRequest, addRequests, advanceTime } = createScheduler();
  addRequests('lookup', 5);
  advanceTime(TIMEOUT_MS);
  addRequest('posting');
  await flushPromises();
  expect(startedClasses.at(-1)).toBe('posting');
});

test('a bulk read has four times the timeout', async () => {
  const { addRequests, advanceTime } = createScheduler();
  const [first, second] = addRequests('bulk', 2);
  advanceTime(4 * TIMEOUT_MS - 1);
  first.finish();
  expect(await first.result).toBeUndefined();
  advanceTime(1);
  expect(await second.result).toMatchObject(TIMED_OUT);
});

test('Business Central sees at most 5 of 40 concurrent requests at a time', async () => {
  const { standIn, erp } = await startFixture();
  const release = createDeferred();
  const fault = { type: 'delayReply', until: release.promise };
  const triggered = Array.from({ length: 5 }, () => standIn.injectFault('read', fault));
  const requests = Array.from({ length: 40 }, () => erp.findItems('PLAIN'));
  await Promise.all(triggered);
  release.resolve();
  await Promise.all(requests);
  expect(standIn.getRequestCounts()).toMatchObject({ items: 40, peakConnections: 5 });
});
