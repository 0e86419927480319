import { describe, expect, test } from 'vitest';
import { createPosting, startFixture } from './test/fixture';
import { EXPIRY_DATE, PALLET_ID, TEST_COMPANY } from './test/test-company';

describe('the ledger', () => {
  test.each([
    ['receive', 'PO-PLAIN', [{ entryType: 'Purchase', erpNumber: 'RCPT-100001', binCode: 'A-01', baseQty: 10 }]],
    ['output', 'MO-1', [{ entryType: 'Output', erpNumber: 'MO-1', binCode: 'A-02', baseQty: 10 }]],
    ['ship', 'SO-PLAIN', [{ entryType: 'Sale', erpNumber: 'SHPT-100001', binCode: 'A-01', baseQty: -10 }]],
    [
      'prodPick',
      'PICK-1',
      [
        { entryType: 'Take', binCode: 'A-01', baseQty: -10 },
        { entryType: 'Place', binCode: 'LINE', baseQty: 10 },
      ],
    ],
  ])('records a %s posting', async (kind, number, expectedEntries) => {
    const { company, postEntries } = await startFixture();
    await postEntries(kind, number, [{ qty: '10' }]);
    expect(company.getLedger()).toMatchObject(expectedEntries);
  });

  test('lets consumption use what a pick has moved', async () => {
    const { company, postEntries } = await startFixture();
    await postEntries('prodPick', 'PICK-1', [{ qty: '10' }]);
    await postEntries('consumption', 'MO-1', [{ qty: '7' }]);
    expect(company.getStock('PLAIN')).toMatchObject({
      bins: [{ binCode: 'A-01', qty: '90' }, { binCode: 'NO-OUT' }, { binCode: 'LINE', qty: '3' }],
      lots: [{ qty: '193' }],
    });
  });

  test.each([
    ['2', 24],
    ['0.33333', 4],
  ])('counts %s boxes as %i pieces', async (qty, baseQty) => {
    const { company, postEntries } = await startFixture();
    company.addRecords({ purchaseOrders: [{ number: 'PO-2', lines: [{ itemNo: 'PLAIN', qty: 2, uom: 'BOX' }] }] });
    await postEntries('receive', 'PO-2', [{ binCode: 'A-02', qty }]);
    expect(company.getLedger()).toMatchObject([{ uom: 'BOX', baseQty }]);
  });

  test('stores codes trimmed and in upper case', async () => {
    const { company, postEntries } = await startFixture();
    await postEntries('receive', 'PO-LOT', [{ binCode: 'a-02', lotNo: ' new ', expiryDate: EXPIRY_DATE, qty: '1' }]);
    expect(company.getLedger()).toMatchObject([{ binCode: 'A-02', lotNo: 'NEW' }]);
  });

  test('has one receipt number for each bin of a line', async () => {
    const { postEntries } = await startFixture();
    const outcome = await postEntries('receive', 'PO-PLAIN', [{ qty: '1' }, { binCode: 'A-02', qty: '1' }]);
    expect(outcome.erpNumbers).toEqual(['RCPT-100001', 'RCPT-100002']);
  });

  test('is unchanged, like stock and the document, when a later entry is refused', async () => {
    const { company, postEntries } = await startFixture();
    const stateBefore = structuredClone(company.state);
    const entries = [{ lotNo: 'NEW', expiryDate: EXPIRY_DATE, qty: '1' }, { qty: '1' }];
    await expect(postEntries('receive', 'PO-LOT', entries)).rejects.toThrow('You must assign a lot number');
    expect(company.state).toEqual(stateBefore);
  });
});

