import type { ComponentProps } from 'react';
import { z } from 'zod';
import { useZodForm } from '../lib/use-zod-form';
import { Button } from './button';
import { Notice } from './notice';
import { Sheet } from './sheet';
import { Text } from './text';
import { TextField } from './text-field';

interface FieldSheetProps<Value> {
  title: string;
  message: string;
  field: Pick<ComponentProps<typeof TextField>, 'label' | 'hint' | 'password' | 'inputMode' | 'autoComplete'>;
  initialText?: string;
  schema: z.ZodType<Value, string>;
  errorMessage: string;
  submitLabel: string;
  /** The sheet closes when this succeeds, and shows the error when it throws. */
  onSubmit: (value: Value) => unknown;
  onClose: () => void;
}

/** A bottom sheet that edits one validated value. */
export function FieldSheet<Value>(props: FieldSheetProps<Value>) {
  const { title, message, field, initialText = '', schema, errorMessage, submitLabel, onSubmit, onClose } = props;
  const form = useZodForm({
    schema: z.object({ value: schema }),
    initialValues: { value: initialText },
    errorMessages: { value: errorMessage },
    async onSubmit({ value }) {
      await onSubmit(value);
      onClose();
    },
  });

  return (
    <Sheet
      title={title}
      onClose={onClose}
      actions={
        <>
          {form.submitError && <Notice signal="bad" text={form.submitError} />}
          <Button label={submitLabel} busy={form.isSubmitting} onPress={form.submitForm} />
        </>
      }
    >
      <TextField autoFocus selectTextOnFocus {...field} {...form.getTextFieldProps('value')} />
      <Text variant="bodySmall" tone="quiet" className="px-1">
        {message}
      </Text>
    </Sheet>
  );
}
