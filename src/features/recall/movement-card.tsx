import type { Movement } from '@dockbeam/core/api/reports';
import { useTranslation } from 'react-i18next';
import { ReportCard } from '../../components/report-card';
import { formatAmount, joinFacts } from '../../lib/format';
import { describeTracking } from '../review/describe-tracking';
import { getOrderNumber, getPartnerName } from './trace-report';

export function MovementCard({ movement }: { movement: Movement }) {
  const { t } = useTranslation();
  const { kind, qty, uom, itemNo, itemName } = movement;
  return (
    <ReportCard
      posting={movement}
      title={t(`recall.movements.${kind}`, { partner: getPartnerName(movement), order: getOrderNumber(movement) })}
      subtitle={joinFacts(formatAmount(qty, uom), itemName)}
      details={joinFacts(itemNo, describeTracking(movement))}
    />
  );
}