test.each([
  ['an over-receipt without a code', 'receive', 'PO-PLAIN', { qty: '11' }, 'You cannot post more than 10 PCS'],
  ['an over-shipment', 'ship', 'SO-PLAIN', { qty: '11' }, 'You cannot post more than 10 PCS'],
  ['an over-pick', 'prodPick', 'PICK-1', { qty: '11' }, 'You cannot post more than 10 PCS'],
  ['too much output', 'output', 'MO-1', { qty: '11' }, 'You cannot post more than 10 PCS'],
  ['too much consumption', 'consumption', 'MO-1', { binCode: 'A-01', qty: '11' }, 'You cannot post more than 10 PCS'],
  ['a fraction of a piece', 'receive', 'PO-PLAIN', { qty: '1.5' }, 'rounding precision'],
  ['a missing lot', 'receive', 'PO-LOT', {}, 'You must assign a lot number for item LOT.'],
  ['a missing package', 'receive', 'PO-PALLET', { lotNo: 'L1' }, 'You must assign a package number for item PALLET.'],
  ['a missing expiry date', 'receive', 'PO-LOT', { lotNo: 'NEW' }, 'Expiration Date must have a value'],
  ['a second expiry date', 'receive', 'PO-LOT', { lotNo: 'L1', expiryDate: '2028-01-01' }, `equal to '${EXPIRY_DATE}'`],
  ['a lot number of 51 characters', 'receive', 'PO-LOT', { lotNo: 'L'.repeat(51) }, 'The length of the string is 51'],
  ['an expired lot', 'ship', 'SO-LOT', { lotNo: 'EXPIRED' }, 'before the posting date'],
  ['a blocked lot', 'ship', 'SO-LOT', { lotNo: 'BLOCKED' }, "Blocked must be equal to 'No'"],
  ['more than a lot holds', 'ship', 'SO-LOT', { lotNo: 'L1' }, 'insufficient quantity of Item LOT'],
  ['an unknown lot', 'ship', 'SO-LOT', { lotNo: 'NEW' }, 'insufficient quantity of Item LOT'],
  ['a pallet with another lot', 'ship', 'SO-PALLET', { lotNo: 'L2', palletId: PALLET_ID }, 'insufficient quantity'],
  ['a bin without the item', 'consumption', 'MO-1', {}, "Bin Code='LINE'"],
  ['a pick from its own destination', 'prodPick', 'PICK-1', { binCode: 'LINE' }, 'You cannot take from bin LINE'],
  ['an unknown bin', 'receive', 'PO-PLAIN', { binCode: 'Z-99' }, 'cannot be found in the related table (Bin)'],
  ['a bin blocked inbound', 'receive', 'PO-PLAIN', { binCode: 'NO-IN' }, 'Block Movement must not be Inbound'],
  ['a bin blocked outbound', 'ship', 'SO-PLAIN', { binCode: 'NO-OUT' }, 'Block Movement must not be Outbound'],
])('%s is rejected', async (_, kind, number, entry, expectedText) => {
  const { postEntries } = await startFixture();
  await expect(postEntries(kind, number, [{ qty: '10', ...entry }])).rejects.toMatchObject({
    kind: 'rejected',
    message: expect.stringContaining(expectedText),
  });
});

test('a lot on an item without tracking is rejected', async () => {
  const { erp, getDocument } = await startFixture();
  const document = getDocument('receive', 'PO-PLAIN');
  document.lines[0].lotTracked = true;
  await expect(erp.postDocument(createPosting(document, [{ lotNo: 'L1', qty: '1' }]))).rejects.toThrow(
    'Item Tracking Code',
  );
});

test('a date for a lot that is known without one is rejected', async () => {
  const { company, postEntries } = await startFixture();
  company.addRecords({ stock: [{ itemNo: 'LOT', binCode: 'A-01', lotNo: 'UNDATED', qty: 1 }] });
  const posting = postEntries('receive', 'PO-LOT', [{ lotNo: 'UNDATED', expiryDate: EXPIRY_DATE, qty: '1' }]);
  await expect(posting).rejects.toThrow("Expiration Date must be equal to ''");
});

test('a posting date in a closed period is rejected', async () => {
  const { erp, createReceipt } = await startFixture({ ...TEST_COMPANY, allowPostingFrom: '2027-02-01' });
  await expect(erp.postDocument(createReceipt())).rejects.toThrow('not within your range of allowed posting dates');
});

