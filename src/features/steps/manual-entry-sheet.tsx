import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { Section } from '../../components/section';
import { Sheet } from '../../components/sheet';
import { TextField } from '../../components/text-field';
import { TruncatedList } from '../../components/truncated-list';
import type { WorkInput, WorkSession } from '../../lib/work/types';
import { describeFeedback } from './describe-feedback';
import { useWorkView } from './steps-slice';
import { StockOptionCard } from './stock-option-card';
import { useWorkSession } from './work-session-context';

/** For a damaged label: takes the current step's value from the soft keyboard or, for an outbound lot, from a list. */
export function ManualEntrySheet({ onInput, onClose }: { onInput: WorkSession['submitInput']; onClose: () => void }) {
  const { t } = useTranslation();
  const session = useWorkSession();
  const step = useWorkView((view) => view.currentStep);
  const uom = useWorkView((view) => view.focus?.line.uom ?? '');
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  async function submitValue(input: WorkInput) {
    await onInput(input);
    const { feedback } = session.getView();
    if (feedback?.severity === 'error') setError(describeFeedback(feedback));
    else onClose();
  }

  function changeText(newText: string) {
    setText(newText);
    setError(undefined);
  }

  function submitText() {
    if (text.trim() !== '') void submitValue({ type: 'enterText', text });
  }

  if (!step) return null;
  const selectableLots = step === 'lot' ? session.listSelectableLots() : [];
  return (
    <Sheet
      title={t('steps.manualEntry')}
      onClose={onClose}
      actions={<Button label={t('steps.confirm')} disabled={text.trim() === ''} onPress={submitText} />}
    >
      <TextField
        label={t(`steps.names.${step}`)}
        autoFocus={selectableLots.length === 0}
        autoCapitalize="characters"
        autoComplete="off"
        value={text}
        error={error}
        onChangeText={changeText}
        onSubmitEditing={submitText}
      />
      {selectableLots.length > 0 && (
        <Section title={t('steps.selectLot')}>
          <TruncatedList
            items={selectableLots}
            renderItem={(option, index) => (
              <StockOptionCard
                key={index}
                option={{ ...option, binCode: null }}
                uom={uom}
                onPress={() => submitValue({ type: 'selectLot', lotNo: option.lotNo ?? '' })}
              />
            )}
          />
        </Section>
      )}
    </Sheet>
  );
}
