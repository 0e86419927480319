import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { applyPostingEvent, createDelivery, isFinal, isQueued, MAX_ATTEMPTS, type PostingEvent } from './posting-state';

const createError = (code: string) => ({ code, message: code });
const FAILED_ATTEMPT: PostingEvent[] = [
  { type: 'sendStarted' },
  { type: 'attemptFailed', error: createError('timeout') },
];

const applyEvents = (...events: PostingEvent[]) => events.reduce(applyPostingEvent, createDelivery());
const repeatFailedAttempt = (count: number) => Array.from({ length: count }, () => FAILED_ATTEMPT).flat();

test('a posting is queued after four failed attempts and failed after five', () => {
  expect(applyEvents(...repeatFailedAttempt(4))).toMatchObject({ state: 'queued', attempts: 4 });
  expect(applyEvents(...repeatFailedAttempt(5))).toMatchObject({ state: 'failed', attempts: 5 });
});

test.each([
  ['erpRejected', 'failed'],
  ['staleDocument', 'stale'],
  ['approvalRequired', 'awaitingApproval'],
])('a rejection with code %s leads to state %s', (code, state) => {
  expect(applyEvents({ type: 'sendStarted' }, { type: 'rejected', error: createError(code) })).toMatchObject({ state });
});

test('an interrupted attempt is not counted', () => {
  expect(applyEvents({ type: 'sendStarted' }, { type: 'interrupted' })).toMatchObject({ state: 'queued', attempts: 0 });
});

test('Retry resets the attempt count', () => {
  expect(applyEvents(...repeatFailedAttempt(5), { type: 'retried' })).toMatchObject({ state: 'queued', attempts: 0 });
});

test('a changed document does not stop a posting that has been sent', () => {
  expect(applyEvents(...FAILED_ATTEMPT, { type: 'staleCheckFailed' })).toBeNull();
});

test("the server's earlier error does not undo a Retry", () => {
  const lateStatus: PostingEvent = { type: 'errorChanged', error: createError('erpRejected') };
  expect(applyEvents(...repeatFailedAttempt(5), { type: 'retried' }, lateStatus)).toBeNull();
});

describe('under any sequence of events', () => {
  const eventArbitrary = fc.record({
    type: fc.constantFrom(
      ...['staleCheckPassed', 'staleCheckFailed', 'confirmed', 'approved', 'sendStarted', 'interrupted'],
      ...['attemptFailed', 'rejected', 'errorChanged', 'retried'],
    ),
    error: fc.constantFrom('timeout', 'erpRejected', 'staleDocument', 'approvalRequired').map(createError),
    userId: fc.constant('supervisor'),
    approval: fc.constant('signature'),
  });

  function assertInvariant(checkDelivery) {
    const property = fc.property(fc.array(eventArbitrary, { maxLength: 40, size: 'max' }), (events) => {
      let delivery = createDelivery();
      let hasBeenSending = false;
      for (const event of events) {
        delivery = applyPostingEvent(delivery, event) ?? delivery;
        hasBeenSending ||= delivery.state === 'sending';
        checkDelivery(delivery, hasBeenSending);
      }
    });
    fc.assert(property, { seed: 1 });
  }

  test('a posting that has been sent cannot be withdrawn', () => {
    assertInvariant((delivery, hasBeenSending) => {
      expect(hasBeenSending && applyPostingEvent(delivery, { type: 'withdrawn' })).toBeFalsy();
    });
  });

  test('no failure removes a posting from the outbox', () => {
    assertInvariant((delivery) => expect(isFinal(delivery)).toBe(false));
  });

  test('a late success is accepted in every state', () => {
    assertInvariant((delivery) => expect(applyPostingEvent(delivery, { type: 'posted' })).toEqual({ state: 'posted' }));
  });

  test('a posting either has attempts left or has an error to show', () => {
    assertInvariant((delivery) => {
      expect(isQueued(delivery) ? delivery.attempts < MAX_ATTEMPTS : delivery.error !== null).toBe(true);
    });
  });
});
