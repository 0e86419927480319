import { useEffect, useEffectEvent } from 'react';
import { useStatus } from './status-slice';
import { useQuery, type Query } from './use-query';

/** `useQuery` for data that has no local copy: a failed query is retried when the server becomes reachable. */
export function useServerQuery<Data>(query: Query<Data>) {
  const result = useQuery(query);
  const isOnline = useStatus((status) => status.online);

  const retryIfFailed = useEffectEvent(() => {
    if (result.error) result.reload();
  });
  useEffect(() => {
    if (isOnline) retryIfFailed();
  }, [isOnline]);

  return result;
}
