import { expect, test } from 'vitest';
import { captureAndPost, startWarehouse } from '../test/warehouse';

test('documents are due from their due date, oldest first', async () => {
  const { documents } = (await startWarehouse()).device.handheld;

  expect(await documents.countDue('2027-03-01')).toBe(0);
  expect(await documents.countDue('2027-03-02')).toBe(1);
  expect(await documents.listDue('2027-03-05')).toMatchObject([{ number: 'PO-2' }, { number: 'PO-1' }]);
});

test('a document with a queued posting is not due', async () => {
  const { device, getId } = await startWarehouse();
  await device.setAirplaneMode(true);
  await captureAndPost(device, getId('PO-2'));

  expect(await device.handheld.documents.countDue('2027-03-05')).toBe(1);
  expect(await device.handheld.documents.listDue('2027-03-05')).toMatchObject([{ number: 'PO-1' }]);
});
