import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/card';
import { CardList } from '../../components/card-list';
import { ConfirmSheet } from '../../components/confirm-sheet';
import { Loaded } from '../../components/loaded';
import { Sheet } from '../../components/sheet';
import { useSnackbar } from '../../components/snackbar';
import { Text } from '../../components/text';
import { joinFacts } from '../../lib/format';
import type { QueueRow, ReopenResult } from '../../lib/handheld/types/queue';
import { useHandheld } from '../../lib/runtime';
import { useQuery } from '../../lib/use-query';
import { openDocumentReview } from '../documents/open-document';
import { ChangesSheet } from '../review/changes-sheet';
import { EntryCells } from '../review/entry-cells';
import { ApproverSheet } from '../session/approver-sheet';
import { describeOutcome } from './describe-outcome';

export type QueueSheetRequest =
  | { type: 'entries' | 'discard' | 'writeOff' | 'approve'; row: QueueRow }
  | { type: 'changes'; row: QueueRow; result: Extract<ReopenResult, { outcome: 'reopened' }> };

export function QueueSheet({ request, onClose }: { request: QueueSheetRequest; onClose: () => void }) {
  const { t } = useTranslation();
  const { queue } = useHandheld();
  const showSnackbar = useSnackbar();
  const { row } = request;
  const number = row.documentNumber;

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
          onConfirm={() => queue.writeOffEntries(row.id)}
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

function EntriesSheet({ row, onClose }: { row: QueueRow; onClose: () => void }) {
  const { t } = useTranslation();
  const entriesQuery = useQuery(useCallback((handheld) => handheld.queue.listEntries(row.id), [row.id]));
  return (
    <Sheet holdsList title={t('queue.entriesTitle', { number: row.documentNumber })} onClose={onClose}>
      <Loaded query={entriesQuery}>
        {(entries) => (
          <CardList
            data={entries}
            keyExtractor={(entry) => entry.capture.id}
            renderItem={({ capture, line }) => (
              <Card className="gap-1 p-3">
                <Text variant="title">{joinFacts(line.itemNo, line.itemName)}</Text>
                <EntryCells capture={capture} uom={line.uom} />
              </Card>
            )}
          />
        )}
      </Loaded>
    </Sheet>
  );
}
