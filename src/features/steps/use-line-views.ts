import { useMemo } from 'react';
import { useWorkView } from './steps-slice';
import { useWorkSession } from './work-session-context';

/** The document's lines, listed again whenever the view changes. */
export function useLineViews() {
  const session = useWorkSession();
  const view = useWorkView((currentView) => currentView);
  return useMemo(() => (view.lineCount > 0 ? session.listLines() : []), [session, view]);
}