test.each([
  ['serialTracked', { tracking: ['serial'] }, 'DEPOT'],
  ['itemBlocked', { blocked: true }, 'DEPOT'],
  ['locationSetup', {}, 'SHOP'],
])('a line listed as %s is rejected', async (reason, item, locationCode) => {
  const { company, getDocument, postEntries } = await startFixture();
  const order = { number: 'PO-2', locationCode, lines: [{ itemNo: 'X', qty: 1 }] };
  company.addRecords({ items: [{ itemNo: 'X', ...item }], purchaseOrders: [order] });
  expect(getDocument('receive', 'PO-2').lines[0].unsupported).toBe(reason);
  await expect(postEntries('receive', 'PO-2', [{ qty: '1' }])).rejects.toThrow(reason);
});

describe('limits', () => {
  test('the over-receipt tolerance applies to the ordered quantity', async () => {
    const { erp, createReceipt } = await startFixture({ ...TEST_COMPANY, overReceiptPct: 20 });
    await erp.postDocument(createReceipt('9'));
    await expect(erp.postDocument(createReceipt('4'))).rejects.toThrow(
      'You cannot post more than 3 PCS of item PLAIN.',
    );
    expect(await erp.postDocument(createReceipt('3'))).toMatchObject({ document: null });
  });

  test("the over-receipt maximum is rounded down to the line's precision", async () => {
    const { getDocument } = await startFixture({ ...TEST_COMPANY, overReceiptPct: 15 });
    expect(getDocument('receive', 'PO-PLAIN').lines[0].maxQty).toBe('11');
  });

  test('an assigned lot fits where more is assigned than the line expects', async () => {
    const { company, postEntries } = await startFixture();
    const assignedLots = ['L1', 'L2'].map((lotNo) => ({ lotNo, qty: 5 }));
    company.addRecords({
      salesOrders: [{ number: 'SO-2', lines: [{ itemNo: 'LOT', qty: 5, binCode: 'A-01', assignedLots }] }],
    });
    expect(await postEntries('ship', 'SO-2', [{ lotNo: 'L2', qty: '5' }])).toMatchObject({ state: 'posted' });
  });

  test('the production tolerance allows more output', async () => {
    const { postEntries } = await startFixture();
    const outcome = await postEntries('output', 'MO-1', [{ qty: '11' }], { productionTolerancePct: 10 });
    expect(outcome).toMatchObject({ state: 'posted', document: null });
  });

  test('a mandatory pick caps consumption at the picked quantity', async () => {
    const locations = [{ ...TEST_COMPANY.locations[0], pickMandatory: true }];
    const { postEntries } = await startFixture({ ...TEST_COMPANY, locations });
    await postEntries('prodPick', 'PICK-1', [{ qty: '4' }]);
    await expect(postEntries('consumption', 'MO-1', [{ qty: '5' }])).rejects.toThrow('more than 4 PCS');
    expect(await postEntries('consumption', 'MO-1', [{ qty: '3' }])).toMatchObject({
      document: { lines: [{ maxQty: '1' }] },
    });
  });

  test('another lot fits only in the quantity that the assigned lots leave', async () => {
    const { company, postEntries } = await startFixture();
    const line = { itemNo: 'LOT', qty: 10, binCode: 'A-01', assignedLots: [{ lotNo: 'L1', qty: 7 }] };
    company.addRecords({ purchaseOrders: [{ number: 'PO-2', lines: [line] }] });
    const receiveOtherLot = (qty) => postEntries('receive', 'PO-2', [{ lotNo: 'L2', expiryDate: EXPIRY_DATE, qty }]);
    await expect(receiveOtherLot('4')).rejects.toThrow('Other lots are assigned to the line for item LOT');
    expect(await receiveOtherLot('3')).toMatchObject({ state: 'posted' });
  });
});

