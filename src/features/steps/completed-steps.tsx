import { STEPS, type Step } from '@dockbeam/core/engine/input';
import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/icon';
import { SIGNALS } from '../../components/signal';
import { Text } from '../../components/text';
import { abbreviatePalletId, formatDate, formatQuantity } from '../../lib/format';
import type { WorkView } from '../../lib/work/types';
import { selectHasKeypad } from './keypad-step';
import { RetainedView } from './retained-view';
import { selectHasRefusalActions } from './step-feedback';
import { findStepValue, selectIsOtherBin } from './step-values';
import { useWorkView } from './steps-slice';
import { useWorkSession } from './work-session-context';

const MAX_COMPACT_STEP_COUNT = 3;

/** Above the keypad, a compact screen has room for a single row: these steps, or a refusal's buttons. */
const isSingleRow = (view: WorkView, isCompact: boolean) => isCompact && selectHasKeypad(view);

function listVisibleSteps(view: WorkView, isCompact: boolean): Step[] {
  if (isSingleRow(view, isCompact) && selectHasRefusalActions(view)) return [];
  const steps = view.steps.filter(({ state }) => state === 'done').map(({ step }) => step);
  // The line card already shows the item.
  return isCompact && steps.length > MAX_COMPACT_STEP_COUNT ? steps.filter((step) => step !== 'item') : steps;
}

/** The finished steps of the current entry. Pressing one reopens it. */
export const CompletedSteps = memo(function CompletedSteps({ isCompact }: { isCompact: boolean }) {
  const hasSteps = useWorkView((view) => listVisibleSteps(view, isCompact).length > 0);
  const isDense = useWorkView((view) => isSingleRow(view, isCompact));
  return (
    <View className={`flex-row gap-1 ${isDense ? '' : 'flex-wrap'} ${hasSteps ? '' : 'hidden'}`}>
      {STEPS.map((step) => (
        <CompletedStep key={step} step={step} isCompact={isCompact} />
      ))}
    </View>
  );
});

interface CompletedStepProps {
  step: Step;
  isCompact: boolean;
}

const CompletedStep = memo(function CompletedStep({ step, isCompact }: CompletedStepProps) {
  const selectIsVisible = useCallback(
    (view: WorkView) => listVisibleSteps(view, isCompact).includes(step),
    [isCompact, step],
  );
  return (
    <RetainedView
      selectIsVisible={selectIsVisible}
      className={`min-w-14 max-w-full grow ${step === 'expiry' ? '' : 'shrink'}`}
    >
      <ReopenStepButton step={step} isCompact={isCompact} />
    </RetainedView>
  );
});

function formatStepValue(step: Step, value: string) {
  if (step === 'expiry') return formatDate(value);
  return step === 'quantity' ? formatQuantity(value) : value;
}

const ReopenStepButton = memo(function ReopenStepButton({ step, isCompact }: CompletedStepProps) {
  const { t } = useTranslation();
  const { submitInput } = useWorkSession();
  const value = useWorkView((view) => findStepValue(view, step));
  const isOtherBin = useWorkView((view) => step === 'bin' && selectIsOtherBin(view));
  const isDense = useWorkView((view) => isSingleRow(view, isCompact));
  const regularVariant = useWorkView((view) => (view.perUnit ? 'titleLarge' : 'label'));
  if (!value) return null;

  const name = t(`steps.names.${step}`);
  const text = formatStepValue(step, value);
  const signal = isOtherBin ? 'warning' : 'good';
  return (
    <Pressable
      role="button"
      aria-label={t('steps.reopen', { name, value: text })}
      onPress={() => submitInput({ type: 'reopenStep', step })}
      className={`min-h-14 grow justify-center rounded-input active:opacity-60 ${SIGNALS[signal].ground} ${
        isDense ? 'items-center px-1' : 'px-3'
      }`}
    >
      <Text variant="caption" tone={signal} numberOfLines={1}>
        <Icon name={isOtherBin ? 'alert' : 'check-bold'} size={12} color={SIGNALS[signal].ink} />
        {` ${isOtherBin && !isDense ? t('steps.otherBin') : name}`}
      </Text>
      <Text variant={isDense ? 'caption' : regularVariant} numberOfLines={isDense ? 1 : 2}>
        {isDense && step === 'pallet' ? abbreviatePalletId(text) : text}
      </Text>
    </Pressable>
  );
});
