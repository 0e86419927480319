import { memo, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Keypad } from '../../components/keypad';
import { Text } from '../../components/text';
import { decimalMark } from '../../lib/format';
import type { WorkInput, WorkView } from '../../lib/work/types';
import { KeypadDisplay } from './keypad-display';
import { appendKey, selectHasKeypad, selectKeypadStep } from './keypad-step';
import { RetainedView } from './retained-view';
import { StepFeedback } from './step-feedback';
import { StepPanel } from './step-panel';
import { useWorkView } from './steps-slice';
import { useKeypadText } from './use-keypad-text';

const selectError = ({ feedback }: WorkView) => (feedback?.severity === 'error' ? feedback : null);

interface KeypadPanelProps {
  isCompact: boolean;
  onInput: (input: WorkInput) => void;
}

/** The current step when it is entered on the keypad. */
export function KeypadPanel({ isCompact, onInput }: KeypadPanelProps) {
  const [typedText, setTypedText] = useKeypadText();
  return (
    <RetainedView selectIsVisible={selectHasKeypad} className={`grow ${isCompact ? 'gap-1' : 'gap-3'}`}>
      <KeypadForm isCompact={isCompact} onInput={onInput} typedText={typedText} setTypedText={setTypedText} />
    </RetainedView>
  );
}

interface KeypadFormProps extends KeypadPanelProps {
  typedText: string;
  setTypedText: (text: string) => void;
}

const KeypadForm = memo(function KeypadForm({ isCompact, onInput, typedText, setTypedText }: KeypadFormProps) {
  const step = useWorkView((view) => selectKeypadStep(view) ?? 'quantity');
  const error = useWorkView(selectError);
  // An error beside a newly typed value would seem to refer to that value.
  const [dismissedError, setDismissedError] = useState<WorkView['feedback']>(null);
  const isErrorDismissed = error !== null && error === dismissedError;
  const hasSuggestion = useWorkView((view) => view.suggestedQty !== null);

  const handleKey = useCallback(
    (key: string) => {
      setDismissedError(error);
      setTypedText(appendKey(step, typedText, key));
    },
    [error, step, typedText, setTypedText],
  );
  const handleErase = useCallback(() => setTypedText(typedText.slice(0, -1)), [typedText, setTypedText]);

  function submitValue() {
    onInput(typedText === '' ? { type: 'acceptSuggestion' } : { type: 'enterText', text: typedText });
    setTypedText('');
  }

  return (
    <>
      <StepPanel isCompact={isCompact} hasError={error !== null && !isErrorDismissed}>
        <KeypadDisplay step={step} typedText={typedText} isCompact={isCompact} />
        {!isErrorDismissed && <StepFeedback isCompact={isCompact} onInput={onInput} />}
      </StepPanel>
      <View className="flex-row gap-1">
        <View className="flex-1">
          <Keypad onKey={handleKey} onErase={handleErase} mark={step === 'quantity' ? decimalMark() : undefined} />
        </View>
        <ConfirmKey isDisabled={typedText === '' && !hasSuggestion} onPress={submitValue} />
      </View>
    </>
  );
});

function ConfirmKey({ isDisabled, onPress }: { isDisabled: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`w-1/5 items-center justify-center rounded-input bg-primary active:opacity-70 ${isDisabled ? 'opacity-40' : ''}`}
    >
      <Text variant="headline" tone="inverse">
        {t('steps.confirm')}
      </Text>
    </Pressable>
  );
}
