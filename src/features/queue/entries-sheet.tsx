import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/card';
import { CardList } from '../../components/card-list';
import { Loaded } from '../../components/loaded';
import { Sheet } from '../../components/sheet';
import { Text } from '../../components/text';
import { joinFacts } from '../../lib/format';
import type { QueueEntry, QueueRow } from '../../lib/handheld/types/queue';
import { useQuery } from '../../lib/use-query';
import { EntryCells } from '../review/entry-cells';

/** With fewer entries the sheet is only as high as its content, which a virtualised list cannot be. */
const MIN_VIRTUALISED_ENTRY_COUNT = 6;

const renderEntry = ({ capture, line }: QueueEntry) => (
  <Card key={capture.id} className="gap-1 p-3">
    <Text variant="title">{joinFacts(line.itemNo, line.itemName)}</Text>
    <EntryCells capture={capture} uom={line.uom} />
  </Card>
);

export function EntriesSheet({ row, onClose }: { row: QueueRow; onClose: () => void }) {
  const { t } = useTranslation();
  const entriesQuery = useQuery(useCallback((handheld) => handheld.queue.listEntries(row.id), [row.id]));
  const isVirtualised = row.entryCount >= MIN_VIRTUALISED_ENTRY_COUNT;
  return (
    <Sheet holdsList={isVirtualised} title={t('queue.entriesTitle', { number: row.documentNumber })} onClose={onClose}>
      <Loaded query={entriesQuery}>
        {(entries) =>
          isVirtualised ? (
            <CardList data={entries} keyExtractor={(entry) => entry.capture.id} renderItem={renderEntry} />
          ) : (
            entries.map(renderEntry)
          )
        }
      </Loaded>
    </Sheet>
  );
}
