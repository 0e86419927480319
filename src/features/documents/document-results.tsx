import type { DocumentKind } from '@dockbeam/core/model/document';
import { memo, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankSlate, Waiting } from '../../components/blank-slate';
import { CardList } from '../../components/card-list';
import { Loaded } from '../../components/loaded';
import { useQuery } from '../../lib/use-query';
import { DocumentCard } from './document-card';
import { filterDocuments, type DocumentCriteria } from './document-filters';
import { useLoadState } from './use-load-state';

interface RefreshProps {
  isRefreshing: boolean;
  onRefresh: () => void;
}

interface DocumentResultsProps extends RefreshProps {
  kind: DocumentKind;
  criteria: DocumentCriteria;
  onResetCriteria: () => void;
}

/** Owns the query, so that neither a refresh re-renders the search controls nor a keystroke the list. */
export const DocumentResults = memo(function DocumentResults(props: DocumentResultsProps) {
  const { kind, criteria, isRefreshing, onRefresh, onResetCriteria } = props;
  const { t } = useTranslation();
  const documentsQuery = useQuery(
    useCallback((handheld) => handheld.documents.listByKind(kind), [kind]),
    'documents',
  );
  const matches = useMemo(() => filterDocuments(documentsQuery.data ?? [], criteria), [documentsQuery.data, criteria]);

  return (
    <Loaded query={documentsQuery}>
      {(documents) => (
        <CardList
          data={matches}
          criteria={criteria}
          keyExtractor={(document) => document.id}
          renderItem={(document) => <DocumentCard document={document} />}
          refreshing={isRefreshing}
          onRefresh={onRefresh}
          ListEmptyComponent={
            documents.length === 0 ? (
              <NoDocuments isRefreshing={isRefreshing} onRefresh={onRefresh} />
            ) : (
              <BlankSlate
                icon="magnify"
                title={t('documents.noMatch.title')}
                sentence={t('documents.noMatch.sentence')}
                action={{ label: t('documents.showAll'), onPress: onResetCriteria }}
              />
            )
          }
        />
      )}
    </Loaded>
  );
});

function NoDocuments({ isRefreshing, onRefresh }: RefreshProps) {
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
