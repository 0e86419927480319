import { memo } from 'react';
import type { WorkInput } from '../../lib/work/types';
import { KeypadPanel } from './keypad-panel';
import { selectKeypadStep } from './keypad-step';
import { LastEntry } from './last-entry';
import { ScanPanel } from './scan-panel';
import { useWorkView } from './steps-slice';

interface CurrentStepProps {
  isCompact: boolean;
  onInput: (input: WorkInput) => void;
  onManualEntry: () => void;
}

export const CurrentStep = memo(function CurrentStep({ isCompact, onInput, onManualEntry }: CurrentStepProps) {
  const expectsScan = useWorkView((view) => selectKeypadStep(view) === null);
  return (
    <>
      {expectsScan && <ScanPanel isCompact={isCompact} onInput={onInput} onManualEntry={onManualEntry} />}
      {expectsScan && <LastEntry />}
      <KeypadPanel isCompact={isCompact} onInput={onInput} />
    </>
  );
});
