import type { Movement } from '@dockbeam/core/api/reports';
import { useTranslation } from 'react-i18next';
import { ReportCard } from '../../components/report-card';
import { formatAmount, formatDate, joinFacts } from '../../lib/format';
import { getOrderNumber, getPartnerName } from './trace-report';

export function MovementCard({ movement }: { movement: Movement }) {
  const { t } = useTranslation();
  const { kind, qty, uom, itemNo, itemName, lotNo, expiryDate, palletId } = movement;
  return (
    <ReportCard
      posting={movement}
      title={t(`recall.movements.${kind}`, { partner: getPartnerName(movement), order: getOrderNumber(movement) })}
      subtitle={joinFacts(formatAmount(qty, uom), itemName)}
      details={joinFacts(
        itemNo,
        lotNo && t('recall.codes.lot', { code: lotNo }),
        expiryDate && t('recall.expires', { date: formatDate(expiryDate) }),
        palletId && t('recall.codes.pallet', { code: palletId }),
      )}
    />
  );
}
