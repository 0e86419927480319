import type { Role } from '@dockbeam/core/model/account';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStatus } from '../lib/status-slice';
import { Icon } from './icon';
import { SIGNALS } from './signal';
import { StatusPill, type StatusLook } from './status-pill';
import { Text } from './text';

export const ROLE_STYLES: Record<Role, StatusLook> = {
  operator: { signal: 'info', icon: 'account-hard-hat' },
  supervisor: { signal: 'warning', icon: 'shield-account' },
};

export function RolePill({ userRole }: { userRole: Role }) {
  const { t } = useTranslation();
  return <StatusPill {...ROLE_STYLES[userRole]} label={t(`roles.${userRole}`)} />;
}

/** The signed-in user's role, one caption line high. `iconOnly` moves the role's name into the accessibility label. */
export function CurrentRoleBadge({ iconOnly }: { iconOnly: boolean }) {
  const { t } = useTranslation();
  const userRole = useStatus((status) => status.account?.user.role);
  if (!userRole) return null;
  const { signal, icon } = ROLE_STYLES[userRole];
  const roleName = t(`roles.${userRole}`);
  return (
    <View
      accessible
      role="img"
      aria-label={roleName}
      className={`min-h-5 min-w-5 flex-row items-center justify-center gap-1 rounded-full ${SIGNALS[signal].ground} ${iconOnly ? '' : 'px-2'}`}
    >
      <Icon name={icon} size={14} color={SIGNALS[signal].ink} />
      {!iconOnly && (
        <Text variant="caption" tone={signal}>
          {roleName}
        </Text>
      )}
    </View>
  );
}
