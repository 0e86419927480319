import type { LookupResult, LookupRow } from '@dockbeam/core/warehouse/lookup';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/card';
import { IconSquare } from '../../components/icon';
import { Notice } from '../../components/notice';
import { StatusPill } from '../../components/status-pill';
import { Text } from '../../components/text';
import { formatAmount, joinFacts } from '../../lib/format';
import { useToday } from '../../lib/use-today';
import { DocumentCard } from '../documents/document-card';
import { TrackingFields } from '../review/tracking-fields';
import { STEP_ICONS } from '../steps/step-icons';
import type { LookupListItem } from './load-lookup';

export function LookupListRow({ item }: { item: LookupListItem }) {
  const { t } = useTranslation();
  switch (item.type) {
    case 'result':
      return <ResultHeading result={item.result} />;
    case 'stock':
      return <StockCard row={item.row} showItem={item.showItem} />;
    case 'document':
      return <DocumentCard showKind document={item.document} />;
    case 'documentsHeading':
      return (
        <Text role="heading" variant="overline" tone="quiet" className="px-1 pt-3">
          {t('lookup.openDocuments')}
        </Text>
      );
  }
}

function ResultHeading({ result: { kind, code, item, fromRecord, rows } }: { result: LookupResult }) {
  const { t } = useTranslation();
  const codeText = `${t(`steps.names.${kind}`)} ${code}`;
  return (
    <View className="gap-2 pt-3">
      <View className="flex-row items-center gap-3">
        <IconSquare name={STEP_ICONS[kind]} />
        <View className="flex-1">
          <Text role="heading" variant="titleLarge">
            {item?.name ?? codeText}
          </Text>
          {item && (
            <Text variant="bodySmall" tone="quiet">
              {joinFacts(codeText, t('lookup.total', { amount: formatAmount(item.totalQty, item.uom) }))}
            </Text>
          )}
        </View>
      </View>
      {fromRecord && <Notice signal="quiet" text={t('lookup.fromRecord')} />}
      {rows.length === 0 && <Notice signal="quiet" text={t('lookup.noStock')} />}
    </View>
  );
}

function StockCard({ row, showItem }: { row: LookupRow; showItem: boolean }) {
  const { t } = useTranslation();
  const today = useToday();
  const amount = formatAmount(row.qty, row.uom);
  const itemText = joinFacts(showItem && row.itemNo, showItem && row.itemName, row.variantCode);
  return (
    <Card testID="stock-row" className="gap-1 p-3">
      {itemText !== '' && <Text variant="label">{itemText}</Text>}
      <View className="flex-row items-center gap-2">
        <TrackingFields tracking={row} />
        <Text variant="title" className="max-w-[45%] text-right">
          {row.isUpperBound ? t('lookup.upTo', { amount }) : amount}
        </Text>
      </View>
      {row.blocked && <StatusPill signal="bad" icon="cancel" label={t('steps.restrictions.blocked')} />}
      {row.expiryDate !== null && row.expiryDate < today && (
        <StatusPill signal="bad" icon="calendar-alert" label={t('steps.restrictions.expired')} />
      )}
    </Card>
  );
}
