import { documentKindSchema, type DocumentKind } from '@dockbeam/core/model/document';
import { useLocalSearchParams } from 'expo-router';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { CameraButton } from '../../components/camera-button';
import { ConnectionStrip } from '../../components/connection-strip';
import { FilterPills } from '../../components/filter-pills';
import { IconButton } from '../../components/icon-button';
import { Notice } from '../../components/notice';
import { Page, PageHeader } from '../../components/page';
import { SearchField } from '../../components/search-field';
import { useHandheld } from '../../lib/runtime';
import { useStatus } from '../../lib/status-slice';
import { useDocumentPolling } from '../../lib/use-document-polling';
import { useToday } from '../../lib/use-today';
import { NotFoundScreen } from '../shell/not-found-screen';
import { DOCUMENT_FILTERS, findSearchMatch, type DocumentFilter } from './document-filters';
import { DocumentResults } from './document-results';
import { openDocument } from './open-document';
import { useDocumentListScans } from './use-document-list-scans';

export function DocumentListScreen() {
  const { data: kind } = documentKindSchema.safeParse(useLocalSearchParams().kind);
  return kind ? <DocumentList key={kind} kind={kind} /> : <NotFoundScreen />;
}

function DocumentList({ kind }: { kind: DocumentKind }) {
  const { t } = useTranslation();
  const { documents } = useHandheld();
  const today = useToday();
  const locationCode = useStatus((status) => status.locationCode);
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<DocumentFilter>('all');
  const { itemFilter, scanError, clearScanResult } = useDocumentListScans(kind);
  const criteria = useMemo(
    () => ({ filter, searchText, documentIds: itemFilter?.documentIds, today }),
    [filter, searchText, itemFilter, today],
  );
  const deferredCriteria = useDeferredValue(criteria);
  const [isRefreshing, setIsRefreshing] = useState(false);
  useDocumentPolling();

  const refreshDocuments = useCallback(async () => {
    setIsRefreshing(true);
    await documents.refreshDocuments();
    setIsRefreshing(false);
  }, [documents]);

  const resetCriteria = useCallback(() => {
    setSearchText('');
    setFilter('all');
    clearScanResult();
  }, [clearScanResult]);

  async function openSearchMatch() {
    // The list reports a failed query.
    const match = findSearchMatch(await documents.listByKind(kind).catch(() => []), criteria);
    if (match) openDocument(match.id);
  }

  return (
    <Page>
      <PageHeader title={t(`flows.${kind}`)} subtitle={locationCode}>
        <IconButton large look="bare" icon="refresh" label={t('common.refresh')} onPress={refreshDocuments} />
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
      <DocumentResults
        kind={kind}
        criteria={deferredCriteria}
        isRefreshing={isRefreshing}
        onRefresh={refreshDocuments}
        onResetCriteria={resetCriteria}
      />
    </Page>
  );
}
