import type { ReactNode } from 'react';

export function DevFrame({ children }: { children: ReactNode }) {
  return children;
}
