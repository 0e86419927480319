import { DOCUMENT_KINDS } from '@dockbeam/core/model/document';
import { ApiError } from '../../src/lib/handheld/api/api-error';
import type { DocumentSummary } from '../../src/lib/handheld/types/documents';
import type { Handheld } from '../../src/lib/handheld/types/handheld';
import { OPERATOR, SUPERVISOR } from '../sample/accounts';
import { postDocument, workOnDocument } from './document-actions';
import { runRandomAction } from './queue-actions';
import { DiskFullError, type SimulatedDevice } from './simulated-device';
import type { Simulation } from './simulation';
import { isSupervisor, signIn, type User } from './user';

const MAX_QUEUED_COUNT = 3;
const MAX_PAUSE_MS = 3_000;
const SUPERVISOR_PROBABILITY = 0.2;
const RECENT_DOCUMENT_COUNT = 50;

const listDocuments = async ({ documents }: Handheld) =>
  (await Promise.all(DOCUMENT_KINDS.map(documents.listByKind))).flat();

/** Everything on a handheld that has not reached the ERP and has not been deleted. */
export async function listOutstandingWork(handheld: Handheld) {
  // Rows are read first, because a void moves entries from a row to a document.
  const rows = (await handheld.queue.listRows()).filter(({ state }) => state !== 'posted');
  const startedDocuments = (await listDocuments(handheld)).filter(({ status }) => status === 'inProgress');
  return { rows, startedDocuments };
}

/** A user normally avoids a document that a colleague has started since their list was current. */
function pickDocument({ faults, erpUser, random, startedDocumentIds }: Simulation, documents: DocumentSummary[]) {
  const sharesDocument = faults.shouldInject('sameDocument');
  const recentIds = new Set(startedDocumentIds.slice(sharesDocument ? -10 : -RECENT_DOCUMENT_COUNT));
  return random.pickOne(
    documents.filter(
      ({ id, status }) => status === 'open' && erpUser.isDocumentOpen(id) && recentIds.has(id) === sharesDocument,
    ),
  );
}

async function startDocument(user: User, documents: DocumentSummary[]) {
  const { device, handheld, simulation } = user;
  const { faults, random, startedDocumentIds } = simulation;
  device.injectFaults();
  if (faults.shouldInject('sessionExpired')) await device.network.expireSession();
  if (random.getBoolean(0.02)) await handheld.documents.refreshDocuments();
  if (random.getBoolean(0.25)) {
    // The refresh that this starts overlaps the scans.
    const stopPolling = handheld.documents.startPolling();
    stopPolling();
  }

  const document = pickDocument(simulation, documents);
  if (!document) return;
  startedDocumentIds.push(document.id);
  await workOnDocument(user, document.id);
}

/** Mostly a row that requires user action, and sometimes a queued one to withdraw. */
async function pickRow({ handheld, simulation: { random } }: User) {
  const includesQueued = random.getBoolean(0.05);
  if (handheld.getStatus().actionRequiredCount === 0 && !includesQueued) return undefined;
  const rows = await handheld.queue.listRows();
  return random.pickOne(
    rows.filter(({ actions, state }) => actions.length > 0 && (includesQueued || state !== 'queued')),
  );
}

async function runUserAction(user: User) {
  const { handheld, simulation } = user;
  const { random } = simulation;
  const { account, queuedCount } = handheld.getStatus();
  const isShiftChange = random.getBoolean(0.01);
  if (!account || isShiftChange) return signIn(user, random.getBoolean(SUPERVISOR_PROBABILITY) ? SUPERVISOR : OPERATOR);

  const row = random.getBoolean(0.3) && (await pickRow(user));
  if (row) return runRandomAction(user, row);
  if (queuedCount >= MAX_QUEUED_COUNT) return;
  const documents = await listDocuments(handheld);
  const startedDocument = random.pickOne(documents.filter(({ status }) => status === 'inProgress'));
  return startedDocument ? postDocument(user, startedDocument.id) : startDocument(user, documents);
}

/** A supervisor resolves what is left. Returns true if there was nothing. */
async function finishWork(user: User): Promise<boolean> {
  const { handheld, simulation } = user;
  if (!isSupervisor(user)) await signIn(user, SUPERVISOR);
  await handheld.queue.refreshQueue();
  const { rows, startedDocuments } = await listOutstandingWork(handheld);
  const row = simulation.random.pickOne(rows.filter(({ actions, state }) => actions.length > 0 && state !== 'queued'));
  if (row) await runRandomAction(user, row);
  for (const { id } of startedDocuments) await postDocument(user, id);
  return isSupervisor(user) && rows.length + startedDocuments.length === 0;
}

/** Resolves to null after a crash, or after an error that a screen would show. */
async function runStep<Result>(simulation: Simulation, device: SimulatedDevice, step: (user: User) => Promise<Result>) {
  await simulation.clock.sleep(simulation.random.getInteger(MAX_PAUSE_MS));
  try {
    return await device.runInApp((handheld) => step({ simulation, device, handheld }));
  } catch (error) {
    if (!(error instanceof ApiError || error instanceof DiskFullError)) simulation.unexpectedErrors.push(error);
    return null;
  }
}

export const runWorkStep = (simulation: Simulation, device: SimulatedDevice) =>
  runStep(simulation, device, runUserAction);
export const runFinishStep = (simulation: Simulation, device: SimulatedDevice) =>
  runStep(simulation, device, finishWork);
