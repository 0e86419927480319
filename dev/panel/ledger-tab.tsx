import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BlankSlate, Waiting } from '../../src/components/blank-slate';
import { Card } from '../../src/components/card';
import { Text } from '../../src/components/text';
import { formatDate } from '../../src/lib/format';
import type { LedgerRow } from '../backend/dev-api';
import { callDevRoute } from './dev-client';
import { usePolledValue } from './use-polled-value';

const POLL_INTERVAL_MS = 1_500;

const COLUMNS: { title: string; className: string; getLines(row: LedgerRow): [string, string] }[] = [
  { title: 'Entry', className: 'flex-[3]', getLines: (row) => [row.entryType, formatDate(row.postingDate)] },
  { title: 'Document', className: 'flex-[4]', getLines: (row) => [row.documentNo, row.palletId] },
  { title: 'Item', className: 'flex-[2.5]', getLines: (row) => [row.itemNo, row.binCode] },
  {
    title: 'Lot',
    className: 'flex-[3]',
    getLines: (row) => [row.lotNo, row.expiryDate ? formatDate(row.expiryDate) : ''],
  },
  { title: 'Base qty', className: 'flex-[2] items-end', getLines: (row) => [row.qty, ''] },
];

const loadLedger = () => callDevRoute('GET /dev/erp/ledger');

export function LedgerTab() {
  const { value: ledger } = usePolledValue(loadLedger, POLL_INTERVAL_MS);
  if (!ledger) return <Waiting />;
  if (ledger.rows.length === 0) {
    return (
      <BlankSlate
        icon="book-open-variant"
        title="Nothing posted yet"
        sentence="Post a document, and its entries in the Business Central stand-in appear here."
      />
    );
  }
  return (
    <Card className="overflow-hidden">
      <View role="table" aria-label="ERP ledger">
        <TableRow>
          {COLUMNS.map(({ title, className }) => (
            <View key={title} role="columnheader" className={className}>
              <Text variant="overline" tone="quiet">
                {title}
              </Text>
            </View>
          ))}
        </TableRow>
        {ledger.rows.map((row) => (
          <TableRow key={row.entryNo}>
            {COLUMNS.map(({ title, className, getLines }) => {
              const [primaryText, secondaryText] = getLines(row);
              return (
                <View key={title} role="cell" className={className}>
                  <Text variant="label">{primaryText}</Text>
                  <Text variant="caption" tone="quiet">
                    {secondaryText}
                  </Text>
                </View>
              );
            })}
          </TableRow>
        ))}
      </View>
    </Card>
  );
}

function TableRow({ children }: { children: ReactNode }) {
  return (
    <View role="row" className="flex-row gap-2 border-b border-surface-container px-4 py-3">
      {children}
    </View>
  );
}
