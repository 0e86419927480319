import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { abbreviatePalletId, formatAmount, joinFacts } from '../../lib/format';
import type { WorkView } from '../../lib/work/types';
import { describeTracking } from '../review/describe-tracking';
import { PrintLabelButton } from './print-label-button';
import { useWorkView } from './steps-slice';
import { ToolbarButton } from './toolbar-button';
import { ViewText } from './view-text';
import { useWorkSession } from './work-session-context';

function selectTitle({ lastEntry }: WorkView) {
  const amounts = lastEntry.map(({ capture, line }) => formatAmount(capture.qty, line.uom));
  return joinFacts(amounts.join(' + '), lastEntry[0]?.line.itemName);
}

function selectTracking({ lastEntry: [firstEntry] }: WorkView) {
  if (!firstEntry) return null;
  const { lotNo, expiryDate, palletId } = firstEntry.capture;
  // A narrow screen has no room for all three, and the pallet identifies an entry better than its date.
  return describeTracking(palletId ? { lotNo, palletId: abbreviatePalletId(palletId) } : { lotNo, expiryDate });
}

function selectHasTracking({ lastEntry: [firstEntry] }: WorkView) {
  return Boolean(firstEntry?.capture.lotNo ?? firstEntry?.capture.expiryDate ?? firstEntry?.capture.palletId);
}

export const LastEntry = memo(function LastEntry() {
  const { t } = useTranslation();
  const { submitInput } = useWorkSession();
  const hasEntry = useWorkView((view) => view.lastEntry.length > 0);
  const hasTracking = useWorkView(selectHasTracking);
  const canUndo = useWorkView((view) => view.lastEntry[0]?.canDelete);
  const outputEntry = useWorkView((view) => (view.document.kind === 'output' ? view.lastEntry[0] : undefined));
  if (!hasEntry) return null;

  return (
    <View testID="last-entry" className="min-h-14 flex-row items-center rounded-card bg-surface-container pl-3 pr-1">
      <View className="flex-1">
        <ViewText selectText={selectTitle} variant="label" numberOfLines={1} />
        {hasTracking && <ViewText selectText={selectTracking} variant="caption" tone="quiet" />}
      </View>
      {outputEntry && <PrintLabelButton entry={outputEntry} />}
      {canUndo && <ToolbarButton icon="undo" label={t('steps.undo')} onPress={() => submitInput({ type: 'undo' })} />}
    </View>
  );
});
