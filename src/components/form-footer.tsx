import { Button } from './button';
import { Notice } from './notice';
import { OfflineNotice } from './offline-notice';
import { PageFooter } from './page';

interface FormFooterProps {
  label: string;
  form: { isSubmitting: boolean; submitError: string | null; submitForm: () => void };
  /** The error of a picker row. Unlike a text field, a row cannot take focus to scroll into view. */
  pickerError?: string;
}

/** Keeps the submit button and its error above the keyboard, at any scroll position. */
export function FormFooter({ label, form, pickerError }: FormFooterProps) {
  const error = pickerError ?? form.submitError;
  return (
    <PageFooter>
      {error ? <Notice signal="bad" text={error} /> : <OfflineNotice />}
      <Button label={label} busy={form.isSubmitting} onPress={form.submitForm} />
    </PageFooter>
  );
}
