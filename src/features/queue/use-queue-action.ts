import { useSnackbar } from '../../components/snackbar';
import type { QueueAction, QueueRow, ReopenResult } from '../../lib/handheld/types/queue';
import { useHandheld } from '../../lib/runtime';
import { useAction } from '../../lib/use-action';
import { openDocumentReview } from '../documents/open-document';
import { describeOutcome } from './describe-outcome';
import type { QueueSheetRequest } from './queue-sheet';

/** Runs a queue row's action, or opens the sheet that confirms it. */
export function useQueueAction(row: QueueRow, openSheet: (request: QueueSheetRequest) => void) {
  const { queue } = useHandheld();
  const showSnackbar = useSnackbar();

  function handleReopenResult(result: ReopenResult) {
    if (result.outcome !== 'reopened') showSnackbar(describeOutcome(result, row.documentNumber));
    else if (result.documentClosed || result.changes.length > 0) openSheet({ type: 'changes', row, result });
    else openDocumentReview(result.documentId);
  }

  return useAction(async (action: QueueAction) => {
    switch (action) {
      case 'retry':
        return queue.retryPosting(row.id);
      case 'withdraw':
        await queue.withdrawPosting(row.id);
        return openDocumentReview(row.documentId);
      case 'edit':
        return handleReopenResult(await queue.editPosting(row.id));
      case 'review':
        return handleReopenResult(await queue.reviewPosting(row.id));
      default:
        return openSheet({ type: action, row });
    }
  });
}
