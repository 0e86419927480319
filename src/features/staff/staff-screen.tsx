import type { User } from '@dockbeam/core/model/account';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BlankSlate } from '../../components/blank-slate';
import { Button } from '../../components/button';
import { CardList } from '../../components/card-list';
import { FilterPills } from '../../components/filter-pills';
import { Loaded } from '../../components/loaded';
import { Page, PageFooter, PageHeader } from '../../components/page';
import { SearchField } from '../../components/search-field';
import type { Handheld } from '../../lib/handheld/types/handheld';
import { filterByText } from '../../lib/text-search';
import { useServerQuery } from '../../lib/use-server-query';
import { UserCard } from './user-card';

const FILTERS = ['active', 'operator', 'supervisor', 'deactivated'] as const;
type Filter = (typeof FILTERS)[number];

const fetchUsers = ({ callApi }: Handheld) => callApi('users', {});

function filterUsers(users: User[], filter: Filter, searchText: string) {
  const matchesFilter = ({ active, role }: User) =>
    active ? filter === 'active' || filter === role : filter === 'deactivated';
  return filterByText(users.filter(matchesFilter), searchText, ({ name, email }) => `${name} ${email}`);
}

export function StaffScreen() {
  const { t } = useTranslation();
  const query = useServerQuery(fetchUsers);
  const [filter, setFilter] = useState<Filter>('active');
  const [searchText, setSearchText] = useState('');

  function resetFilters() {
    setFilter('active');
    setSearchText('');
  }

  return (
    <Page>
      <PageHeader title={t('staff.title')} />
      <View className="w-full max-w-column self-center">
        <View className="px-4 py-1">
          <SearchField label={t('staff.search')} value={searchText} onChangeText={setSearchText} />
        </View>
        <FilterPills
          label={t('staff.filter')}
          options={FILTERS.map((value) => ({ value, label: t(`staff.filters.${value}`) }))}
          selected={filter}
          onSelect={setFilter}
        />
      </View>
      <Loaded query={query}>
        {({ users }) => (
          <>
            <CardList
              data={filterUsers(users, filter, searchText)}
              criteria={`${filter} ${searchText}`}
              keyExtractor={(user) => user.id}
              renderItem={(user) => (
                <UserCard
                  user={user}
                  onPress={() => router.push({ pathname: '/staff-member', params: { id: user.id } })}
                />
              )}
              ListEmptyComponent={
                <BlankSlate
                  icon="account-search"
                  title={t('staff.empty.title')}
                  sentence={t('staff.empty.sentence')}
                  action={{ label: t('staff.empty.action'), onPress: resetFilters }}
                />
              }
            />
            <PageFooter>
              <Button icon="account-plus" label={t('staff.add')} onPress={() => router.push('/staff-member')} />
            </PageFooter>
          </>
        )}
      </Loaded>
    </Page>
  );
}
