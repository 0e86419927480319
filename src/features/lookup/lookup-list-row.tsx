import type { Item } from '@dockbeam/core/model/inventory';
import type { LookupResult, LookupRow } from '@dockbeam/core/warehouse/lookup';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/card';
import { Icon, IconSquare } from '../../components/icon';
import { Notice } from '../../components/notice';
import { Text } from '../../components/text';
import { formatAmount, joinFacts } from '../../lib/format';
import { useToday } from '../../lib/use-today';
import { DocumentCard } from '../documents/document-card';
import { listTrackingFields } from '../review/describe-tracking';
import { STEP_ICONS } from '../steps/step-icons';
import type { LookupListItem } from './load-lookup';
import { StockCard } from './stock-card';

export function LookupListRow({
  item,
  onSelectItem,
}: {
  item: LookupListItem;
  onSelectItem: (itemNo: string) => void;
}) {
  const { t } = useTranslation();
  switch (item.type) {
    case 'result':
      return <ResultHeading result={item.result} />;
    case 'stock':
      return <StockRow row={item.row} resultKind={item.resultKind} />;
    case 'document':
      return <DocumentCard showKind document={item.document} />;
    case 'itemMatch':
      return <ItemMatchCard item={item.item} onPress={() => onSelectItem(item.item.itemNo)} />;
    case 'heading':
      return (
        <Text role="heading" variant="overline" tone="quiet" className="px-1 pt-3">
          {t(item.textKey)}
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

/** Omits the value that was looked up, which the result's heading shows. */
function StockRow({ row, resultKind }: { row: LookupRow; resultKind: LookupResult['kind'] }) {
  const { t } = useTranslation();
  const today = useToday();
  const amount = formatAmount(row.qty, row.uom);
  const isItemResult = resultKind === 'item';
  const itemField = { label: t('steps.names.item'), value: joinFacts(row.itemNo, row.variantCode) };
  const trackingFields = listTrackingFields({
    binCode: resultKind === 'bin' ? null : row.binCode,
    lotNo: resultKind === 'lot' ? null : row.lotNo,
    expiryDate: row.expiryDate,
    palletId: resultKind === 'pallet' ? null : row.palletId,
  });
  const needsItemField = !isItemResult || row.variantCode !== '' || trackingFields.length === 0;
  const expiryRestriction = row.expiryDate !== null && row.expiryDate < today ? 'expired' : null;
  return (
    <StockCard
      testID="stock-row"
      title={isItemResult ? undefined : row.itemName}
      fields={needsItemField ? [itemField, ...trackingFields] : trackingFields}
      amount={row.isUpperBound ? t('lookup.upTo', { amount }) : amount}
      restriction={row.blocked ? 'blocked' : expiryRestriction}
    />
  );
}

function ItemMatchCard({ item, onPress }: { item: Item; onPress: () => void }) {
  return (
    <Card className="flex-row items-center gap-2 p-3" onPress={onPress}>
      <View className="flex-1">
        <Text variant="title">{item.name}</Text>
        <Text variant="bodySmall" tone="quiet">
          {item.itemNo}
        </Text>
      </View>
      <Icon name="chevron-right" />
    </Card>
  );
}
