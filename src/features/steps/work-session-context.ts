import { createContext, use } from 'react';
import type { WorkSession } from '../../lib/work/types';

export const WorkSessionContext = createContext<WorkSession | null>(null);

export function useWorkSession() {
  const session = use(WorkSessionContext);
  if (!session) throw new Error('useWorkSession() must be called under WorkLayout and outside a Sheet portal');
  return session;
}
