import { expect, test } from 'vitest';
import { captureAndPost, startWarehouse } from '../../lib/handheld/test/warehouse';
import { waitForSettledRow } from './wait-for-settled-row';

async function startWithQueuedPosting() {
  const { device, getId } = await startWarehouse();
  await device.setAirplaneMode(true);
  const postingId = await captureAndPost(device, getId('PO-1'));
  return { device, postingId, settledRow: waitForSettledRow(device.handheld, postingId) };
}

test('resolves with the row after a queued posting is sent', async () => {
  const { device, settledRow } = await startWithQueuedPosting();
  await device.setAirplaneMode(false);
  expect(await settledRow).toMatchObject({ state: 'posted' });
});

test('resolves with undefined after the posting leaves the queue', async () => {
  const { device, postingId, settledRow } = await startWithQueuedPosting();
  await device.handheld.queue.withdrawPosting(postingId);
  expect(await settledRow).toBeUndefined();
});
