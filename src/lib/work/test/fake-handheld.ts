import { parseBarcode } from '@dockbeam/core/barcode/parse';
import { DEFAULT_SETTINGS } from '@dockbeam/core/model/account';
import {
  createCapture,
  createCatalog,
  createDocument,
  createIdGenerator,
  DEVICE_ID,
  NOON,
  TODAY,
  USER_ID,
} from '@dockbeam/core/test/fixtures';
import { EventEmitter } from 'node:events';
import { vi } from 'vitest';
import { openWorkSession } from '../work-session';

/** The parts of a handheld that a work session uses, with one document kept in memory. */
export function createFakeHandheld({
  kind = 'receive',
  lines = [{}],
  settings = {},
  captures = [],
  ssccs = [],
  pendingDocuments = [],
  ...catalogValues
} = {}) {
  const events = new EventEmitter();
  const subscribe = (name, listener) => {
    events.on(name, listener);
    return () => events.off(name, listener);
  };
  const stored = {
    document: createDocument({ kind, lines }),
    captures: new Map(captures.map(createCapture).map((capture) => [capture.id, capture])),
    shorts: new Map(),
    draftJson: 'null',
    readOnly: false,
  };
  const createStatus = (companySettings, user) => ({
    deviceId: DEVICE_ID,
    locationCode: 'MAIN',
    account: { user, company: { settings: { ...DEFAULT_SETTINGS, ...companySettings } } },
  });
  let status = createStatus(settings, { id: USER_ID, role: 'operator' });

  const store = {
    catalog: createCatalog(catalogValues),
    readWork: vi.fn(
      async () =>
        stored.document && {
          ...stored,
          captures: [...stored.captures.values()],
          shorts: [...stored.shorts.values()],
          draft: JSON.parse(stored.draftJson),
        },
    ),
    saveWork: vi.fn(async (_, change) => {
      stored.draftJson = JSON.stringify(change.draft);
      for (const id of change.deleteCaptureIds ?? []) stored.captures.delete(id);
      for (const capture of change.putCaptures ?? []) stored.captures.set(capture.id, capture);
      for (const lineId of change.deleteShortLineIds ?? []) stored.shorts.delete(lineId);
      for (const short of change.putShorts ?? []) stored.shorts.set(short.lineId, short);
    }),
    watchDocument: (_, listener) => subscribe('document', listener),
    getPendingEntries: () => pendingDocuments,
    allocateSscc: vi.fn(async () => ssccs.shift() ?? null),
    requestItemLookup: vi.fn(),
    requestStockRefresh: vi.fn(),
  };
  const handheld = { getStatus: () => status, subscribe, getWorkStore: vi.fn(async () => store) };
  const options = { handheld, clock: { now: () => NOON }, generateId: createIdGenerator(), documentId: 'document-1' };

  return {
    events,
    handheld,
    store,
    stored,
    openSession: () => openWorkSession(options),
    changeStoredWork(change) {
      Object.assign(stored, change);
      events.emit('document');
    },
    changeAccount(companySettings, user = status.account.user) {
      status = createStatus(companySettings, user);
      events.emit('status');
    },
  };
}

export async function openTestSession(scenario = {}) {
  const fake = createFakeHandheld(scenario);
  const session = await fake.openSession();
  return {
    ...fake,
    session,
    scanCode: (code) => session.submitInput({ type: 'scan', barcode: parseBarcode(code, TODAY) }),
    enterText: (text) => session.submitInput({ type: 'enterText', text }),
    waitForView: () => new Promise((resolve) => session.subscribe(() => resolve(session.getView()))),
  };
}
