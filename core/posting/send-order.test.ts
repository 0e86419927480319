import { expect, test } from 'vitest';
import { createDelivery } from './posting-state';
import { listSendablePostings } from './send-order';

const createPosting = (kind, state) => ({
  payload: { kind, lines: [{ sourceNo: 'MO-1' }] },
  delivery: { ...createDelivery(), state },
});

test.each(['prodPick', 'consumption', 'output'])('a failed pick blocks a later %s of its production order', (kind) => {
  expect(listSendablePostings([createPosting('prodPick', 'failed'), createPosting(kind, 'queued')])).toEqual([]);
});

test.each(['consumption', 'output'])('a failed %s does not block the pick that supplies its order', (kind) => {
  const pick = createPosting('prodPick', 'queued');
  expect(listSendablePostings([createPosting(kind, 'failed'), pick])).toEqual([pick]);
});
