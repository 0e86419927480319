import type { Queue } from '../../lib/handheld/types/queue';
import { i18n } from '../../lib/i18n';

type VoidResult = Awaited<ReturnType<Queue['discardPosting']>>;

export function describeOutcome(result: VoidResult, documentNumber: string) {
  const name = result.outcome === 'settledElsewhere' ? result.byName : '';
  return i18n.t(`queue.outcomes.${result.outcome}`, { number: documentNumber, name });
}
