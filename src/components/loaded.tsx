import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { QueryResult } from '../lib/use-query';
import { BlankSlate, Waiting } from './blank-slate';

/** Draws a query's data, or its loading or error state. */
export function Loaded<Data>({ query, children }: { query: QueryResult<Data>; children: (data: Data) => ReactNode }) {
  const { t } = useTranslation();
  if (query.error) {
    return (
      <BlankSlate
        icon="cloud-alert"
        title={t('common.notLoaded')}
        sentence={query.error}
        action={{ label: t('common.tryAgain'), onPress: query.reload }}
      />
    );
  }
  return query.data === undefined ? <Waiting /> : children(query.data);
}
