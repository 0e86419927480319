import { exceeds } from '@dockbeam/core/quantity';
import { memo } from 'react';
import { View } from 'react-native';
import { StatusPill, type StatusLook } from '../../components/status-pill';
import { Text } from '../../components/text';
import { formatQuantity, joinFacts } from '../../lib/format';
import { i18n } from '../../lib/i18n';
import type { LineStatus, LineView } from '../../lib/work/types';
import { describeTracking } from '../review/describe-tracking';

const STATUS_STYLES: Record<LineStatus | 'over', StatusLook> = {
  open: { signal: 'quiet', icon: 'circle-outline' },
  inProgress: { signal: 'info', icon: 'progress-clock' },
  skipped: { signal: 'warning', icon: 'debug-step-over' },
  complete: { signal: 'good', icon: 'check-circle' },
  over: { signal: 'warning', icon: 'plus-circle' },
  short: { signal: 'warning', icon: 'alert' },
  capped: { signal: 'warning', icon: 'timer-sand' },
  unsupported: { signal: 'bad', icon: 'cancel' },
};

/** Formats done against expected, for example "4/10". */
export function formatLineTotal({ doneQty, line }: Pick<LineView, 'doneQty' | 'line'>) {
  return `${formatQuantity(doneQty)}/${formatQuantity(line.expectedQty)}`;
}

export function formatLineTotalWithUnit(lineView: Pick<LineView, 'doneQty' | 'line'>) {
  return `${formatLineTotal(lineView)} ${lineView.line.uom}`;
}

/** The lots that the ERP has chosen for `line`, for example "Lot L1, L2". Empty if there are none. */
export function describeAssignedLots(line: LineView['line']) {
  return describeTracking({ lotNo: line.assignedLots.map(({ lotNo }) => lotNo).join(', ') });
}

/** A line's item, status and total, as listed in the Lines sheet and in Review. */
export const LineSummary = memo(function LineSummary({ lineView }: { lineView: LineView }) {
  const { line, index, doneQty, shortReason } = lineView;
  const status = lineView.status === 'complete' && exceeds(doneQty, line.expectedQty) ? 'over' : lineView.status;
  const statusLabel = joinFacts(
    i18n.t(`steps.lineStatus.${status}`),
    shortReason && i18n.t(`steps.shortReasons.${shortReason}`),
  );
  return (
    <View className="gap-1">
      <Text variant="title">{line.itemName}</Text>
      <Text variant="caption" tone="quiet">
        {joinFacts(
          i18n.t('steps.lineNumber', { position: index + 1 }),
          line.itemNo,
          line.variantCode,
          describeTracking({ binCode: line.binCode }),
          describeAssignedLots(line),
        )}
      </Text>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <StatusPill {...STATUS_STYLES[status]} label={statusLabel} />
        <Text variant="titleLarge">{formatLineTotalWithUnit(lineView)}</Text>
      </View>
      {line.unsupported && (
        <Text variant="bodySmall" tone="quiet">
          {i18n.t(`feedback.lineUnsupported.${line.unsupported}`)}
        </Text>
      )}
    </View>
  );
});
