import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { Icon } from '../../components/icon';
import { SIGNALS } from '../../components/signal';
import { Text } from '../../components/text';
import { formatAmount } from '../../lib/format';
import type { WorkInput } from '../../lib/work/types';
import { describeTracking } from '../review/describe-tracking';
import { describeFeedback } from './describe-feedback';
import { useWorkView } from './steps-slice';

const SIGNAL_BY_SEVERITY = { error: 'bad', warning: 'warning', success: 'good' } as const;

interface StepFeedbackProps {
  isCompact: boolean;
  onInput: (input: WorkInput) => void;
}

/** The result of the last input, with the actions that resolve it. */
export const StepFeedback = memo(function StepFeedback({ isCompact, onInput }: StepFeedbackProps) {
  const { t } = useTranslation();
  const feedback = useWorkView((view) => view.feedback);
  if (!feedback) return null;
  const signal = SIGNAL_BY_SEVERITY[feedback.severity];
  const otherLine = 'otherLine' in feedback ? feedback.otherLine : null;

  return (
    <>
      <View role={signal === 'bad' ? 'alert' : 'status'} aria-live="polite" className="flex-row justify-center gap-2">
        <Icon name={SIGNALS[signal].icon} size={isCompact ? 20 : 26} color={SIGNALS[signal].ink} />
        <View className="shrink">
          <Text variant={isCompact ? 'label' : 'titleLarge'} tone={signal}>
            {describeFeedback(feedback)}
          </Text>
          {'availableQty' in feedback && (
            <Text variant={isCompact ? 'caption' : 'label'} tone={signal}>
              {t('steps.available', { amount: formatAmount(feedback.availableQty, feedback.uom) })}
            </Text>
          )}
        </View>
      </View>
      {otherLine && (
        <Button
          look="secondary"
          label={t('steps.goToLine', { itemNo: otherLine.itemNo })}
          onPress={() => onInput({ type: 'goToLine', lineId: otherLine.lineId })}
        />
      )}
      {feedback.code === 'lostSeparator' && (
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
      )}
    </>
  );
});
