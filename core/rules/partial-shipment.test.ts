import { expect, test } from 'vitest';
import { createCapture, createDocument } from '../test/fixtures';
import { findPartialShipment } from './partial-shipment';

const FIRST_LINE_COMPLETE = [createCapture({ qty: '10' })];
const checkDocument = (values) =>
  findPartialShipment(createDocument({ kind: 'ship', lines: [{}, {}], ...values }), FIRST_LINE_COMPLETE);

test('a shipment with every line complete is not partial', () => {
  expect(checkDocument({ lines: [{}] })).toBeNull();
});

test('an untouched line makes it need approval', () => {
  expect(checkDocument({})).toMatchObject({
    outcome: 'needsApproval',
    openLines: [{ line: { id: 'line-2' }, capturedQty: '0' }],
  });
});

test('an order that must ship complete cannot be approved', () => {
  expect(checkDocument({ shipComplete: true }).outcome).toBe('mustShipComplete');
});

test('other flows may be posted in parts', () => {
  expect(checkDocument({ kind: 'receive' })).toBeNull();
});
