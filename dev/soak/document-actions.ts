import { randomUUID } from 'node:crypto';
import { GS } from '@dockbeam/core/barcode/barcode';
import { makeSscc } from '@dockbeam/core/barcode/keys';
import { parseBarcode } from '@dockbeam/core/barcode/parse';
import { localDate, toYymmdd } from '@dockbeam/core/dates';
import { greatest, isPositive, minus, times } from '@dockbeam/core/quantity';
import type { Approver, PostResult } from '../../src/lib/handheld/types/documents';
import type { LineView, WorkInput, WorkSession } from '../../src/lib/work/types';
import { openWorkSession } from '../../src/lib/work/work-session';
import { SUPERVISOR } from '../sample/accounts';
import { EXPIRY_DATE, getGtin, LOT_NOS } from './erp-user-simulator';
import { getApprover, signIn, type User } from './user';

const SUPPLIER_GS1_PREFIX = '9529999';
const SMALLEST_QTY = '0.00001';

let palletSerial = 0;

function createStepInput({ device, simulation }: User, session: WorkSession, { line }: LineView): WorkInput {
  const { currentStep, canIssueSscc } = session.getView();
  const createScan = (raw: string): WorkInput => ({
    type: 'scan',
    barcode: parseBarcode(raw, localDate(device.now())),
  });
  if (currentStep === 'bin') return createScan(line.binCode ?? '');
  if (currentStep === 'pallet') {
    if (canIssueSscc && simulation.random.getBoolean(0.5)) return { type: 'issueSscc' };
    return createScan(`]C100${makeSscc(SUPPLIER_GS1_PREFIX, palletSerial++)}`);
  }
  const lotNo = simulation.random.pickOne(LOT_NOS);
  return createScan(`]C101${getGtin(line.itemNo)}10${lotNo}${GS}17${toYymmdd(EXPIRY_DATE)}`);
}

/** Scans each step that the engine asks for, then types the remainder or a random part of it. */
async function scanEntry(user: User, session: WorkSession, completesLine: boolean): Promise<void> {
  const { random, scanLog } = user.simulation;
  const { document, focus, currentStep, steps } = session.getView();
  const remainder = focus && minus(focus.line.expectedQty, focus.doneQty);
  if (!focus || !currentStep || !remainder || !isPositive(remainder)) return;

  if (currentStep !== 'quantity') {
    const tone = await session.submitInput(createStepInput(user, session, focus));
    return tone === 'good' ? scanEntry(user, session, completesLine) : undefined;
  }
  const qty = completesLine ? remainder : greatest(times(remainder, random.getInteger(600_000) / 1e6), SMALLEST_QTY);
  const lotNo = steps.find(({ step }) => step === 'lot')?.value ?? null;
  await scanLog.recordScan(
    { documentId: document.id, lineId: focus.line.id, lotNo, qty },
    async () => (await session.submitInput({ type: 'enterText', text: qty })) === 'good',
  );
}

async function scanLines(user: User, session: WorkSession): Promise<void> {
  const { random } = user.simulation;
  const completesDocument = random.getBoolean(0.6);
  for (const { line } of session.listLines()) {
    await session.submitInput({ type: 'goToLine', lineId: line.id });
    if (random.getBoolean(0.4)) await scanEntry(user, session, false);
    await scanEntry(user, session, completesDocument);
  }
}

async function deleteEntries(user: User, session: WorkSession, lineIds: string[]): Promise<void> {
  const documentId = session.getView().document.id;
  for (const { capture, canDelete } of session.listEntries()) {
    if (!lineIds.includes(capture.lineId)) continue;
    if (!canDelete) return signIn(user, SUPERVISOR);
    await user.simulation.scanLog.recordDeletion(
      [{ ...capture, documentId }],
      async () => (await session.submitInput({ type: 'deleteCapture', captureId: capture.id })) !== 'bad',
    );
  }
}

async function withSession(user: User, documentId: string, task: (session: WorkSession) => Promise<void>) {
  const { handheld, device } = user;
  const session = await openWorkSession({ handheld, clock: device, generateId: randomUUID, documentId });
  if (!session) return;
  try {
    await task(session);
  } finally {
    await session.close();
  }
}

async function pressPost({ handheld, simulation }: User, documentId: string, approver?: Approver): Promise<PostResult> {
  const submitPost = () => handheld.documents.postDocument(documentId, approver);
  if (!simulation.faults.shouldInject('postPressedTwice')) return submitPost();
  const [result] = await Promise.all([submitPost(), submitPost()]);
  return result.outcome === 'queued' ? submitPost() : result;
}

/** Answers what Post asks. If entries remain unposted, the user's next step returns to the document. */
export async function postDocument(user: User, documentId: string): Promise<void> {
  const result = await pressPost(user, documentId);
  if (result.outcome === 'stale') {
    await user.handheld.documents.acceptChanges(documentId, result.changes);
  } else if (result.outcome === 'overLimit') {
    const lineIds = result.lines.map(({ line }) => line.id);
    await withSession(user, documentId, (session) => deleteEntries(user, session, lineIds));
  } else if (result.outcome === 'needsApproval') {
    await pressPost(user, documentId, getApprover(user));
  }
}

export async function workOnDocument(user: User, documentId: string): Promise<void> {
  const { faults, erpUser, random } = user.simulation;
  await withSession(user, documentId, (session) => scanLines(user, session));

  const changeInErp = () => {
    if (faults.shouldInject('erpQuantityChanged')) erpUser.changeQuantity(documentId);
    if (faults.shouldInject('erpLineClosed')) erpUser.closeLine(documentId);
  };
  // Before Post the handheld finds the change. After it, only the ERP can.
  const changesBeforePost = random.getBoolean(0.5);
  if (changesBeforePost) changeInErp();
  await postDocument(user, documentId);
  if (!changesBeforePost) changeInErp();
}
