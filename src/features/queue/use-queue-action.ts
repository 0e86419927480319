import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../components/snackbar';
import { describeError } from '../../lib/describe-error';
import type { QueueAction, QueueRow, ReopenResult } from '../../lib/handheld/types/queue';
import { useHandheld } from '../../lib/runtime';
import { useAction } from '../../lib/use-action';
import { openDocumentReview } from '../documents/open-document';
import { describeOutcome } from './describe-outcome';
import type { QueueSheetRequest } from './queue-sheet';
import { waitForSettledRow } from './wait-for-settled-row';

/** Runs a queue row's action, or opens the sheet that confirms it. */
export function useQueueAction(row: QueueRow, openSheet: (request: QueueSheetRequest) => void) {
  const { t } = useTranslation();
  const handheld = useHandheld();
  const { queue } = handheld;
  const showSnackbar = useSnackbar();

  function handleReopenResult(result: ReopenResult) {
    if (result.outcome !== 'reopened') showSnackbar(describeOutcome(result, row.documentNumber));
    else if (result.documentClosed || result.changes.length > 0) openSheet({ type: 'changes', row, result });
    else openDocumentReview(result.documentId);
  }

  /** A row that fails again looks unchanged, and a posted one moves down the list, so the outcome is announced. */
  function showRetryOutcome(settledRow: QueueRow | undefined) {
    const state = settledRow?.state;
    if (state === 'posted' || state === 'failed')
      showSnackbar(t(`queue.retried.${state}`, { number: row.documentNumber }));
  }

  async function retryPosting() {
    await queue.retryPosting(row.id);
    // Not awaited: offline, the row stays queued indefinitely.
    waitForSettledRow(handheld, row.id).then(showRetryOutcome, (error) => showSnackbar(describeError(error)));
  }

  return useAction(async (action: QueueAction) => {
    switch (action) {
      case 'retry':
        return retryPosting();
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
