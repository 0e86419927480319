import type { Feedback } from '@dockbeam/core/engine/feedback';
import { formatDate, formatQuantity } from '../../lib/format';
import { i18n } from '../../lib/i18n';
import type { WorkView } from '../../lib/work/types';
import { describeTracking } from '../review/describe-tracking';

/** The engine names quantity parameters `qty` or `…Qty`, and date parameters `…Date`. */
function formatParameter(name: string, value: unknown) {
  if (typeof value !== 'string') return value;
  if (name === 'qty' || name.endsWith('Qty')) return formatQuantity(value);
  return name.endsWith('Date') ? formatDate(value) : value;
}

export function describeFeedback(feedback: Feedback): string {
  switch (feedback.code) {
    case 'stepExpected':
      return i18n.t('feedback.stepExpected', { instruction: i18n.t(`steps.instructions.${feedback.step}`) });
    case 'contradiction':
    case 'amended':
      return i18n.t(`feedback.${feedback.code}`, { stepName: i18n.t(`steps.names.${feedback.step}`) });
    case 'earlierLotRequired':
    case 'earlierLotExists':
      return i18n.t(`feedback.${feedback.code}`, { tracking: describeTracking(feedback) });
    case 'unreadable':
      return i18n.t(`scanner.refusals.${feedback.reason}`);
    case 'lineUnsupported':
      return i18n.t(`feedback.lineUnsupported.${feedback.reason}`);
    case 'notALot':
      return i18n.t(`feedback.notALot.${feedback.scanned}`);
    default: {
      const parameters = Object.entries(feedback).map(([name, value]) => [name, formatParameter(name, value)]);
      const isLimitUnused = feedback.code === 'overLimit' && feedback.remainingQty === feedback.limitQty;
      const textKey = isLimitUnused ? 'overUnusedLimit' : feedback.code;
      return i18n.t(`feedback.${textKey}`, { replace: Object.fromEntries(parameters) });
    }
  }
}

export function selectInstruction({ currentStep, canTypeQuantity, isComplete }: WorkView) {
  if (currentStep === null) return undefined;
  if (isComplete) return i18n.t('steps.noOpenLines');
  if (currentStep === 'quantity' && !canTypeQuantity) return i18n.t('steps.scanEachUnit');
  return i18n.t(`steps.instructions.${currentStep}`);
}
