import type { PostingPayload } from '@dockbeam/core/model/posting';
import { indexLines } from '../documents/lines';
import type { QueueEntry } from '../types/queue';
import type { DocumentHeader } from '../types/work-store';

export const getPayloadHeader = (payload: PostingPayload): DocumentHeader => ({
  id: payload.documentId,
  kind: payload.kind,
  number: payload.documentNumber,
  partnerName: payload.partnerName,
  locationCode: payload.locationCode,
});

export const toPayloadFields = ({ id, kind, number, partnerName, locationCode }: DocumentHeader) => ({
  documentId: id,
  documentNumber: number,
  kind,
  partnerName,
  locationCode,
});

export function listPayloadEntries({ lines, entries }: PostingPayload): QueueEntry[] {
  const linesById = indexLines(lines);
  return entries.map((capture) => {
    const line = linesById.get(capture.lineId);
    if (!line) throw new Error(`lineId=${capture.lineId} of entry ${capture.id} is not in payload.lines`);
    return { capture, line };
  });
}
