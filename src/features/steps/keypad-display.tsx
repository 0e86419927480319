import { parseTypedDate } from '@dockbeam/core/dates';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, type TextTone } from '../../components/text';
import { formatDate, formatQuantity } from '../../lib/format';
import { useToday } from '../../lib/use-today';
import type { KeypadStep } from './keypad-step';
import { useWorkView } from './steps-slice';

const COMPACT_VALUE_VARIANTS = { quantity: 'headlineLarge', expiry: 'headline' } as const;

interface KeypadDisplayProps {
  step: KeypadStep;
  typedText: string;
  isCompact: boolean;
}

/** The instruction, with the typed value or else the suggestion, the rejected date or a placeholder. */
export function KeypadDisplay({ step, typedText, isCompact }: KeypadDisplayProps) {
  const { t } = useTranslation();
  const { text, tone } = useDisplayValue(step, typedText);
  return (
    <View className={`items-center ${isCompact ? 'flex-row justify-between gap-2 px-1' : 'gap-1'}`}>
      <Text role="heading" aria-live="polite" variant={isCompact ? 'label' : 'headlineLarge'} className="shrink">
        {t(`steps.instructions.${step}`)}
      </Text>
      <Text variant={isCompact ? COMPACT_VALUE_VARIANTS[step] : 'displayLarge'} tone={tone} className="shrink-0">
        {text}
      </Text>
    </View>
  );
}

function useDisplayValue(step: KeypadStep, typedText: string): { text: string; tone: TextTone } {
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
