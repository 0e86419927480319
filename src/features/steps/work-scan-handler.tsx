import { useSyncExternalStore } from 'react';
import { joinFacts } from '../../lib/format';
import type { Scan, ScanPrompt } from '../../lib/scan-input/scan';
import { useScanner } from '../../lib/scan-input/scan-provider';
import { useScans } from '../../lib/scan-input/use-scans';
import type { WorkSession, WorkView } from '../../lib/work/types';
import { describeTracking } from '../review/describe-tracking';
import { describeFeedback, selectInstruction } from './describe-feedback';
import { formatLineTotalWithUnit } from './line-summary';
import { findStepValue } from './step-values';
import { useWorkView } from './steps-slice';
import { useWorkSession } from './work-session-context';

/** The camera overlay covers the screen, so it repeats the line, the instruction and the feedback. */
function buildCameraPrompt(view: WorkView): ScanPrompt {
  const { focus, feedback } = view;
  if (!focus) return {};
  const binCode = findStepValue(view, 'bin') ?? focus.line.binCode;
  return {
    instruction: selectInstruction(view),
    detail: joinFacts(describeTracking({ binCode }), formatLineTotalWithUnit(focus), focus.line.itemName),
    feedback: feedback && { tone: feedback.severity === 'success' ? 'good' : 'bad', text: describeFeedback(feedback) },
  };
}

/** Forwards scans to `onInput`. A component rather than a hook, so that a scan does not re-render the whole screen. */
export function WorkScanHandler({ onInput }: { onInput: WorkSession['submitInput'] }) {
  const session = useWorkSession();
  const { source, closeCamera } = useScanner();
  const isCameraOpen = useSyncExternalStore(source.addListener, () => source.getCameraPrompt() !== null);
  const cameraView = useWorkView((view) => (isCameraOpen ? view : null));

  async function handleScan({ barcode, origin }: Scan) {
    const tone = await onInput(
      origin === 'keyboard' ? { type: 'enterText', text: barcode.raw } : { type: 'scan', barcode },
    );
    const view = session.getView();
    const needsKeypad = view.currentStep === 'quantity' && view.canTypeQuantity;
    if (needsKeypad || view.feedback?.code === 'lostSeparator') closeCamera();
    return tone;
  }

  const prompt = cameraView ? buildCameraPrompt(cameraView) : {};
  useScans(handleScan, { ...prompt, isExpected: session.acceptsBarcode });
  return null;
}
