import { randomUUID } from 'node:crypto';
import type { DocumentKind } from '@dockbeam/core/model/document';
import type { Capture } from '@dockbeam/core/model/posting';
import { MAX_ATTEMPTS } from '@dockbeam/core/posting/posting-state';
import { onTestFinished } from 'vitest';
import { startStack, type StackOptions } from '../../../../dev/backend/stack';
import type { CompanyData } from '../../../../dev/business-central/company-data';
import { OPERATOR } from '../../../../dev/sample/accounts';
import type { Approver } from '../types/documents';
import { dropRequest, TestDevice, TODAY } from './test-device';

export const FIRST_LINE = '10000';
export const SECOND_LINE = '20000';

const TWO_LINES = [
  { itemNo: 'A', qty: 10 },
  { itemNo: 'B', qty: 30 },
];

const ERP_DATA: CompanyData = {
  locations: [{ code: 'MAIN' }, { code: 'DEPOT' }],
  items: [{ itemNo: 'A' }, { itemNo: 'B' }, { itemNo: 'UNSTOCKED' }],
  stock: [
    { itemNo: 'A', qty: 100 },
    { itemNo: 'B', qty: 100 },
  ],
  purchaseOrders: [
    { number: 'PO-1', dueDate: '2027-03-05', lines: TWO_LINES },
    { number: 'PO-2', dueDate: '2027-03-02', lines: [{ itemNo: 'A', qty: 10 }] },
    { number: 'PO-DEPOT', locationCode: 'DEPOT', lines: [{ itemNo: 'A', qty: 10 }] },
  ],
  salesOrders: [
    { number: 'SO-1', lines: TWO_LINES },
    { number: 'SO-COMPLETE', shipComplete: true, lines: TWO_LINES },
  ],
  productionOrders: [{ number: 'MO-1', output: { itemNo: 'B', qty: 5 }, components: [{ itemNo: 'A', qty: 10 }] }],
};

/** Consumption of MO-1 from bin LINE needs pick PK-MO-1 from bin RACK first. */
export const PICK_ERP_DATA: CompanyData = {
  locations: [{ code: 'MAIN', bins: ['RACK', 'LINE'], pickMandatory: true }],
  items: [{ itemNo: 'A' }],
  stock: [{ itemNo: 'A', binCode: 'RACK', qty: 10 }],
  productionOrders: [
    {
      number: 'MO-1',
      output: { itemNo: 'A', qty: 1 },
      components: [{ itemNo: 'A', qty: 10, pickBinCode: 'RACK', binCode: 'LINE' }],
    },
  ],
};

/** The real server and the ERP stand-in, with one device. Everything is closed when the test ends. */
export async function startWarehouse({ user = OPERATOR, ...options }: StackOptions & { user?: object | null } = {}) {
  const settings = { palletOptional: true, gs1Prefix: null, ...options.settings };
  const stack = await startStack({ store: 'memory', today: TODAY, erpData: ERP_DATA, ...options, settings });
  onTestFinished(() => stack.close());

  async function addDevice(account: object | null) {
    const device = await startDevice(stack.url);
    if (account) await device.signIn(account);
    return device;
  }

  const { company } = stack.erp;
  return {
    ...stack,
    company,
    addDevice,
    device: await addDevice(user),
    getId: (number: string, kind: DocumentKind = 'receive') => company.getDocumentId(kind, number),
    listBookedQuantities: () => company.getLedger().map(({ qty }) => qty),
    /** Posts 4 of the document's first line, which the ERP rejects. Returns the posting's id. */
    postRejected(device: TestDevice, documentId: string) {
      void stack.erp.injectFault('post', { type: 'reject', message: 'Lot L1 is blocked.' });
      return captureAndPost(device, documentId);
    },
  };
}

export async function startDevice(serverUrl: string | null, prepareStorage = async (_device: TestDevice) => {}) {
  const device = new TestDevice(serverUrl);
  onTestFinished(async () => {
    await device.handheld?.close();
    device.sql.close();
  });
  await prepareStorage(device);
  await device.startApp();
  return device;
}

export async function readWork(device: TestDevice, documentId: string) {
  return (await device.handheld.getWorkStore()).readWork(documentId);
}

export const createCapture = ({ status, clock }: TestDevice, fields: Partial<Capture> = {}): Capture => ({
  id: randomUUID(),
  lineId: FIRST_LINE,
  binCode: null,
  lotNo: null,
  expiryDate: null,
  palletId: null,
  qty: '4',
  scannedAt: clock.now().toISOString(),
  scanDate: TODAY,
  userId: status.account.user.id,
  deviceId: status.deviceId,
  typed: false,
  perUnit: false,
  splitFrom: null,
  ...fields,
});

export async function saveCapture(device: TestDevice, documentId: string, fields: Partial<Capture> = {}) {
  const store = await device.handheld.getWorkStore();
  const capture = createCapture(device, fields);
  await store.saveWork((await store.readWork(documentId)).document, { putCaptures: [capture] });
  return capture;
}

/** Waits for the outbox too. */
export async function postDocument(device: TestDevice, documentId: string, approver?: Approver) {
  const result = await device.handheld.documents.postDocument(documentId, approver);
  await device.waitUntilIdle();
  return result;
}

/** Returns the posting's id. */
export async function captureAndPost(device: TestDevice, documentId: string, fields: Partial<Capture> = {}) {
  await saveCapture(device, documentId, fields);
  const result = await postDocument(device, documentId);
  if (result.outcome !== 'queued') throw new Error(`Post had outcome ${result.outcome}, expected queued.`);
  return result.postingId;
}

/** Drops the attempts that the first queued posting has left after its first one. */
export async function failRemainingAttempts(device: TestDevice) {
  for (let attempt = 2; attempt <= MAX_ATTEMPTS; attempt++) {
    device.interceptNext('post', dropRequest);
    device.handheld.handleForeground();
    await device.waitUntilIdle();
  }
}

export const listRows = (device: TestDevice) => device.handheld.queue.listRows();
export const listRowStates = async (device: TestDevice) => (await listRows(device)).map(({ state }) => state);

export const listNumbers = async (device: TestDevice, kind: DocumentKind = 'receive') =>
  (await device.handheld.documents.listByKind(kind)).map(({ number }) => number);

export async function updateCompany(supervisorDevice: TestDevice, { connection = {}, settings = {} }) {
  const { company } = supervisorDevice.status.account;
  await supervisorDevice.handheld.session.saveCompany({
    connection: { ...company.connection, ...connection },
    settings: { ...company.settings, ...settings },
  });
  await supervisorDevice.waitUntilIdle();
}
