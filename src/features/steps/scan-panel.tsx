import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { IconSquare } from '../../components/icon';
import { Notice } from '../../components/notice';
import { Text } from '../../components/text';
import type { WorkInput } from '../../lib/work/types';
import { selectInstruction } from './describe-feedback';
import { StepFeedback } from './step-feedback';
import { STEP_ICONS } from './step-icons';
import { StepPanel } from './step-panel';
import { useWorkView } from './steps-slice';
import { ToolbarButton } from './toolbar-button';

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
  const unsupportedReason = useWorkView((view) => view.focus?.line.unsupported);
  const canIssueSscc = useWorkView((view) => view.canIssueSscc && view.currentStep === 'pallet');
  const canChangeLot = useWorkView(
    (view) => view.perUnit && view.steps.some((stepView) => stepView.step === 'lot' && stepView.state === 'done'),
  );

  return (
    <StepPanel isCompact={isCompact}>
      {unsupportedReason && <Notice signal="warning" text={t(`feedback.lineUnsupported.${unsupportedReason}`)} />}
      {step && (
        <View className={`flex-row items-center gap-3 ${isCompact ? 'pl-2' : ''}`}>
          <IconSquare name={STEP_ICONS[step]} size={isCompact ? 40 : 56} />
          <Text role="heading" aria-live="polite" variant={isCompact ? 'headlineLarge' : 'display'} className="flex-1">
            {instruction}
          </Text>
          {step !== 'quantity' && (
            <ToolbarButton icon="keyboard-outline" label={t('steps.type')} onPress={onManualEntry} />
          )}
        </View>
      )}
      <StepFeedback isCompact={isCompact} onInput={onInput} />
      {canIssueSscc && (
        <Button look="tinted" icon="plus" label={t('steps.issueSscc')} onPress={() => onInput({ type: 'issueSscc' })} />
      )}
      {canChangeLot && (
        <Button
          look="tinted"
          icon="tag-edit"
          label={t('steps.changeLot')}
          onPress={() => onInput({ type: 'changeLot' })}
        />
      )}
    </StepPanel>
  );
}
