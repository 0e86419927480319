import { Button } from './button';
import { Notice } from './notice';
import { OfflineNotice } from './offline-notice';
import { PageFooter } from './page';

interface FormFooterProps {
  label: string;
  form: { isSubmitting: boolean; submitError: string | null; submitForm: () => void };
}

/** Keeps the submit button and its error above the keyboard, at any scroll position. */
export function FormFooter({ label, form }: FormFooterProps) {
  return (
    <PageFooter>
      {form.submitError ? <Notice signal="bad" text={form.submitError} /> : <OfflineNotice />}
      <Button label={label} busy={form.isSubmitting} onPress={form.submitForm} />
    </PageFooter>
  );
}
