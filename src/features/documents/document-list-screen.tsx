import { documentKindSchema, type DocumentKind } from '@dockbeam/core/model/document';
import { normaliseCode } from '@dockbeam/core/model/fields';
import { useLocalSearchParams } from 'expo-router';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BlankSlate, Waiting } from '../../components/blank-slate';
import { Button } from '../../components/button';
import { CameraButton } from '../../components/camera-button';
import { CardList } from '../../components/card-list';
import { ConnectionStrip } from '../../components/connection-strip';
import { FilterPills } from '../../components/filter-pills';
import { IconButton } from '../../components/icon-button';
import { Loaded } from '../../components/loaded';
import { Notice } from '../../components/notice';
import { Page, PageHeader } from '../../components/page';
import { SearchField } from '../../components/search-field';
import type { DocumentSummary } from '../../lib/handheld/types/documents';
import { useHandheld } from '../../lib/runtime';
import { useStatus } from '../../lib/status-slice';
import { filterByText } from '../../lib/text-search';
import { useAction } from '../../lib/use-action';
import { useDocumentPolling } from '../../lib/use-document-polling';
import { useQuery } from '../../lib/use-query';
import { useToday } from '../../lib/use-today';
import { NotFoundScreen } from '../shell/not-found-screen';
import { DocumentCard } from './document-card';
import { DOCUMENT_FILTERS, matchesFilter, type DocumentFilter } from './document-filters';
import { openDocument } from './open-document';
import { useDocumentListScans } from './use-document-list-scans';
import { useLoadState } from './use-load-state';

const getSearchText = (document: DocumentSummary) => `${document.number} ${document.partnerName}`;

export function DocumentListScreen() {
  const { data: kind } = documentKindSchema.safeParse(useLocalSearchParams().kind);
  return kind ? <DocumentList key={kind} kind={kind} /> : <NotFoundScreen />;
}

function DocumentList({ kind }: { kind: DocumentKind }) {
  const { t } = useTranslation();
  const today = useToday();
  const locationCode = useStatus((status) => status.locationCode);
  const [searchText, setSearchText] = useState('');
  const deferredSearchText = useDeferredValue(searchText);
  const [filter, setFilter] = useState<DocumentFilter>('all');
  const { itemFilter, scanError, clearScanResult } = useDocumentListScans(kind);
  const documentsQuery = useQuery(
    useCallback((handheld) => handheld.documents.listByKind(kind), [kind]),
    'documents',
  );
  const refreshAction = useAction(useHandheld().documents.refreshDocuments);
  useDocumentPolling();

  const filteredDocuments = useMemo(
    () =>
      (documentsQuery.data ?? []).filter(
        (document) => matchesFilter(document, filter, today) && (itemFilter?.documentIds.has(document.id) ?? true),
      ),
    [documentsQuery.data, filter, today, itemFilter],
  );
  const visibleDocuments = useMemo(
    () => filterByText(filteredDocuments, deferredSearchText, getSearchText),
    [filteredDocuments, deferredSearchText],
  );

  function openSearchMatch() {
    if (searchText.trim() === '') return;
    const matches = filterByText(filteredDocuments, searchText, getSearchText);
    const match =
      matches.length === 1 ? matches[0] : matches.find(({ number }) => number === normaliseCode(searchText));
    if (match) openDocument(match.id);
  }

  function resetFilters() {
    setSearchText('');
    setFilter('all');
    clearScanResult();
  }

  return (
    <Page>
      <PageHeader title={t(`flows.${kind}`)} subtitle={locationCode}>
        <IconButton large look="bare" icon="refresh" label={t('common.refresh')} onPress={refreshAction.run} />
      </PageHeader>
      <ConnectionStrip className="mb-1" />
      <View className="w-full max-w-column self-center">
        <View className="flex-row items-center pl-4 pr-2">
          <View className="flex-1">
            <SearchField
              label={t('documents.search')}
              value={searchText}
              onChangeText={setSearchText}
              onSubmit={openSearchMatch}
            />
          </View>
          <CameraButton />
        </View>
        <FilterPills
          label={t('documents.filter')}
          options={DOCUMENT_FILTERS.map((value) => ({ value, label: t(`documents.filters.${value}`) }))}
          selected={filter}
          onSelect={setFilter}
        />
        <View className="px-4">
          {scanError && <Notice signal="bad" text={scanError} />}
          {itemFilter && (
            <Button
              compact
              look="tinted"
              icon="filter-remove"
              label={t('documents.withItem', { itemNo: itemFilter.itemNo })}
              onPress={clearScanResult}
            />
          )}
        </View>
      </View>
      <Loaded query={documentsQuery}>
        {(documents) => (
          <CardList
            data={visibleDocuments}
            keyExtractor={(document) => document.id}
            renderItem={(document) => <DocumentCard document={document} />}
            refreshing={refreshAction.busy}
            onRefresh={refreshAction.run}
            ListEmptyComponent={
              documents.length === 0 ? (
                <NoDocuments isRefreshing={refreshAction.busy} onRefresh={refreshAction.run} />
              ) : (
                <BlankSlate
                  icon="magnify"
                  title={t('documents.noMatch.title')}
                  sentence={t('documents.noMatch.sentence')}
                  action={{ label: t('documents.showAll'), onPress: resetFilters }}
                />
              )
            }
          />
        )}
      </Loaded>
    </Page>
  );
}

function NoDocuments({ isRefreshing, onRefresh }: { isRefreshing: boolean; onRefresh: () => void }) {
  const { t } = useTranslation();
  const loadState = useLoadState();
  if (loadState === 'loading') return <Waiting />;

  const hasData = loadState === 'loaded';
  const textKey = hasData ? 'documents.empty' : 'documents.notLoaded';
  return (
    <BlankSlate
      icon={hasData ? 'check-all' : 'cloud-off-outline'}
      title={t(`${textKey}.title`)}
      sentence={t(`${textKey}.sentence`)}
      action={{ label: t('common.refresh'), onPress: onRefresh, busy: isRefreshing }}
    />
  );
}
