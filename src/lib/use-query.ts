import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { describeError } from './describe-error';
import type { Handheld } from './handheld/types/handheld';
import type { Topic } from './handheld/types/status';
import { useHandheld } from './runtime';

export type Query<Data> = (handheld: Handheld) => Promise<Data>;

export interface QueryResult<Data> {
  /** Undefined until the first result. */
  data: Data | undefined;
  error: string | undefined;
  reload: () => void;
}

/**
 * Runs `query` whenever the screen gains focus, and again on each change of `topic` while it has focus.
 * A new `query` identity discards the result, so declare it outside the component or with `useCallback`.
 */
export function useQuery<Data>(query: Query<Data>, topic?: Topic): QueryResult<Data> {
  const handheld = useHandheld();
  const [result, setResult] = useState<{ query: Query<Data>; data?: Data; error?: string }>();
  const latestRunId = useRef(0);

  const runQuery = useCallback(async () => {
    const runId = ++latestRunId.current;
    const outcome = await query(handheld).then(
      (data) => ({ data }),
      (error: unknown) => ({ error: describeError(error) }),
    );
    if (runId === latestRunId.current) setResult({ query, ...outcome });
  }, [handheld, query]);

  useFocusEffect(
    useCallback(() => {
      void runQuery();
      return topic && handheld.subscribe(topic, runQuery);
    }, [handheld, runQuery, topic]),
  );

  const currentResult = result?.query === query ? result : undefined;
  return {
    data: currentResult?.data,
    error: currentResult?.error,
    reload() {
      if (currentResult?.error) setResult(undefined);
      void runQuery();
    },
  };
}
