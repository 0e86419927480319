import { Button } from './button';
import { Notice } from './notice';
import { OfflineNotice } from './offline-notice';
import { PageFooter } from './page';

interface FormFooterProps {
  label: string;
  form: { isSubmitting: boolean; submitError: string | null; submitForm: () => void };
  /** An error that has no text field to appear beside. It takes precedence over `form.submitError`. */
  formError?: string;
}

/** Keeps the submit button and its error above the keyboard, at any scroll position. */
export function FormFooter({ label, form, formError }: FormFooterProps) {
  const error = formError ?? form.submitError;
  return (
    <PageFooter>
      {error ? <Notice signal="bad" text={error} /> : <OfflineNotice />}
      <Button label={label} busy={form.isSubmitting} onPress={form.submitForm} />
    </PageFooter>
  );
}
