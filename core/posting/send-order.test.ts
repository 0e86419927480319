import { expect, test } from 'vitest';
import { createDelivery } from './posting-state';
import { listDependentPostings, listSendablePostings } from './send-order';

const createPosting = (kind, state = 'queued', { sourceNo = 'MO-1', entries = [{}] } = {}) => ({
  payload: { kind, lines: [{ sourceNo }], entries },
  delivery: { ...createDelivery(), state },
});

const listSendable = (postings, awaitingPosting?) =>
  listSendablePostings(postings, (posting) => posting === awaitingPosting);

test.each(['prodPick', 'consumption', 'output'])('a failed pick blocks a later %s of its production order', (kind) => {
  expect(listSendable([createPosting('prodPick', 'failed'), createPosting(kind)])).toEqual([]);
});

test.each(['consumption', 'output'])('a failed %s does not block the pick that supplies its order', (kind) => {
  const pick = createPosting('prodPick');
  expect(listSendable([createPosting(kind, 'failed'), pick])).toEqual([pick]);
});

test('a consumption that awaits a pick blocks the output but not the pick', () => {
  const [consumption, output, pick] = ['consumption', 'output', 'prodPick'].map((kind) => createPosting(kind));
  expect(listSendable([consumption, output, pick], consumption)).toEqual([pick]);
});

test('a failed shortage report blocks nothing', () => {
  const consumption = createPosting('consumption');
  expect(listSendable([createPosting('prodPick', 'failed', { entries: [] }), consumption])).toEqual([consumption]);
});

test('only the later consumptions and outputs of its production order depend on a pick', () => {
  const [pick, output] = [createPosting('prodPick'), createPosting('output')];
  const otherOrder = createPosting('consumption', 'queued', { sourceNo: 'MO-2' });
  const postings = [createPosting('consumption'), pick, createPosting('prodPick'), otherOrder, output];
  expect(listDependentPostings(postings, pick)).toEqual([output]);
});
