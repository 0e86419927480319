import type { Role, User } from '@dockbeam/core/model/account';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/card';
import { Icon } from '../../components/icon';
import { StatusPill, type StatusLook } from '../../components/status-pill';
import { Text } from '../../components/text';

export const ROLE_LOOKS: Record<Role, StatusLook> = {
  operator: { signal: 'quiet', icon: 'account-hard-hat' },
  supervisor: { signal: 'info', icon: 'shield-account' },
};

const BADGE_LOOKS: Record<Exclude<User['badge'], 'none'>, StatusLook> = {
  active: { signal: 'good', icon: 'badge-account-horizontal' },
  locked: { signal: 'bad', icon: 'lock' },
};

export function UserCard({ user }: { user: User }) {
  const { t } = useTranslation();
  return (
    <Card
      className="flex-row items-center gap-2 py-3 pl-4 pr-2"
      onPress={() => router.push({ pathname: '/staff-member', params: { id: user.id } })}
    >
      <View className="flex-1">
        <Text variant="title" numberOfLines={2}>
          {user.name}
        </Text>
        <Text variant="bodySmall" tone="quiet" numberOfLines={1}>
          {user.email}
        </Text>
        <View className="mt-2 flex-row flex-wrap gap-1">
          {!user.active && <StatusPill signal="warning" icon="account-off" label={t('staff.deactivated')} />}
          <StatusPill {...ROLE_LOOKS[user.role]} label={t(`roles.${user.role}`)} />
          {user.locationCode && <StatusPill signal="quiet" icon="map-marker" label={user.locationCode} />}
          {user.badge !== 'none' && (
            <StatusPill {...BADGE_LOOKS[user.badge]} label={t(`staff.badge.states.${user.badge}`)} />
          )}
        </View>
      </View>
      <Icon name="chevron-right" />
    </Card>
  );
}
