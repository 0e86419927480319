import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/card';
import { StatusPill } from '../../components/status-pill';
import { Text } from '../../components/text';
import { formatAmount } from '../../lib/format';
import type { StockOption } from '../../lib/work/types';
import { TrackingFields } from '../review/tracking-fields';

interface StockOptionCardProps {
  option: StockOption;
  uom: string;
  onPress?: () => void;
}

export function StockOptionCard({ option, uom, onPress }: StockOptionCardProps) {
  const { t } = useTranslation();
  return (
    <Card testID="stock-option" className="min-h-14 gap-2 p-3" onPress={onPress}>
      <View className="flex-row items-center gap-2">
        <TrackingFields tracking={option} />
        <Text variant="title">{formatAmount(option.qty, uom)}</Text>
      </View>
      {option.restriction && (
        <StatusPill signal="warning" icon="cancel" label={t(`steps.restrictions.${option.restriction}`)} />
      )}
    </Card>
  );
}
