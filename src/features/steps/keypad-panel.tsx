import { parseTypedDate } from '@dockbeam/core/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { Keypad } from '../../components/keypad';
import { Text, type TextTone } from '../../components/text';
import { decimalMark, formatDate, formatQuantity } from '../../lib/format';
import { useScanner } from '../../lib/scan-input/scan-provider';
import { useTypedText } from '../../lib/scan-input/use-typed-text';
import { useToday } from '../../lib/use-today';
import type { WorkInput } from '../../lib/work/types';
import { appendKey, type KeypadStep } from './keypad-step';
import { StepFeedback } from './step-feedback';
import { StepPanel } from './step-panel';
import { useWorkView } from './steps-slice';

const COMPACT_VALUE_VARIANTS = { quantity: 'headlineLarge', expiry: 'headline' } as const;

interface KeypadPanelProps {
  step: KeypadStep;
  isCompact: boolean;
  onInput: (input: WorkInput) => void;
}

/** The current step when it is entered on the keypad. */
export function KeypadPanel(props: KeypadPanelProps) {
  // Digits typed for one entry must not carry over when a scan moves on to another.
  const entryKey = useWorkView((view) => `${props.step}/${view.focus?.line.id}/${view.entryCount}`);
  return <KeypadForm key={entryKey} {...props} />;
}

function KeypadForm({ step, isCompact, onInput }: KeypadPanelProps) {
  const { t } = useTranslation();
  const { clearTypedText: clearHardwareText } = useScanner();
  const hardwareText = useTypedText();
  const [keypadText, setKeypadText] = useState('');
  const typedText = hardwareText || keypadText;
  const hasSuggestion = useWorkView((view) => view.suggestedQty !== null);
  const display = useKeypadDisplay(step, typedText);

  function setTypedText(text: string) {
    clearHardwareText();
    setKeypadText(text);
  }

  function submitValue() {
    onInput(typedText === '' ? { type: 'acceptSuggestion' } : { type: 'enterText', text: typedText });
    setTypedText('');
  }

  return (
    <>
      <StepPanel isCompact={isCompact}>
        <View className={`items-center ${isCompact ? 'flex-row justify-between gap-2 px-1' : 'gap-1'}`}>
          <Text role="heading" aria-live="polite" variant={isCompact ? 'label' : 'headlineLarge'} className="shrink">
            {t(`steps.instructions.${step}`)}
          </Text>
          <Text
            variant={isCompact ? COMPACT_VALUE_VARIANTS[step] : 'displayLarge'}
            tone={display.tone}
            className="shrink-0"
          >
            {display.text}
          </Text>
        </View>
        <StepFeedback isCompact={isCompact} onInput={onInput} />
      </StepPanel>
      <View className="flex-row gap-1">
        <View className="flex-1">
          <Keypad
            onKey={(key) => setTypedText(appendKey(step, typedText, key))}
            onErase={() => setTypedText(typedText.slice(0, -1))}
            mark={step === 'quantity' ? decimalMark() : undefined}
          />
        </View>
        <Button
          label={t('steps.confirm')}
          disabled={typedText === '' && !hasSuggestion}
          onPress={submitValue}
          className="w-1/5"
        />
      </View>
    </>
  );
}

function useKeypadDisplay(step: KeypadStep, typedText: string): { text: string; tone: TextTone } {
  const { t } = useTranslation();
  const today = useToday();
  const uom = useWorkView((view) => view.focus?.line.uom ?? '');
  const suggestedQty = useWorkView((view) => view.suggestedQty);
  const rejectedDate = useWorkView((view) => view.steps.find(({ state }) => state === 'rejected')?.value);

  if (step === 'quantity') {
    if (typedText !== '') return { text: `${typedText} ${uom}`, tone: 'plain' };
    if (suggestedQty !== null) return { text: `${formatQuantity(suggestedQty)} ${uom}`, tone: 'info' };
    return { text: `– ${uom}`, tone: 'quiet' };
  }
  if (typedText !== '') {
    const date = parseTypedDate(typedText, today);
    return { text: date ? formatDate(date) : typedText, tone: 'plain' };
  }
  if (rejectedDate) return { text: formatDate(rejectedDate), tone: 'bad' };
  return { text: t('steps.datePlaceholder'), tone: 'quiet' };
}
