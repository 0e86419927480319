import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/card';
import { Text } from '../../components/text';
import { joinFacts } from '../../lib/format';
import { formatLineTotal } from './line-summary';
import { useWorkView } from './steps-slice';

/** Totals longer than this, such as "1250.5/2000", use the next smaller type size. */
const LONG_TOTAL_LENGTH = 8;

function selectTotalVariant(total: string, isCompact: boolean) {
  if (total.length > LONG_TOTAL_LENGTH) return isCompact ? 'headlineLarge' : 'display';
  return isCompact ? 'display' : 'displayLarge';
}

/** The line in focus: its item, its bin, and done against expected. */
export const LineCard = memo(function LineCard({ isCompact }: { isCompact: boolean }) {
  const { t } = useTranslation();
  const focus = useWorkView((view) => view.focus);
  const lineCount = useWorkView((view) => view.lineCount);
  if (!focus) return null;
  const { line } = focus;
  const total = formatLineTotal(focus);

  return (
    <Card testID="line-card" className={isCompact ? 'px-3 pt-1.5' : 'gap-1 px-4 pb-2 pt-3'}>
      <Text variant={isCompact ? 'title' : 'headline'} numberOfLines={isCompact ? 1 : 2}>
        {line.itemName}
      </Text>
      <Text variant={isCompact ? 'caption' : 'label'} tone="quiet" numberOfLines={2}>
        {joinFacts(
          line.itemNo,
          line.variantCode,
          line.toBinCode && t('steps.toBin', { binCode: line.toBinCode }),
          t('steps.linePosition', { position: focus.index + 1, lineCount }),
        )}
      </Text>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        {/* Not nested Text: Android would give the whole line the smaller line height and clip the total. */}
        <View className="max-w-full flex-row items-baseline gap-1">
          <Text
            className="shrink"
            variant={selectTotalVariant(total, isCompact)}
            tone={focus.status === 'complete' ? 'good' : 'plain'}
          >
            {total}
          </Text>
          <Text variant="label" tone="quiet">
            {line.uom}
          </Text>
        </View>
        {line.binCode !== null && (
          <Text
            variant={isCompact ? 'title' : 'titleLarge'}
            tone="info"
            className="overflow-hidden rounded-input bg-primary-container px-2 py-1"
          >
            {`${t('steps.names.bin')} ${line.binCode}`}
          </Text>
        )}
      </View>
    </Card>
  );
});
