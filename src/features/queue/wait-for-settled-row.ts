import type { Handheld } from '../../lib/handheld/types/handheld';
import type { QueueRow } from '../../lib/handheld/types/queue';

/** Resolves with the row once it is neither queued nor being sent, or with undefined once it has left the queue. */
export function waitForSettledRow({ queue, subscribe }: Handheld, rowId: string): Promise<QueueRow | undefined> {
  let unsubscribe: () => void;
  return new Promise<QueueRow | undefined>((resolve, reject) => {
    function checkRow() {
      queue.listRows().then((rows) => {
        const row = rows.find(({ id }) => id === rowId);
        if (row?.state !== 'queued' && row?.state !== 'sending') resolve(row);
      }, reject);
    }
    unsubscribe = subscribe('queue', checkRow);
    checkRow();
  }).finally(() => unsubscribe());
}
