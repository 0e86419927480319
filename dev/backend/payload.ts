import { randomUUID } from 'node:crypto';
import { localDate } from '@dockbeam/core/dates';
import type { WorkDocument } from '@dockbeam/core/model/document';
import type { Capture, PostingPayload } from '@dockbeam/core/model/posting';

/** A payload made without a handheld. An entry defaults to a quantity of 1 on the document's first line. */
export function buildPayload(
  document: WorkDocument,
  entries: Partial<Capture>[],
  { connectionId, userId, deviceId }: { connectionId: string; userId: string; deviceId: string },
  now: Date,
): PostingPayload {
  const captures = entries.map((entry): Capture => ({
    id: randomUUID(),
    lineId: document.lines[0]!.id,
    binCode: null,
    lotNo: null,
    expiryDate: null,
    palletId: null,
    qty: '1',
    scannedAt: now.toISOString(),
    scanDate: localDate(now),
    userId,
    deviceId,
    typed: false,
    perUnit: false,
    splitFrom: null,
    ...entry,
  }));
  const lineIds = new Set(captures.map(({ lineId }) => lineId));
  return {
    version: 1,
    connectionId,
    documentId: document.id,
    documentNumber: document.number,
    kind: document.kind,
    locationCode: document.locationCode,
    partnerName: document.partnerName,
    authorId: userId,
    deviceId,
    createdAt: now.toISOString(),
    postingDate: localDate(now),
    lines: document.lines.filter(({ id }) => lineIds.has(id)),
    entries: captures,
    shorts: [],
  };
}
