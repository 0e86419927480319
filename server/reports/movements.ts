import type { PostingPayload } from '@dockbeam/core/model/posting';
import type { PostingRecord } from '../postings/posting-store';
import type { MovementRecord } from './movement-store';

/** An entry whose `userId` is not in `userNames` is attributed to the posting's author. */
export function toMovements(
  posting: PostingRecord,
  payload: PostingPayload,
  userNames: Map<string, string>,
): MovementRecord[] {
  const { connectionId, documentId, documentNumber, kind, locationCode, postingDate, erpNumbers } = posting;
  const header = { connectionId, documentId, documentNumber, kind, locationCode, postingDate, erpNumbers };
  const linesById = new Map(payload.lines.map((line) => [line.id, line]));

  return payload.entries.map((entry) => {
    const line = linesById.get(entry.lineId);
    if (!line) throw new Error(`lineId=${entry.lineId} of entry ${entry.id} is not in payload.lines`);
    const { sourceNo, partnerName, itemNo, itemName, variantCode, uom } = line;
    return {
      ...entry,
      ...header,
      ...{ sourceNo, partnerName, itemNo, itemName, variantCode, uom },
      postingId: posting.id,
      postedAt: posting.updatedAt,
      userName: userNames.get(entry.userId) ?? posting.authorName,
    };
  });
}
