import type { PostedEntry } from '@dockbeam/core/api/documents';
import { LIMITS } from '@dockbeam/core/limits';
import { captureSchema } from '@dockbeam/core/model/posting';
import type { Stores } from '../store';

/** The latest entries posted on the document, oldest first. */
export async function listPostedEntries(
  stores: Stores,
  connectionId: string,
  documentId: string,
): Promise<PostedEntry[]> {
  const movements = await stores.movements.find(connectionId, { documentId }, LIMITS.entriesPerPosting);
  return movements.reverse().map((movement) => ({
    ...captureSchema.parse(movement),
    userName: movement.userName,
    postedAt: movement.postedAt.toISOString(),
  }));
}
