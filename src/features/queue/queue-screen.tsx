import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BlankSlate } from '../../components/blank-slate';
import { CardList } from '../../components/card-list';
import { FilterPills } from '../../components/filter-pills';
import { IconButton } from '../../components/icon-button';
import { Loaded } from '../../components/loaded';
import { Page, PageHeader } from '../../components/page';
import type { Handheld } from '../../lib/handheld/types/handheld';
import type { QueueState } from '../../lib/handheld/types/queue';
import { useHandheld } from '../../lib/runtime';
import { useAction } from '../../lib/use-action';
import { useQuery } from '../../lib/use-query';
import { QueueCard } from './queue-card';
import { QueueSheet, type QueueSheetRequest } from './queue-sheet';

const QUEUE_FILTERS = ['all', 'actionRequired', 'pending', 'posted'] as const;
type QueueFilter = (typeof QUEUE_FILTERS)[number];

const FILTER_BY_STATE: Record<QueueState, QueueFilter> = {
  queued: 'pending',
  sending: 'pending',
  posted: 'posted',
  failed: 'actionRequired',
  stale: 'actionRequired',
  awaitingApproval: 'actionRequired',
  unposted: 'actionRequired',
};

const loadRows = (handheld: Handheld) => handheld.queue.listRows();

export function QueueScreen() {
  const { t } = useTranslation();
  const { queue } = useHandheld();
  const [filter, setFilter] = useState<QueueFilter>('all');
  const [sheetRequest, setSheetRequest] = useState<QueueSheetRequest | null>(null);
  const rowsQuery = useQuery(loadRows, 'queue');
  const refreshAction = useAction(queue.refreshQueue);
  useFocusEffect(useCallback(() => void queue.refreshQueue(), [queue]));

  const emptyState =
    filter === 'all' ? (
      <BlankSlate
        icon="cloud-check"
        title={t('queue.empty.title')}
        sentence={t('queue.empty.sentence')}
        action={{ label: t('queue.empty.action'), onPress: () => router.navigate('/') }}
      />
    ) : (
      <BlankSlate
        icon="filter-check"
        title={t('queue.noMatch.title')}
        sentence={t('queue.noMatch.sentence')}
        action={{ label: t('documents.showAll'), onPress: () => setFilter('all') }}
      />
    );

  return (
    <Page tab>
      <PageHeader title={t('shell.tabs.queue')} onBack={null}>
        <IconButton look="bare" icon="refresh" label={t('common.refresh')} onPress={refreshAction.run} />
      </PageHeader>
      <View className="w-full max-w-column self-center">
        <FilterPills
          label={t('documents.filter')}
          options={QUEUE_FILTERS.map((value) => ({ value, label: t(`queue.filters.${value}`) }))}
          selected={filter}
          onSelect={setFilter}
        />
      </View>
      <Loaded query={rowsQuery}>
        {(rows) => (
          <CardList
            data={rows.filter((row) => filter === 'all' || FILTER_BY_STATE[row.state] === filter)}
            criteria={filter}
            keyExtractor={(row) => row.id}
            renderItem={(row) => <QueueCard row={row} onOpenSheet={setSheetRequest} />}
            refreshing={refreshAction.busy}
            onRefresh={refreshAction.run}
            ListEmptyComponent={emptyState}
          />
        )}
      </Loaded>
      {sheetRequest && <QueueSheet request={sheetRequest} onClose={() => setSheetRequest(null)} />}
    </Page>
  );
}
