import { useTranslation } from 'react-i18next';
import { ReportCard } from '../../components/report-card';
import { formatAmount, joinFacts } from '../../lib/format';
import { MovementCard } from '../recall/movement-card';
import type { Activity } from './daily-counts';

export const EXCEPTION_LISTS = ['shorts', 'typed', 'approvals'] as const;
export type ExceptionList = (typeof EXCEPTION_LISTS)[number];
export type ExceptionRow = Activity[ExceptionList][number];

export function ExceptionCard({ row }: { row: ExceptionRow }) {
  const { t } = useTranslation();
  if ('missingQty' in row) {
    return (
      <ReportCard
        posting={row}
        title={t('activity.short', { amount: formatAmount(row.missingQty, row.uom) })}
        subtitle={row.itemName}
        details={joinFacts(row.itemNo, t(`steps.shortReasons.${row.reason}`))}
      />
    );
  }
  if ('approverName' in row) {
    return (
      <ReportCard
        posting={row}
        title={t('activity.partialShipment')}
        subtitle={t('activity.approvedBy', { name: row.approverName })}
      />
    );
  }
  return <MovementCard movement={row} />;
}
