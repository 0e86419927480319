import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Keypad } from '../../components/keypad';
import { Text } from '../../components/text';
import { decimalMark } from '../../lib/format';
import { useScanner } from '../../lib/scan-input/scan-provider';
import { useTypedText } from '../../lib/scan-input/use-typed-text';
import type { WorkInput, WorkView } from '../../lib/work/types';
import { KeypadDisplay } from './keypad-display';
import { appendKey, selectKeypadStep } from './keypad-step';
import { StepFeedback } from './step-feedback';
import { StepPanel } from './step-panel';
import { useWorkView } from './steps-slice';

/** Identifies the value that is being typed. Null while the keypad is hidden. */
function selectFieldKey(view: WorkView) {
  const step = selectKeypadStep(view);
  return step && `${step}/${view.focus?.line.id}/${view.entryCount}`;
}

const selectError = ({ feedback }: WorkView) => (feedback?.severity === 'error' ? feedback : null);

/** The current step when it is entered on the keypad. At other steps the keys stay mounted, to appear without delay. */
export function KeypadPanel({ isCompact, onInput }: { isCompact: boolean; onInput: (input: WorkInput) => void }) {
  const step = useWorkView(selectKeypadStep);
  const error = useWorkView(selectError);
  // An error beside a newly typed value would seem to refer to that value.
  const [dismissedError, setDismissedError] = useState<WorkView['feedback']>(null);
  const isErrorDismissed = error !== null && error === dismissedError;
  const hasSuggestion = useWorkView((view) => view.suggestedQty !== null);
  const [typedText, setTypedText] = useKeypadText(useWorkView(selectFieldKey));

  const keyLayout = step ?? 'quantity';
  const handleKey = useCallback(
    (key: string) => {
      setDismissedError(error);
      setTypedText(appendKey(keyLayout, typedText, key));
    },
    [error, keyLayout, typedText, setTypedText],
  );
  const handleErase = useCallback(() => setTypedText(typedText.slice(0, -1)), [typedText, setTypedText]);

  function submitValue() {
    onInput(typedText === '' ? { type: 'acceptSuggestion' } : { type: 'enterText', text: typedText });
    setTypedText('');
  }

  return (
    <>
      {step && (
        <StepPanel isCompact={isCompact} hasError={error !== null && !isErrorDismissed}>
          <KeypadDisplay step={step} typedText={typedText} isCompact={isCompact} />
          {!isErrorDismissed && <StepFeedback isCompact={isCompact} onInput={onInput} />}
        </StepPanel>
      )}
      <View className={step ? 'flex-row gap-1' : 'hidden'}>
        <View className="flex-1">
          <Keypad onKey={handleKey} onErase={handleErase} mark={keyLayout === 'quantity' ? decimalMark() : undefined} />
        </View>
        <ConfirmKey isDisabled={typedText === '' && !hasSuggestion} onPress={submitValue} />
      </View>
    </>
  );
}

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

/** The text typed on the screen or on hardware keys. It is cleared when `fieldKey` changes. */
function useKeypadText(fieldKey: string | null) {
  const { clearTypedText: clearHardwareText } = useScanner();
  const hardwareText = useTypedText();
  const [keypadText, setKeypadText] = useState('');
  const [previousFieldKey, setPreviousFieldKey] = useState(fieldKey);
  if (fieldKey !== previousFieldKey) {
    setPreviousFieldKey(fieldKey);
    setKeypadText('');
  }

  const setText = useCallback(
    (text: string) => {
      clearHardwareText();
      setKeypadText(text);
    },
    [clearHardwareText],
  );
  return [hardwareText || keypadText, setText] as const;
}
