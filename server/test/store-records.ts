import { randomUUID } from 'node:crypto';
import { STAND_IN_CONNECTION } from '../../dev/business-central/tenant';

export const COMPANY_ID = randomUUID();
export const CONNECTION_ID = randomUUID();
export const EARLIER = new Date('2027-03-01T08:00:00.001Z');
export const LATER = new Date('2027-03-01T08:00:00.002Z');

const POSTING_HEADER = {
  connectionId: CONNECTION_ID,
  documentId: 'document-1',
  documentNumber: 'PO-1',
  kind: 'receive',
  locationCode: 'MAIN',
  partnerName: 'Oat Farm',
  deviceId: randomUUID(),
  postingDate: '2027-03-01',
  erpNumbers: ['RCPT-1'],
};

export const buildUser = (overrides = {}) => ({
  id: randomUUID(),
  companyId: COMPANY_ID,
  email: 'ada@example.com',
  name: 'Ada',
  role: 'operator',
  locationCode: null,
  active: true,
  passwordHash: 'password-hash',
  badgeHash: 'badge-hash',
  pinHash: 'pin-hash',
  pinFailureCount: 0,
  ...overrides,
});

export const buildRecord = (key, version, value = { itemNo: key }) => ({
  type: 'items',
  key,
  version,
  valueJson: value && JSON.stringify(value),
  hash: value && 'hash',
  size: 100,
});

export const buildPosting = (overrides = {}) => ({
  ...POSTING_HEADER,
  companyId: COMPANY_ID,
  id: randomUUID(),
  state: 'posted',
  connection: STAND_IN_CONNECTION,
  createdAt: EARLIER.toISOString(),
  payloadHash: 'payload-hash',
  authorId: randomUUID(),
  authorName: 'Ada',
  authorEmail: 'ada@example.com',
  approverName: null,
  entryCount: 1,
  palletIds: [],
  shorts: null,
  openAttemptCount: 0,
  sentAt: EARLIER,
  checkedAt: null,
  updatedAt: EARLIER,
  error: null,
  isStale: false,
  ...overrides,
});

export const buildMovement = (overrides = {}) => ({
  ...POSTING_HEADER,
  postingId: randomUUID(),
  postedAt: LATER,
  id: randomUUID(),
  lineId: '10000',
  sourceNo: 'PO-1',
  itemNo: 'OATS',
  itemName: 'Oats',
  variantCode: '',
  uom: 'KG',
  binCode: null,
  lotNo: null,
  expiryDate: null,
  palletId: null,
  qty: '1.5',
  scannedAt: EARLIER.toISOString(),
  scanDate: '2027-03-01',
  userId: randomUUID(),
  userName: 'Ada',
  typed: false,
  perUnit: false,
  splitFrom: null,
  ...overrides,
});
