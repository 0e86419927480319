import type { Step } from '@dockbeam/core/engine/input';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/icon';
import { SIGNALS } from '../../components/signal';
import { Text } from '../../components/text';
import { abbreviatePalletId, formatDate, formatQuantity } from '../../lib/format';
import { selectKeypadStep } from './keypad-step';
import { selectHasRefusalActions } from './step-feedback';
import { useWorkView } from './steps-slice';
import { useWorkSession } from './work-session-context';

const MAX_COMPACT_STEP_COUNT = 3;

function formatStepValue(step: Step, value: string) {
  if (step === 'expiry') return formatDate(value);
  return step === 'quantity' ? formatQuantity(value) : value;
}

/** The finished steps of the current entry. Pressing one reopens it. */
export const CompletedSteps = memo(function CompletedSteps({ isCompact }: { isCompact: boolean }) {
  const steps = useWorkView((view) => view.steps);
  const perUnit = useWorkView((view) => view.perUnit);
  const hasKeypad = useWorkView((view) => selectKeypadStep(view) !== null);
  const hasRefusalActions = useWorkView(selectHasRefusalActions);
  let completedSteps = steps.filter(({ state }) => state === 'done');
  if (completedSteps.length === 0) return null;

  // Above the keypad, a compact screen has room for a single row: these steps, or a refusal's buttons.
  const isDense = isCompact && hasKeypad;
  if (isDense && hasRefusalActions) return null;
  if (isCompact && completedSteps.length > MAX_COMPACT_STEP_COUNT) {
    // The line card already shows the item.
    completedSteps = completedSteps.filter(({ step }) => step !== 'item');
  }
  const regularSize = perUnit ? 'large' : 'regular';
  return (
    <View className={`flex-row gap-1 ${isDense ? '' : 'flex-wrap'}`}>
      {completedSteps.map(({ step, value }) => (
        <CompletedStep key={step} step={step} value={value ?? ''} size={isDense ? 'dense' : regularSize} />
      ))}
    </View>
  );
});

const VALUE_VARIANTS = { dense: 'caption', regular: 'label', large: 'titleLarge' } as const;

interface CompletedStepProps {
  step: Step;
  value: string;
  size: keyof typeof VALUE_VARIANTS;
}

const CompletedStep = memo(function CompletedStep({ step, value, size }: CompletedStepProps) {
  const { t } = useTranslation();
  const { submitInput } = useWorkSession();
  const name = t(`steps.names.${step}`);
  const text = formatStepValue(step, value);
  const isDense = size === 'dense';
  // The receiving bin stays selected from line to line, so it can differ from the bin on the line card.
  const isOtherBin = useWorkView(({ focus }) => step === 'bin' && value !== (focus?.line.binCode ?? value));
  const signal = isOtherBin ? 'warning' : 'good';
  return (
    <Pressable
      role="button"
      aria-label={t('steps.reopen', { name, value: text })}
      onPress={() => submitInput({ type: 'reopenStep', step })}
      className={`min-h-14 min-w-14 max-w-full grow justify-center rounded-input active:opacity-60 ${
        isOtherBin ? 'bg-warning-container' : 'bg-success-container'
      } ${isDense ? 'items-center px-1' : 'px-3'} ${step === 'expiry' ? '' : 'shrink'}`}
    >
      <Text variant="caption" tone={signal} numberOfLines={1}>
        <Icon name={isOtherBin ? 'alert' : 'check-bold'} size={12} color={SIGNALS[signal].ink} />
        {` ${isOtherBin && !isDense ? t('steps.otherBin') : name}`}
      </Text>
      <Text variant={VALUE_VARIANTS[size]} numberOfLines={isDense ? 1 : 2}>
        {isDense && step === 'pallet' ? abbreviatePalletId(text) : text}
      </Text>
    </Pressable>
  );
});
