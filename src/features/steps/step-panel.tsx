import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { WorkView } from '../../lib/work/types';

export const selectHasError = (view: WorkView) => view.feedback?.severity === 'error';

interface StepPanelProps {
  isCompact: boolean;
  hasError: boolean;
  children: ReactNode;
}

/** The container of the current step. */
export function StepPanel({ isCompact, hasError, children }: StepPanelProps) {
  return (
    <View
      testID="current-step"
      className={`grow justify-center border-2 ${hasError ? 'border-error bg-error-container' : 'border-primary bg-surface'} ${
        isCompact ? 'rounded-card px-1.5 py-0.5' : 'gap-2 rounded-panel p-3'
      }`}
    >
      {children}
    </View>
  );
}
