import { memo } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/card';
import { Text } from '../../components/text';
import { joinFacts } from '../../lib/format';
import { i18n } from '../../lib/i18n';
import type { WorkView } from '../../lib/work/types';
import { describeTracking } from '../review/describe-tracking';
import { describeAssignedLots, formatLineTotal } from './line-summary';
import { useWorkView } from './steps-slice';
import { ViewText } from './view-text';

/** Totals longer than this, such as "1250.5/2000", use the next smaller type size. */
const LONG_TOTAL_LENGTH = 8;

const selectTotal = ({ focus }: WorkView) => (focus ? formatLineTotal(focus) : '');

function getTotalVariant(total: string, isCompact: boolean) {
  if (total.length > LONG_TOTAL_LENGTH) return isCompact ? 'headlineLarge' : 'display';
  return isCompact ? 'display' : 'displayLarge';
}

function selectLineDetails({ focus, lineCount }: WorkView) {
  if (!focus) return null;
  const { itemNo, variantCode, toBinCode } = focus.line;
  return joinFacts(
    itemNo,
    variantCode,
    describeAssignedLots(focus.line),
    toBinCode && i18n.t('steps.toBin', { binCode: toBinCode }),
    i18n.t('steps.linePosition', { position: focus.index + 1, lineCount }),
  );
}

/** The line in focus: its item, its bin, and done against expected. */
export const LineCard = memo(function LineCard({ isCompact }: { isCompact: boolean }) {
  return (
    <Card testID="line-card" className={isCompact ? 'px-3 pt-1.5' : 'gap-1 px-4 pb-2 pt-3'}>
      <ViewText
        selectText={(view) => view.focus?.line.itemName}
        variant={isCompact ? 'title' : 'headline'}
        numberOfLines={isCompact ? 1 : 2}
      />
      <ViewText selectText={selectLineDetails} variant={isCompact ? 'caption' : 'label'} tone="quiet" />
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        {/* Not nested Text: Android would give the whole line the smaller line height and clip the total. */}
        <View className="max-w-full flex-row items-baseline gap-1">
          <LineTotal isCompact={isCompact} />
          <ViewText selectText={(view) => view.focus?.line.uom} variant="label" tone="quiet" />
        </View>
        <LineBin isCompact={isCompact} />
      </View>
    </Card>
  );
});

function LineTotal({ isCompact }: { isCompact: boolean }) {
  const variant = useWorkView((view) => getTotalVariant(selectTotal(view), isCompact));
  const isComplete = useWorkView((view) => view.focus?.status === 'complete');
  return (
    <ViewText selectText={selectTotal} className="shrink" variant={variant} tone={isComplete ? 'good' : 'plain'} />
  );
}

function LineBin({ isCompact }: { isCompact: boolean }) {
  const binCode = useWorkView((view) => view.focus?.line.binCode);
  if (!binCode) return null;
  return (
    <Text
      variant={isCompact ? 'title' : 'titleLarge'}
      tone="info"
      className="overflow-hidden rounded-input bg-primary-container px-2 py-1"
    >
      {describeTracking({ binCode })}
    </Text>
  );
}
