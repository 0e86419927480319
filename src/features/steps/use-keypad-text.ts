import { useCallback, useState } from 'react';
import { useScanner } from '../../lib/scan-input/scan-provider';
import { useTypedText } from '../../lib/scan-input/use-typed-text';
import type { WorkView } from '../../lib/work/types';
import { selectKeypadStep } from './keypad-step';
import { useWorkView } from './steps-slice';

/** Identifies the value that is being typed. Null while the keypad is hidden. */
function selectFieldKey(view: WorkView) {
  const step = selectKeypadStep(view);
  return step && `${step}/${view.focus?.line.id}/${view.entryCount}`;
}

/** The text typed on the screen or on hardware keys. It is cleared when the step, line or entry changes. */
export function useKeypadText() {
  const fieldKey = useWorkView(selectFieldKey);
  const { clearTypedText: clearHardwareText } = useScanner();
  const hardwareText = useTypedText();
  const [keypadText, setKeypadText] = useState('');
  const [previousFieldKey, setPreviousFieldKey] = useState(fieldKey);
  if (fieldKey !== previousFieldKey) {
    setPreviousFieldKey(fieldKey);
    setKeypadText('');
  }

  const setText = useCallback(
    (text: string) => {
      clearHardwareText();
      setKeypadText(text);
    },
    [clearHardwareText],
  );
  return [hardwareText || keypadText, setText] as const;
}
