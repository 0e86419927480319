import { screen } from '@testing-library/react-native/pure';
import { EXPIRY_DATE } from '../../e2e/support/warehouse';
import { launchApp, openTab, postReceipt, setConnected, signIn, terminateApp } from './support/app-driver';
import { testHost } from './support/device';

const EXPECTED_LEDGER = [
  { entryType: 'Purchase', itemNo: 'A', binCode: 'DOCK', lotNo: 'L4711', expiryDate: EXPIRY_DATE, qty: 10 },
];

test('a scanned receipt is in the ERP ledger once', async () => {
  await launchApp();
  await signIn();
  await postReceipt();

  await screen.findByText('Posted');
  expect(testHost.stack.erp.company.getLedger()).toMatchObject(EXPECTED_LEDGER);
});

test('a receipt posted offline survives a restart and is sent on reconnecting', async () => {
  await launchApp();
  await signIn();
  setConnected(false);
  await postReceipt();
  await terminateApp();

  await launchApp();
  await screen.findByText('Offline – 1 posting waiting');
  setConnected(true);
  await openTab('Queue');

  await screen.findByText('Posted');
  expect(testHost.stack.erp.company.getLedger()).toMatchObject(EXPECTED_LEDGER);
});
