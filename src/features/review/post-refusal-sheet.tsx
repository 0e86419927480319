import type { LineTotal } from '@dockbeam/core/rules/line-totals';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { Notice } from '../../components/notice';
import { Sheet } from '../../components/sheet';
import { Text } from '../../components/text';
import { TruncatedList } from '../../components/truncated-list';
import { formatAmount } from '../../lib/format';
import type { Approver, PostResult } from '../../lib/handheld/types/documents';
import type { DocumentHeader } from '../../lib/handheld/types/work-store';
import { ApproverSheet } from '../session/approver-sheet';
import { formatLineTotalWithUnit } from '../steps/line-summary';
import { ChangesSheet } from './changes-sheet';

export type PostRefusal = Exclude<PostResult, { outcome: 'queued' | 'nothingToPost' }>;

interface PostRefusalSheetProps {
  document: DocumentHeader;
  refusal: PostRefusal;
  onApprove: (approver: Approver) => Promise<void>;
  onClose: () => void;
}

/** Explains why Post queued nothing, and offers the next step. */
export function PostRefusalSheet({ document, refusal, onApprove, onClose }: PostRefusalSheetProps) {
  const { t } = useTranslation();

  switch (refusal.outcome) {
    case 'stale':
      return (
        <ChangesSheet
          documentId={document.id}
          documentNumber={document.number}
          documentClosed={refusal.documentClosed}
          changes={refusal.changes}
          onAccepted={() => {
            if (refusal.documentClosed) router.dismissTo('/queue');
          }}
          onClose={onClose}
        />
      );
    case 'needsApproval':
      return (
        <ApproverSheet
          title={t('review.partial.title', { number: document.number })}
          message={t('review.partial.message')}
          onApprove={onApprove}
          onClose={onClose}
        >
          <OpenLines lineTotals={refusal.openLines} />
        </ApproverSheet>
      );
    case 'mustShipComplete':
      return (
        <ExplanationSheet message={t('review.blocked.mustShipComplete')} onClose={onClose}>
          <OpenLines lineTotals={refusal.openLines} />
        </ExplanationSheet>
      );
    case 'overLimit':
      return (
        <ExplanationSheet message={t('review.blocked.overLimit')} onClose={onClose}>
          <TruncatedList
            items={refusal.lines}
            renderItem={({ line, capturedQty, limit }) => (
              <Notice
                key={line.id}
                signal="bad"
                text={t('review.blocked.overLimitLine', {
                  itemName: line.itemName,
                  captured: formatAmount(capturedQty, line.uom),
                  limit: formatAmount(limit, line.uom),
                })}
              />
            )}
          />
        </ExplanationSheet>
      );
    case 'palletTaken':
      return (
        <ExplanationSheet message={t('review.blocked.palletTaken')} onClose={onClose}>
          <TruncatedList
            items={refusal.pallets}
            renderItem={({ palletId, userName }, index) => (
              <Notice key={index} signal="bad" text={t('feedback.palletPosted', { palletId, userName })} />
            )}
          />
        </ExplanationSheet>
      );
  }
}

function ExplanationSheet({
  message,
  children,
  onClose,
}: {
  message: string;
  children: ReactNode;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('review.blocked.title')}
      onClose={onClose}
      actions={<Button label={t('review.changed.action')} onPress={onClose} />}
    >
      <Text tone="quiet">{message}</Text>
      {children}
    </Sheet>
  );
}

function OpenLines({ lineTotals }: { lineTotals: LineTotal[] }) {
  return (
    <TruncatedList
      items={lineTotals}
      renderItem={({ line, capturedQty }) => (
        <Card key={line.id} className="flex-row items-center gap-3 p-3">
          <Text variant="label" className="flex-1">
            {line.itemName}
          </Text>
          <Text variant="title" tone="warning">
            {formatLineTotalWithUnit({ line, doneQty: capturedQty })}
          </Text>
        </Card>
      )}
    />
  );
}
