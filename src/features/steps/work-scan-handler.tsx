import { useMemo } from 'react';
import type { Scan } from '../../lib/scan-input/scan';
import { useScanner } from '../../lib/scan-input/scan-provider';
import { useScans } from '../../lib/scan-input/use-scans';
import type { WorkSession } from '../../lib/work/types';
import { describeFeedback, selectInstruction } from './describe-feedback';
import { useWorkView } from './steps-slice';
import { useWorkSession } from './work-session-context';

/** Forwards scans to `onInput`. A component rather than a hook, so that a scan does not re-render the whole screen. */
export function WorkScanHandler({ onInput }: { onInput: WorkSession['submitInput'] }) {
  const session = useWorkSession();
  const { closeCamera } = useScanner();
  const instruction = useWorkView(selectInstruction);
  const feedback = useWorkView((view) => view.feedback);

  const cameraFeedback = useMemo(() => {
    if (!feedback) return null;
    return { tone: feedback.severity === 'success' ? 'good' : 'bad', text: describeFeedback(feedback) } as const;
  }, [feedback]);

  async function handleScan({ barcode, origin }: Scan) {
    const tone = await onInput(
      origin === 'keyboard' ? { type: 'enterText', text: barcode.raw } : { type: 'scan', barcode },
    );
    const view = session.getView();
    const needsKeypad = view.currentStep === 'quantity' && view.canTypeQuantity;
    if (needsKeypad || view.feedback?.code === 'lostSeparator') closeCamera();
    return tone;
  }

  useScans(handleScan, { instruction, feedback: cameraFeedback, isExpected: session.acceptsBarcode });
  return null;
}
