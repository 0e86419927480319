import { useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '../../components/loaded';
import { Page, PageHeader } from '../../components/page';
import { ApiError } from '../../lib/handheld/api/api-error';
import type { Handheld } from '../../lib/handheld/types/handheld';
import { useServerQuery } from '../../lib/use-server-query';
import { AddUserForm } from './add-user-form';
import { EditUserForm } from './edit-user-form';

/** Edits the user in the `id` parameter, or adds one if it is absent. */
export function StaffMemberScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id?: string }>();
  if (id) return <EditUserPage userId={id} />;
  return (
    <Page>
      <PageHeader title={t('staff.add')} />
      <AddUserForm />
    </Page>
  );
}

function EditUserPage({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const fetchUser = useCallback(
    async ({ callApi }: Handheld) => {
      const user = (await callApi('users', {})).users.find(({ id }) => id === userId);
      if (!user) throw ApiError.refused('notFound', t('staff.notFound'));
      return user;
    },
    [userId, t],
  );
  const query = useServerQuery(fetchUser);

  return (
    <Page>
      <PageHeader title={t('staff.edit')} />
      <Loaded query={query}>{(user) => <EditUserForm initialUser={user} />}</Loaded>
    </Page>
  );
}
