import { createHash, randomUUID } from 'node:crypto';
import type { WorkDocument } from '@dockbeam/core/model/document';
import type { Capture } from '@dockbeam/core/model/posting';
import { onTestFinished } from 'vitest';
import { createBusinessCentralGateway } from '../../../server/business-central/gateway';
import type { Erp, ErpPosting } from '../../../server/erp/erp';
import { ManualClock } from '../../manual-clock';
import type { CompanyData } from '../company-data';
import { createGatewayOptions } from '../gateway-options';
import { startBusinessCentral, type StandInOptions } from '../stand-in';
import { STAND_IN_CONNECTION } from '../tenant';
import { TEST_COMPANY } from './test-company';

export const TODAY = '2027-01-07';
export const OPERATOR_EMAIL = 'operator@example.com';

/** A clock whose time and timers move only through `advanceTime`. */
export function createManualClock() {
  const clock = new ManualClock(Date.parse(`${TODAY}T08:00:00Z`));
  const advanceTime = (durationMs: number) => clock.advanceTime(durationMs);
  return { clock, advanceTime };
}

export function createDeferred() {
  let resolve!: () => void;
  const promise = new Promise<void>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

/** An entry's `lineId` defaults to the document's first line. */
export function createPosting(document: WorkDocument, entries: Partial<Capture>[], overrides = {}): ErpPosting {
  const captures = entries.map((entry) => ({
    lineId: document.lines[0].id,
    binCode: null,
    lotNo: null,
    expiryDate: null,
    palletId: null,
    ...entry,
  }));
  const payload = { documentId: document.id, postingDate: TODAY, lines: document.lines, entries: captures };
  return {
    id: randomUUID(),
    payload: payload as ErpPosting['payload'],
    payloadHash: createHash('sha256').update(JSON.stringify(payload)).digest('hex'),
    operator: OPERATOR_EMAIL,
    partialApproved: false,
    productionTolerancePct: 0,
    ...overrides,
  };
}

export async function readWholeLocation(erp: Erp, locationCode: string) {
  const { layout, documents, items, stock } = await erp.readLocation(locationCode);
  const parseValues = (records) => records.map((record) => record.parseValue());
  return { layout, documents: parseValues(documents), items: parseValues(items), stock: parseValues(stock) };
}

/** Starts a stand-in for the current test, with the real connector in front of it. */
export async function startFixture(data: CompanyData = TEST_COMPANY, options: Partial<StandInOptions> = {}) {
  const { clock, advanceTime } = createManualClock();
  const standIn = await startBusinessCentral({ data, clock, ...options });
  onTestFinished(() => standIn.close());

  const createGateway = (overrides = {}) =>
    createBusinessCentralGateway({ ...createGatewayOptions(standIn.url), clock, ...overrides });
  const gateway = createGateway();
  const erp = gateway.connect(STAND_IN_CONNECTION);
  const { company } = standIn;
  const getDocument = (kind, number) => company.findDocument(company.getDocumentId(kind, number));
  const postEntries = (kind, number, entries, overrides = {}) =>
    erp.postDocument(createPosting(getDocument(kind, number), entries, overrides));
  const createReceipt = (qty = '4') => createPosting(getDocument('receive', 'PO-PLAIN'), [{ qty }]);
  return { standIn, company, gateway, createGateway, erp, clock, advanceTime, getDocument, postEntries, createReceipt };
}
