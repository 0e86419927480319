import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { BlankSlate } from '../../components/blank-slate';
import { Page } from '../../components/page';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Page>
      <BlankSlate
        icon="map-marker-question"
        title={t('shell.notFound.title')}
        sentence={t('shell.notFound.sentence')}
        action={{ label: t('shell.crashed.action'), onPress: () => router.replace('/') }}
      />
    </Page>
  );
}
