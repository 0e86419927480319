import type { Step } from '@dockbeam/core/engine/input';
import type { WorkView } from '../../lib/work/types';

export const findStepValue = ({ steps }: WorkView, step: Step) =>
  steps.find((stepView) => stepView.step === step)?.value;

/** The receiving bin stays selected from line to line, so it can differ from the line's own. */
export function selectIsOtherBin(view: WorkView) {
  const lineBinCode = view.focus?.line.binCode;
  return Boolean(lineBinCode) && findStepValue(view, 'bin') !== lineBinCode;
}
