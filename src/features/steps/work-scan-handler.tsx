import { useMemo } from 'react';
import { joinFacts } from '../../lib/format';
import { i18n } from '../../lib/i18n';
import type { Scan } from '../../lib/scan-input/scan';
import { useScanner } from '../../lib/scan-input/scan-provider';
import { useScans } from '../../lib/scan-input/use-scans';
import type { WorkSession, WorkView } from '../../lib/work/types';
import { describeFeedback, selectInstruction } from './describe-feedback';
import { formatLineTotal } from './line-summary';
import { useWorkView } from './steps-slice';
import { useWorkSession } from './work-session-context';

/** The camera overlay covers the line card, so it repeats the card's facts. */
function selectLineDetail({ focus }: WorkView) {
  if (!focus) return undefined;
  const { binCode, uom, itemName } = focus.line;
  return joinFacts(binCode && `${i18n.t('steps.names.bin')} ${binCode}`, `${formatLineTotal(focus)} ${uom}`, itemName);
}

/** Forwards scans to `onInput`. A component rather than a hook, so that a scan does not re-render the whole screen. */
export function WorkScanHandler({ onInput }: { onInput: WorkSession['submitInput'] }) {
  const session = useWorkSession();
  const { closeCamera } = useScanner();
  const instruction = useWorkView(selectInstruction);
  const detail = useWorkView(selectLineDetail);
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

  useScans(handleScan, { instruction, detail, feedback: cameraFeedback, isExpected: session.acceptsBarcode });
  return null;
}
