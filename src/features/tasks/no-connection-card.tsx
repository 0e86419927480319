import { router, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankSlate } from '../../components/blank-slate';
import { Card } from '../../components/card';
import { useIsSupervisor } from '../../lib/status-slice';

function openSetup() {
  router.push('/setup');
}

/** Opens Connection Setup once for a supervisor, and remains as the way back to it. */
export function NoConnectionCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSupervisor = useIsSupervisor();

  useEffect(() => {
    if (isSupervisor && navigation.isFocused()) openSetup();
  }, [isSupervisor, navigation]);

  return (
    <Card floating>
      <BlankSlate
        icon="connection"
        title={t('tasks.noConnection.title')}
        sentence={t(isSupervisor ? 'tasks.noConnection.supervisor' : 'tasks.noConnection.operator')}
        action={isSupervisor ? { label: t('settings.setup.title'), onPress: openSetup } : undefined}
      />
    </Card>
  );
}
