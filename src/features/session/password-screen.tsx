import { authRoutes } from '@dockbeam/core/api/auth';
import { LIMITS } from '@dockbeam/core/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormFooter } from '../../components/form-footer';
import { Page, PageBody, PageHeader } from '../../components/page';
import { useSnackbar } from '../../components/snackbar';
import { Text } from '../../components/text';
import { TextField } from '../../components/text-field';
import { UnsavedChangesGuard } from '../../components/unsaved-changes-guard';
import { useHandheld } from '../../lib/runtime';
import { useStatus } from '../../lib/status-slice';
import { useZodForm } from '../../lib/use-zod-form';

const passwordFormSchema = authRoutes.changePassword.body
  .extend({ repeatedPassword: z.string() })
  .refine((values) => values.repeatedPassword === values.newPassword, { path: ['repeatedPassword'] });

export function PasswordScreen() {
  const { t } = useTranslation();
  const { session } = useHandheld();
  const showSnackbar = useSnackbar();
  const email = useStatus((status) => status.account?.user.email);
  const [isSaved, setIsSaved] = useState(false);

  const form = useZodForm({
    schema: passwordFormSchema,
    initialValues: { currentPassword: '', newPassword: '', repeatedPassword: '' },
    errorMessages: {
      currentPassword: t('session.passwordMissing'),
      newPassword: t('forms.passwordInvalid', LIMITS.passwordLength),
      repeatedPassword: t('session.password.mismatch'),
    },
    fieldByErrorCode: { wrongPassword: 'currentPassword' },
    async onSubmit({ currentPassword, newPassword }) {
      await session.changePassword(currentPassword, newPassword);
      showSnackbar(t('session.password.changed'));
      setIsSaved(true);
    },
  });

  return (
    <Page>
      <PageHeader title={t('session.password.title')} />
      <PageBody>
        <Text variant="label" className="px-1">
          {email}
        </Text>
        <TextField
          password
          label={t('session.password.current')}
          autoComplete="current-password"
          {...form.getTextFieldProps('currentPassword', 'newPassword')}
        />
        <TextField
          password
          label={t('forms.newPassword')}
          hint={t('forms.passwordHint', LIMITS.passwordLength)}
          autoComplete="new-password"
          {...form.getTextFieldProps('newPassword', 'repeatedPassword')}
        />
        <TextField
          password
          label={t('session.password.repeat')}
          autoComplete="new-password"
          {...form.getTextFieldProps('repeatedPassword')}
        />
        <Text variant="bodySmall" tone="quiet" className="px-1">
          {t('session.password.message')}
        </Text>
      </PageBody>
      <FormFooter form={form} label={t('session.password.title')} />
      <UnsavedChangesGuard isDirty={form.isDirty} isSaved={isSaved} />
    </Page>
  );
}
