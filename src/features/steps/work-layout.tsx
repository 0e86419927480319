import { useKeepAwake } from 'expo-keep-awake';
import { Stack, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Waiting } from '../../components/blank-slate';
import { Page } from '../../components/page';
import { colors } from '../../theme/tokens';
import { UnavailableDocument } from './unavailable-document';
import { useOpenSession } from './use-open-session';
import { WorkSessionContext } from './work-session-context';

const SCREEN_OPTIONS = {
  headerShown: false,
  animation: 'none',
  contentStyle: { backgroundColor: colors.background },
} as const;

/** Provides one work session to Line Steps and Review. */
export function WorkLayout() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { session, error } = useOpenSession(id);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  if (error) return <UnavailableDocument title={t('common.notLoaded')} sentence={error} />;
  if (session === null)
    return <UnavailableDocument title={t('steps.closed.title')} sentence={t('steps.closed.sentence')} />;
  if (!session) {
    return (
      <Page>
        <Waiting />
      </Page>
    );
  }
  return (
    <WorkSessionContext value={session}>
      <Stack screenOptions={SCREEN_OPTIONS} />
    </WorkSessionContext>
  );
}
