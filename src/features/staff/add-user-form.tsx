import { newUserSchema } from '@dockbeam/core/api/users';
import { LIMITS } from '@dockbeam/core/limits';
import { personNameSchema } from '@dockbeam/core/model/account';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormFooter } from '../../components/form-footer';
import { PageBody } from '../../components/page';
import { useSnackbar } from '../../components/snackbar';
import { TextField } from '../../components/text-field';
import { UnsavedChangesGuard } from '../../components/unsaved-changes-guard';
import { useHandheld } from '../../lib/runtime';
import { useZodForm } from '../../lib/use-zod-form';
import { AssignmentRows, NameField } from './profile-fields';

export function AddUserForm() {
  const { t } = useTranslation();
  const { callApi } = useHandheld();
  const showSnackbar = useSnackbar();
  const [isSaved, setIsSaved] = useState(false);

  const form = useZodForm({
    schema: newUserSchema,
    initialValues: { name: '', email: '', password: '', role: 'operator', locationCode: null },
    errorMessages: {
      name: t('staff.nameInvalid', { max: personNameSchema.maxLength }),
      email: t('forms.emailInvalid'),
      password: t('forms.passwordInvalid', LIMITS.passwordLength),
    },
    fieldByErrorCode: { emailTaken: 'email' },
    async onSubmit(body) {
      const { name } = await callApi('addUser', { body });
      showSnackbar(t('staff.added', { name }));
      setIsSaved(true);
    },
  });

  return (
    <>
      <PageBody>
        <NameField {...form.getTextFieldProps('name', 'email')} />
        <TextField
          label={t('forms.email')}
          inputMode="email"
          autoComplete="off"
          {...form.getTextFieldProps('email', 'password')}
        />
        <TextField
          password
          label={t('forms.password')}
          hint={t('forms.passwordHint', LIMITS.passwordLength)}
          autoComplete="off"
          {...form.getTextFieldProps('password')}
          // Role and location follow, so the return key only closes the keyboard.
          onSubmitEditing={undefined}
        />
        <AssignmentRows
          values={form.values}
          onRoleChange={(role) => form.setValue('role', role)}
          onLocationChange={(code) => form.setValue('locationCode', code)}
        />
      </PageBody>
      <FormFooter form={form} label={t('common.save')} />
      <UnsavedChangesGuard isDirty={form.isDirty} isSaved={isSaved} />
    </>
  );
}
