import { newUserSchema } from '@dockbeam/core/api/users';
import { personNameSchema, type User } from '@dockbeam/core/model/account';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormFooter } from '../../components/form-footer';
import { OptionGroup } from '../../components/option-row';
import { PageBody } from '../../components/page';
import { useSnackbar } from '../../components/snackbar';
import { UnsavedChangesGuard } from '../../components/unsaved-changes-guard';
import { getChangedFields } from '../../lib/changed-fields';
import { useHandheld } from '../../lib/runtime';
import { useStatus } from '../../lib/status-slice';
import { useZodForm } from '../../lib/use-zod-form';
import { ActivationRow, ResetPasswordRow } from './account-rows';
import { IssueBadgeRow, RevokeBadgeRow } from './badge-rows';
import { AssignmentRows, NameField } from './profile-fields';
import { UserCard } from './user-card';

const profileSchema = newUserSchema.pick({ name: true, role: true, locationCode: true });

/** Save applies to the profile fields. The badge, password and activation rows each take effect immediately. */
export function EditUserForm({ initialUser }: { initialUser: User }) {
  const { t } = useTranslation();
  const { callApi } = useHandheld();
  const showSnackbar = useSnackbar();
  const [user, setUser] = useState(initialUser);
  const [isSaved, setIsSaved] = useState(false);
  const isSignedInUser = useStatus((status) => status.account?.user.id === user.id);
  const [initialValues] = useState({ name: user.name, role: user.role, locationCode: user.locationCode });

  const form = useZodForm({
    schema: profileSchema,
    initialValues,
    errorMessages: { name: t('staff.nameInvalid', { max: personNameSchema.maxLength }) },
    async onSubmit(values) {
      // An unchanged field is not sent, because another supervisor may have changed it since this screen loaded.
      await callApi('updateUser', { params: { id: user.id }, body: getChangedFields(initialValues, values) });
      showSnackbar(t('staff.saved'));
      setIsSaved(true);
    },
  });

  return (
    <>
      <PageBody>
        <UserCard user={user} />
        <NameField {...form.getTextFieldProps('name')} />
        <AssignmentRows
          values={form.values}
          onRoleChange={(role) => form.setValue('role', role)}
          onLocationChange={(code) => form.setValue('locationCode', code)}
        />
        {user.active && (
          <OptionGroup title={t('staff.groups.signIn')}>
            {!isSignedInUser && <ResetPasswordRow user={user} onUserChange={setUser} />}
            <IssueBadgeRow user={user} onUserChange={setUser} />
            {user.badge !== 'none' && <RevokeBadgeRow user={user} onUserChange={setUser} />}
          </OptionGroup>
        )}
        <OptionGroup title={t('staff.groups.access')}>
          <ActivationRow user={user} onUserChange={setUser} />
        </OptionGroup>
      </PageBody>
      <FormFooter form={form} label={t('common.save')} />
      <UnsavedChangesGuard isDirty={form.isDirty} isSaved={isSaved} />
    </>
  );
}
