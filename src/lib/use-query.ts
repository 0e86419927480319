import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { describeError } from './describe-error';
import type { Handheld } from './handheld/types/handheld';
import type { Topic } from './handheld/types/status';
import { useHandheld } from './runtime';

export type Query<Data> = (handheld: Handheld) => Promise<Data>;

export interface QueryResult<Data> {
  /** Undefined until the first answer. */
  data: Data | undefined;
  error: string | undefined;
  reload: () => void;
}

/**
 * Runs a query whenever the screen comes into view, and again on each change of `topic` while it stays in view.
 * A new `query` is a new question, so declare it outside the component or with `useCallback`.
 */
export function useQuery<Data>(query: Query<Data>, topic?: Topic): QueryResult<Data> {
  const handheld = useHandheld();
  const [answer, setAnswer] = useState<{ query: Query<Data>; data?: Data; error?: string }>();
  const latestRun = useRef(0);

  const load = useCallback(async () => {
    const run = ++latestRun.current;
    const outcome = await query(handheld).then(
      (data) => ({ data }),
      (error: unknown) => ({ error: describeError(error) }),
    );
    if (run === latestRun.current) setAnswer({ query, ...outcome });
  }, [handheld, query]);

  useFocusEffect(
    useCallback(() => {
      void load();
      return topic && handheld.subscribe(topic, load);
    }, [handheld, load, topic]),
  );

  const current = answer?.query === query ? answer : undefined;
  return {
    data: current?.data,
    error: current?.error,
    reload() {
      if (current?.error) setAnswer(undefined);
      void load();
    },
  };
}
