import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { Icon } from '../../components/icon';
import { SIGNALS } from '../../components/signal';
import { Text } from '../../components/text';
import { formatAmount } from '../../lib/format';
import { i18n } from '../../lib/i18n';
import type { WorkInput, WorkView } from '../../lib/work/types';
import { describeTracking } from '../review/describe-tracking';
import { describeFeedback } from './describe-feedback';
import { useWorkView } from './steps-slice';
import { ViewText } from './view-text';

const SIGNAL_BY_SEVERITY = { error: 'bad', warning: 'warning', success: 'good' } as const;

const selectMessage = ({ feedback }: WorkView) => feedback && describeFeedback(feedback);

function selectAvailability({ feedback }: WorkView) {
  if (!feedback || !('availableQty' in feedback)) return null;
  return i18n.t('steps.available', { amount: formatAmount(feedback.availableQty, feedback.uom) });
}

const selectOtherLine = ({ feedback }: WorkView) => (feedback && 'otherLine' in feedback ? feedback.otherLine : null);

export const selectHasRefusalActions = (view: WorkView) =>
  view.feedback?.code === 'lostSeparator' || Boolean(selectOtherLine(view));

interface StepFeedbackProps {
  isCompact: boolean;
  onInput: (input: WorkInput) => void;
}

/** The result of the last input, with the actions that resolve it. */
export const StepFeedback = memo(function StepFeedback({ isCompact, onInput }: StepFeedbackProps) {
  const severity = useWorkView((view) => view.feedback?.severity);
  const availability = useWorkView(selectAvailability);
  if (!severity) return null;
  const signal = SIGNAL_BY_SEVERITY[severity];

  return (
    <>
      <View
        role={signal === 'bad' ? 'alert' : 'status'}
        aria-live="polite"
        className="flex-row justify-center gap-2 px-1.5"
      >
        <Icon name={SIGNALS[signal].icon} size={isCompact ? 20 : 26} color={SIGNALS[signal].ink} />
        <View className="shrink">
          <ViewText selectText={selectMessage} variant={isCompact ? 'label' : 'titleLarge'} tone={signal} />
          {availability && (
            <Text variant={isCompact ? 'caption' : 'label'} tone={signal}>
              {availability}
            </Text>
          )}
        </View>
      </View>
      {severity === 'error' && <RefusalActions onInput={onInput} />}
    </>
  );
});

function RefusalActions({ onInput }: Pick<StepFeedbackProps, 'onInput'>) {
  const { t } = useTranslation();
  const feedback = useWorkView((view) => view.feedback);
  const otherLine = useWorkView(selectOtherLine);

  if (feedback?.code === 'lostSeparator') {
    return (
      <>
        <Button
          look="secondary"
          label={describeTracking(feedback)}
          onPress={() => onInput({ type: 'answerSeparator', split: true })}
        />
        <Button
          look="secondary"
          label={describeTracking({ lotNo: feedback.scannedLotNo })}
          onPress={() => onInput({ type: 'answerSeparator', split: false })}
        />
      </>
    );
  }

  if (!otherLine) return null;
  return (
    <Button
      look="secondary"
      label={t('steps.goToLine', { itemNo: otherLine.itemNo })}
      onPress={() => onInput({ type: 'goToLine', lineId: otherLine.lineId })}
    />
  );
}
