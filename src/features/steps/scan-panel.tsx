import type { Step } from '@dockbeam/core/engine/input';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { IconSquare } from '../../components/icon';
import { Notice } from '../../components/notice';
import { Text } from '../../components/text';
import { joinFacts } from '../../lib/format';
import { i18n } from '../../lib/i18n';
import type { WorkInput, WorkView } from '../../lib/work/types';
import { selectInstruction } from './describe-feedback';
import { StepFeedback } from './step-feedback';
import { STEP_ICONS } from './step-icons';
import { selectHasError, StepPanel } from './step-panel';
import { useWorkView } from './steps-slice';
import { ToolbarButton } from './toolbar-button';
import { ViewText } from './view-text';

interface ScanPanelProps {
  isCompact: boolean;
  onInput: (input: WorkInput) => void;
  onManualEntry: () => void;
}

/** The current step when it expects a scan. */
export function ScanPanel({ isCompact, onInput, onManualEntry }: ScanPanelProps) {
  const { t } = useTranslation();
  const step = useWorkView((view) => view.currentStep);
  const instruction = useWorkView(selectInstruction);
  const hasError = useWorkView(selectHasError);
  const isComplete = useWorkView((view) => view.isComplete);
  const unsupportedReason = useWorkView((view) => view.focus?.line.unsupported);

  return (
    <StepPanel isCompact={isCompact} hasError={hasError}>
      <View className={`grow justify-center ${isCompact ? 'gap-1' : 'gap-2'}`}>
        {unsupportedReason && <Notice signal="warning" text={t(`feedback.lineUnsupported.${unsupportedReason}`)} />}
        {step && (
          <View className="items-center gap-2">
            {!isCompact && !hasError && (
              <IconSquare name={isComplete ? 'flag-checkered' : STEP_ICONS[step]} size={72} />
            )}
            <Text
              role="heading"
              aria-live="polite"
              variant={isCompact ? 'headlineLarge' : 'display'}
              className="text-center"
            >
              {instruction}
            </Text>
          </View>
        )}
        <StepFeedback isCompact={isCompact} onInput={onInput} />
      </View>
      {step && <StepActions onInput={onInput} onManualEntry={onManualEntry} />}
    </StepPanel>
  );
}

const selectCanChangeLot = ({ perUnit, steps }: WorkView) =>
  perUnit && steps.some(({ step, state }) => step === 'lot' && state === 'done');

/** Memoised, because a document alternates between a few lists of steps and each costs several translations. */
const describeNextSteps = weakMapMemoize((lng: string, ...steps: Step[]) => {
  const stepNames = joinFacts(...steps.map((step) => i18n.t(`steps.names.${step}`, { lng })));
  return stepNames && i18n.t('steps.nextSteps', { stepNames, lng });
});

function selectHint({ isComplete, steps }: WorkView) {
  if (isComplete) return i18n.t('steps.finishHint');
  const pendingSteps = steps.filter(({ state }) => state === 'pending').map(({ step }) => step);
  return describeNextSteps(i18n.language, ...pendingSteps);
}

const StepActions = memo(function StepActions({ onInput, onManualEntry }: Omit<ScanPanelProps, 'isCompact'>) {
  const { t } = useTranslation();
  const step = useWorkView((view) => view.currentStep);
  const canIssueSscc = useWorkView((view) => view.canIssueSscc);
  const canChangeLot = useWorkView(selectCanChangeLot);

  function renderMainAction() {
    if (step === 'pallet' && canIssueSscc) {
      return <Button look="tinted" label={t('steps.issueSscc')} onPress={() => onInput({ type: 'issueSscc' })} />;
    }
    if (canChangeLot) {
      return <Button look="tinted" label={t('steps.changeLot')} onPress={() => onInput({ type: 'changeLot' })} />;
    }
    return <ViewText selectText={selectHint} variant="caption" tone="quiet" className="pl-2" />;
  }

  return (
    <View className="flex-row items-center gap-1 pb-1">
      <View className="flex-1">{renderMainAction()}</View>
      {step !== 'quantity' && <ToolbarButton icon="keyboard-outline" label={t('steps.type')} onPress={onManualEntry} />}
    </View>
  );
});
