import type { Capture } from '@dockbeam/core/model/posting';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LabeledValue } from '../../components/labeled-value';
import { Text } from '../../components/text';
import { formatAmount, formatDate, joinFacts } from '../../lib/format';
import { describeTracking } from './describe-tracking';

const EMPTY_CELL = '–';

/** One entry as a table row. An 18-digit pallet number does not fit in a column, so it goes on a second line. */
export function EntryCells({ capture, uom }: { capture: Capture; uom: string }) {
  const { t } = useTranslation();
  const { binCode, lotNo, expiryDate, palletId, qty, typed } = capture;
  const details = joinFacts(describeTracking({ palletId }), describeTracking({ binCode }), typed && t('review.typed'));
  return (
    <View className="gap-1">
      <View className="flex-row gap-2">
        <View className="flex-[2]">
          <LabeledValue label={t('steps.names.lot')} value={lotNo ?? EMPTY_CELL} />
        </View>
        <View className="flex-[3]">
          <LabeledValue label={t('steps.names.expiry')} value={expiryDate ? formatDate(expiryDate) : EMPTY_CELL} />
        </View>
        <View className="min-w-16 max-w-[40%]">
          <LabeledValue label={t('steps.names.quantity')} value={formatAmount(qty, uom)} tone="info" />
        </View>
      </View>
      {details !== '' && (
        <Text variant="caption" tone="quiet">
          {details}
        </Text>
      )}
    </View>
  );
}