describe('at a location that requires warehouse documents', () => {
  function startWithShipment({ isWarehouseDocument = true, pickedQty = 10 } = {}) {
    const locations = [{ ...TEST_COMPANY.locations[0], requiresWarehouseDocuments: true }];
    const lines = [{ itemNo: 'PLAIN', qty: 10, binCode: 'A-01', pickedQty }];
    return startFixture({ ...TEST_COMPANY, locations, salesOrders: [{ number: 'WS-1', isWarehouseDocument, lines }] });
  }

  test('an order cannot be posted directly', async () => {
    const { postEntries } = await startWithShipment({ isWarehouseDocument: false });
    await expect(postEntries('ship', 'WS-1', [{ qty: '10' }])).rejects.toThrow('needsWarehouseDocument');
  });

  test('a shipment is capped at the picked quantity', async () => {
    const { postEntries } = await startWithShipment({ pickedQty: 4 });
    await expect(postEntries('ship', 'WS-1', [{ qty: '5' }])).rejects.toThrow('more than 4 PCS');
  });

  test('the unpicked remainder of a shipment is listed as needing a pick', async () => {
    const { postEntries } = await startWithShipment({ pickedQty: 4 });
    const { document } = await postEntries('ship', 'WS-1', [{ qty: '4' }], { partialApproved: true });
    expect(document.lines).toMatchObject([{ expectedQty: '6', maxQty: '0', unsupported: 'needsWarehousePick' }]);
  });

  test('a posting policy that hides errors rejects the posting', async () => {
    const { standIn, postEntries } = await startWithShipment();
    standIn.configure({ setupFault: 'postingPolicy' });
    await expect(postEntries('ship', 'WS-1', [{ qty: '10' }])).rejects.toThrow('Posting Policy');
  });
});

describe('a partial shipment', () => {
  async function startWithTwoLines(order = {}) {
    const line = { itemNo: 'PLAIN', qty: 5, binCode: 'A-01' };
    return startFixture({ ...TEST_COMPANY, salesOrders: [{ number: 'SO-2', lines: [line, line], ...order }] });
  }

  test('is refused without approval', async () => {
    const { postEntries } = await startWithTwoLines();
    await expect(postEntries('ship', 'SO-2', [{ qty: '5' }])).rejects.toMatchObject({ kind: 'partialNotApproved' });
  });

  test('posts nothing on the untouched line when approved', async () => {
    const { postEntries } = await startWithTwoLines();
    const { document } = await postEntries('ship', 'SO-2', [{ qty: '5' }], { partialApproved: true });
    expect(document.lines).toMatchObject([{ lineNo: 20_000, expectedQty: '5' }]);
  });

  test('is rejected despite approval if the order must ship complete', async () => {
    const { postEntries } = await startWithTwoLines({ shipComplete: true });
    const posting = postEntries('ship', 'SO-2', [{ qty: '5' }], { partialApproved: true });
    await expect(posting).rejects.toThrow('This document cannot be shipped completely.');
  });
});

describe('a posting is stale after', () => {
  test.each([
    ['a change of quantity', (company, id) => company.changeLine(id, '10000', { qty: 12 })],
    ['a change of item', (company, id) => company.changeLine(id, '10000', { itemNo: 'PALLET' })],
    ['a change of variant', (company, id) => company.changeLine(id, '10000', { variantCode: 'RED' })],
    ['a change of unit', (company, id) => company.changeLine(id, '10000', { uom: 'BOX' })],
    ['its line is closed', (company, id) => company.closeLine(id, '10000')],
    ['its document is closed', (company, id) => company.closeDocument(id)],
  ])('%s', async (_, changeDocument) => {
    const { company, erp, createReceipt } = await startFixture();
    const posting = createReceipt();
    changeDocument(company, posting.payload.documentId);
    await expect(erp.postDocument(posting)).rejects.toMatchObject({ kind: 'stale' });
  });

  test('another posting on the same line', async () => {
    const { erp, createReceipt } = await startFixture();
    const [first, second] = [createReceipt(), createReceipt()];
    await erp.postDocument(first);
    await expect(erp.postDocument(second)).rejects.toMatchObject({ kind: 'stale' });
  });
});
