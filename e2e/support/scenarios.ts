import { expect } from '@playwright/test';
import { ERP_REJECTION_TEXT } from '../../dev/backend/controls';
import type { BusinessCentralStandIn } from '../../dev/business-central/stand-in';
import type { AppDriver } from './app-driver';
import { buildLabel } from './labels';
import { EXPIRY_DATE, getSscc, GTINS } from './warehouse';

/** A label that records an entry of item A with one scan. */
export function buildReceiptLabel(count: number, lotNo = 'L1', sscc?: string) {
  return buildLabel({ sscc, gtin: GTINS.A, lotNo, expiryDate: EXPIRY_DATE, count });
}

/** From Tasks to Review, with all of PO-1 received. */
export async function captureReceipt(app: AppDriver) {
  await app.openDocument('Receive', 'PO-1');
  await app.scanBarcodes('DOCK', buildReceiptLabel(10));
  await expect(app.getHeading('Review PO-1')).toBeVisible();
}

/** From Tasks to Review, with the first of SO-1's two lines complete. */
export async function capturePartialShipment(app: AppDriver) {
  await app.openDocument('Ship', 'SO-1');
  await app.scanBarcodes('FG-01', GTINS.F, 'F-100', getSscc(1));
  await app.pressButton('OK');
  await expect(app.lineCard).toContainText('Oat bars');
  await app.pressButton('Finish');
}

/** From Tasks to Queue, with a posting of PO-1 that the ERP has rejected once. */
export async function postRejectedReceipt(app: AppDriver, { erp }: { erp: BusinessCentralStandIn }) {
  void erp.injectFault('post', { type: 'reject', message: ERP_REJECTION_TEXT });
  await captureReceipt(app);
  await app.postDocument();
  await expect(app.getButton(/^PO-1/)).toContainText('Check Queue');
  await app.openQueue();
  await expect(app.getQueueRow('PO-1')).toContainText('Failed');
}
