import { formatAmount } from '../../lib/format';
import type { StockOption } from '../../lib/work/types';
import { StockCard } from '../lookup/stock-card';
import { listTrackingFields } from '../review/describe-tracking';

interface StockOptionCardProps {
  option: StockOption;
  uom: string;
  onPress?: () => void;
}

export function StockOptionCard({ option, uom, onPress }: StockOptionCardProps) {
  return (
    <StockCard
      testID="stock-option"
      fields={listTrackingFields(option)}
      amount={formatAmount(option.qty, uom)}
      restriction={option.restriction}
      onPress={onPress}
    />
  );
}
