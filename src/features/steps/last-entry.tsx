import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/text';
import { formatAmount, joinFacts } from '../../lib/format';
import { describeTracking } from '../review/describe-tracking';
import { PrintLabelButton } from './print-label-button';
import { useWorkView } from './steps-slice';
import { ToolbarButton } from './toolbar-button';
import { useWorkSession } from './work-session-context';

export const LastEntry = memo(function LastEntry() {
  const { t } = useTranslation();
  const { submitInput } = useWorkSession();
  const entries = useWorkView((view) => view.lastEntry);
  const isOutput = useWorkView((view) => view.document.kind === 'output');
  const undoEntry = useCallback(() => submitInput({ type: 'undo' }), [submitInput]);
  const [firstEntry] = entries;
  if (!firstEntry) return null;

  const { lotNo, expiryDate, palletId } = firstEntry.capture;
  const amounts = entries.map(({ capture, line }) => formatAmount(capture.qty, line.uom)).join(' + ');
  return (
    <View testID="last-entry" className="min-h-14 flex-row items-center rounded-card bg-surface-container pl-3 pr-1">
      <View className="flex-1">
        <Text variant="label" numberOfLines={1}>
          {joinFacts(amounts, firstEntry.line.itemName)}
        </Text>
        <Text variant="caption" tone="quiet" numberOfLines={2}>
          {describeTracking({ lotNo, expiryDate, palletId }) || firstEntry.line.itemNo}
        </Text>
      </View>
      {isOutput && <PrintLabelButton entry={firstEntry} />}
      {firstEntry.canDelete && <ToolbarButton icon="undo" label={t('steps.undo')} onPress={undoEntry} />}
    </View>
  );
});
