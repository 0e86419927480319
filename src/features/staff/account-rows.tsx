import { LIMITS } from '@dockbeam/core/limits';
import { newPasswordSchema, type User } from '@dockbeam/core/model/account';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/confirm-sheet';
import { FieldSheet } from '../../components/field-sheet';
import { SheetRow } from '../../components/sheet-row';
import { useSnackbar } from '../../components/snackbar';
import { useHandheld } from '../../lib/runtime';

export interface UserRowProps {
  user: User;
  /** Receives the user as the server returned it after the row's action. */
  onUserChange: (user: User) => void;
}

export function ResetPasswordRow({ user, onUserChange }: UserRowProps) {
  const { t } = useTranslation();
  const { callApi } = useHandheld();
  const showSnackbar = useSnackbar();

  async function resetPassword(password: string) {
    onUserChange(await callApi('updateUser', { params: { id: user.id }, body: { password } }));
    showSnackbar(t('staff.password.done'));
  }

  return (
    <SheetRow
      icon="lock-reset"
      hue="teal"
      title={t('staff.password.title')}
      description={t('staff.password.description')}
      renderSheet={(sheetProps) => (
        <FieldSheet
          {...sheetProps}
          message={t('staff.password.message', { name: user.name })}
          field={{
            label: t('forms.newPassword'),
            hint: t('forms.passwordHint', LIMITS.passwordLength),
            password: true,
            autoComplete: 'off',
          }}
          schema={newPasswordSchema}
          errorMessage={t('forms.passwordInvalid', LIMITS.passwordLength)}
          submitLabel={t('staff.password.submit')}
          onSubmit={resetPassword}
        />
      )}
    />
  );
}

export function ActivationRow({ user, onUserChange }: UserRowProps) {
  const { t } = useTranslation();
  const { callApi } = useHandheld();
  const showSnackbar = useSnackbar();
  const action = user.active ? 'deactivate' : 'reactivate';

  async function toggleActive() {
    onUserChange(await callApi('updateUser', { params: { id: user.id }, body: { active: !user.active } }));
    showSnackbar(t(user.active ? 'staff.deactivate.done' : 'staff.added', { name: user.name }));
  }

  return (
    <SheetRow
      icon={user.active ? 'account-off' : 'account-check'}
      hue={user.active ? 'brick' : 'teal'}
      title={t(`staff.${action}.title`)}
      description={t(`staff.${action}.description`)}
      renderSheet={(sheetProps) => (
        <ConfirmSheet
          {...sheetProps}
          title={t(`staff.${action}.question`)}
          danger={user.active}
          message={t(`staff.${action}.message`, { name: user.name })}
          confirmLabel={t(`staff.${action}.title`)}
          onConfirm={toggleActive}
        />
      )}
    />
  );
}
