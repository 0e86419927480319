import type { StockOption } from '@dockbeam/core/engine/stock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/card';
import { StatusPill, type StatusLook } from '../../components/status-pill';
import { Text } from '../../components/text';
import { formatTrackingField, type TrackingField } from '../review/describe-tracking';
import { TrackingFields } from '../review/tracking-fields';

const RESTRICTION_STYLES = {
  blocked: { signal: 'bad', icon: 'cancel' },
  expired: { signal: 'bad', icon: 'calendar-alert' },
  otherBin: { signal: 'warning', icon: 'map-marker-off' },
} satisfies Record<string, StatusLook>;

interface StockCardProps {
  /** Defaults to the first of `fields`. */
  title?: string;
  fields: TrackingField[];
  amount: string;
  restriction: StockOption['restriction'];
  testID: string;
  onPress?: () => void;
}

export function StockCard({ title, fields, amount, restriction, ...cardProps }: StockCardProps) {
  const { t } = useTranslation();
  const [firstField, ...otherFields] = fields;
  return (
    <Card className="min-h-14 justify-center gap-1 p-3" {...cardProps}>
      <View className="flex-row gap-3">
        <Text variant="title" className="flex-1">
          {title || (firstField && formatTrackingField(firstField))}
        </Text>
        <Text variant="title" className="max-w-[50%] text-right">
          {amount}
        </Text>
      </View>
      <TrackingFields fields={title ? fields : otherFields} />
      {restriction && (
        <StatusPill {...RESTRICTION_STYLES[restriction]} label={t(`steps.restrictions.${restriction}`)} />
      )}
    </Card>
  );
}
