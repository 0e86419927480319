import type { Role } from '@dockbeam/core/model/account';
import { useTranslation } from 'react-i18next';
import { useStatus } from '../lib/status-slice';
import { StatusPill, type StatusLook } from './status-pill';

export const ROLE_STYLES: Record<Role, StatusLook> = {
  operator: { signal: 'info', icon: 'account-hard-hat' },
  supervisor: { signal: 'warning', icon: 'shield-account' },
};

export function RolePill({ userRole }: { userRole: Role }) {
  const { t } = useTranslation();
  return <StatusPill {...ROLE_STYLES[userRole]} label={t(`roles.${userRole}`)} />;
}

/** Handhelds are shared, so headers show which role is signed in. */
export function CurrentRolePill() {
  const userRole = useStatus((status) => status.account?.user.role);
  return userRole ? <RolePill userRole={userRole} /> : null;
}
