import type { DocLine } from '@dockbeam/core/model/document';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/card';
import { ConfirmSheet } from '../../components/confirm-sheet';
import { LabeledValue } from '../../components/labeled-value';
import { Notice } from '../../components/notice';
import { Text } from '../../components/text';
import { TruncatedList } from '../../components/truncated-list';
import { formatAmount, joinFacts } from '../../lib/format';
import type { LineChange } from '../../lib/handheld/types/documents';
import { useHandheld } from '../../lib/runtime';
import { describeTracking } from './describe-tracking';

interface ChangesSheetProps {
  documentId: string;
  documentNumber: string;
  documentClosed: boolean;
  changes: LineChange[];
  onAccepted: () => void;
  onClose: () => void;
}

/** The stale-data review: each changed line as the user saw it and as the ERP has it now. */
export function ChangesSheet(props: ChangesSheetProps) {
  const { documentId, documentNumber, documentClosed, changes, onAccepted, onClose } = props;
  const { t } = useTranslation();
  const { documents } = useHandheld();
  const textKey = documentClosed ? 'review.closed' : 'review.changed';

  async function acceptChanges() {
    await documents.acceptChanges(documentId, changes);
    onAccepted();
  }

  return (
    <ConfirmSheet
      title={t(`${textKey}.title`, { number: documentNumber })}
      message={t(`${textKey}.message`)}
      confirmLabel={t(`${textKey}.action`)}
      onConfirm={acceptChanges}
      onClose={onClose}
    >
      <TruncatedList
        items={changes}
        renderItem={(change) => <LineChangeCard key={change.before.id} change={change} />}
      />
    </ConfirmSheet>
  );
}

function LineChangeCard({ change: { before, after, capturedQty, postedByOthers } }: { change: LineChange }) {
  const { t } = useTranslation();
  const hasItemChanged = after !== null && (after.itemNo !== before.itemNo || after.variantCode !== before.variantCode);

  function describeLine(line: DocLine) {
    const amount = formatAmount(line.expectedQty, line.uom);
    return hasItemChanged ? joinFacts(amount, line.itemNo, line.variantCode) : amount;
  }

  return (
    <Card className="gap-2 p-3">
      <Text variant="title">{joinFacts(before.itemNo, before.itemName)}</Text>
      <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-1">
        <LabeledValue label={t('review.changed.before')} value={describeLine(before)} />
        <LabeledValue
          label={t('review.changed.after')}
          value={after ? describeLine(after) : t('review.changed.lineClosed')}
          tone="bad"
        />
        <LabeledValue label={t('review.captured')} value={formatAmount(capturedQty, before.uom)} />
      </View>
      <TruncatedList
        items={postedByOthers}
        renderItem={(entry) => (
          <Notice
            key={entry.id}
            signal="warning"
            icon="account-check"
            text={joinFacts(
              t('review.changed.postedBy', { name: entry.userName, amount: formatAmount(entry.qty, before.uom) }),
              describeTracking(entry),
            )}
          />
        )}
      />
    </Card>
  );
}
