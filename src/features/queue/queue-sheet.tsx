import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/confirm-sheet';
import { useSnackbar } from '../../components/snackbar';
import type { QueueRow, ReopenResult } from '../../lib/handheld/types/queue';
import { useHandheld } from '../../lib/runtime';
import { openDocumentReview } from '../documents/open-document';
import { ChangesSheet } from '../review/changes-sheet';
import { ApproverSheet } from '../session/approver-sheet';
import { describeOutcome } from './describe-outcome';
import { EntriesSheet } from './entries-sheet';

export type QueueSheetRequest =
  | { type: 'entries' | 'discard' | 'writeOff' | 'approve'; row: QueueRow }
  | { type: 'changes'; row: QueueRow; result: Extract<ReopenResult, { outcome: 'reopened' }> };

export function QueueSheet({ request, onClose }: { request: QueueSheetRequest; onClose: () => void }) {
  const { t } = useTranslation();
  const { queue } = useHandheld();
  const showSnackbar = useSnackbar();
  const { row } = request;
  const number = row.documentNumber;

  async function writeOffEntries() {
    await queue.writeOffEntries(row.id);
    showSnackbar(t('queue.outcomes.writtenOff', { number }));
  }

  switch (request.type) {
    case 'entries':
      return <EntriesSheet row={row} onClose={onClose} />;
    case 'discard':
      return (
        <ConfirmSheet
          danger
          title={t('queue.discard.title', { number })}
          message={t('queue.discard.message', { count: row.entryCount })}
          confirmLabel={t('queue.discard.action')}
          onConfirm={async () => showSnackbar(describeOutcome(await queue.discardPosting(row.id), number))}
          onClose={onClose}
        />
      );
    case 'writeOff':
      return (
        <ConfirmSheet
          danger
          title={t('queue.writeOff.title', { number })}
          message={t('queue.writeOff.message', { count: row.entryCount })}
          confirmLabel={t('queue.actions.writeOff')}
          onConfirm={writeOffEntries}
          onClose={onClose}
        />
      );
    case 'approve':
      return (
        <ApproverSheet
          title={t('review.partial.title', { number })}
          message={t('review.partial.message')}
          onApprove={(approver) => queue.approvePosting(row.id, approver)}
          onClose={onClose}
        />
      );
    case 'changes':
      return (
        <ChangesSheet
          documentId={request.result.documentId}
          documentNumber={number}
          documentClosed={request.result.documentClosed}
          changes={request.result.changes}
          onAccepted={() => {
            if (!request.result.documentClosed) openDocumentReview(request.result.documentId);
          }}
          onClose={onClose}
        />
      );
  }
}
