import { randomUUID } from 'expo-crypto';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { describeError } from '../../lib/describe-error';
import { useHandheld, useServices } from '../../lib/runtime';
import type { WorkSession } from '../../lib/work/types';
import { openWorkSession } from '../../lib/work/work-session';
import { stepsSlice } from './steps-slice';

const { setView } = stepsSlice.actions;

interface SessionState {
  /** Undefined while loading; null if the document is not open at this location. */
  session?: WorkSession | null;
  error?: string;
}

/** Owns the work session of `documentId` and mirrors its view into Redux while the route is focused. */
export function useOpenSession(documentId: string): SessionState {
  const handheld = useHandheld();
  const { clock } = useServices();
  const dispatch = useDispatch();
  const [state, setState] = useState<SessionState>({});

  useEffect(() => {
    let isCancelled = false;
    let openedSession: WorkSession | null = null;
    openWorkSession({ handheld, clock, generateId: randomUUID, documentId }).then(
      (session) => {
        if (isCancelled) return session?.close();
        openedSession = session;
        if (session) dispatch(setView(session.getView()));
        setState({ session });
      },
      (error: unknown) => setState({ error: describeError(error) }),
    );
    return () => {
      isCancelled = true;
      void openedSession?.close();
    };
  }, [handheld, clock, dispatch, documentId]);

  const { session } = state;
  useFocusEffect(
    useCallback(() => {
      if (!session) return;
      const publishView = () => void dispatch(setView(session.getView()));
      publishView();
      return session.subscribe(publishView);
    }, [session, dispatch]),
  );

  return state;
}
