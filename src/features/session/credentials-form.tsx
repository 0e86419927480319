import { passwordCredentialsSchema, type Credentials } from '@dockbeam/core/api/auth';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { Notice } from '../../components/notice';
import { TextField } from '../../components/text-field';
import { useZodForm } from '../../lib/use-zod-form';

interface CredentialsFormProps {
  submitLabel: string;
  autoFocus?: boolean;
  onSubmit: (credentials: Credentials) => Promise<unknown>;
}

export function CredentialsForm({ submitLabel, autoFocus, onSubmit }: CredentialsFormProps) {
  const { t } = useTranslation();
  const form = useZodForm({
    schema: passwordCredentialsSchema,
    initialValues: { email: '', password: '' },
    errorMessages: { email: t('forms.emailInvalid'), password: t('session.passwordMissing') },
    onSubmit,
  });

  return (
    <View className="gap-3">
      <TextField
        label={t('forms.email')}
        inputMode="email"
        autoComplete="email"
        autoFocus={autoFocus}
        {...form.getTextFieldProps('email', 'password')}
      />
      <TextField
        password
        label={t('forms.password')}
        autoComplete="current-password"
        {...form.getTextFieldProps('password')}
      />
      {form.submitError && <Notice signal="bad" text={form.submitError} />}
      <Button label={submitLabel} busy={form.isSubmitting} onPress={form.submitForm} className="mt-1" />
    </View>
  );
}
