import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/confirm-sheet';
import { IdentityCard } from '../../components/identity-card';
import { OfflineNotice } from '../../components/offline-notice';
import { OptionGroup, OptionRow } from '../../components/option-row';
import { Page, PageBody, PageHeader } from '../../components/page';
import { Text } from '../../components/text';
import { currentLanguage, LANGUAGES } from '../../lib/i18n';
import { useHandheld } from '../../lib/runtime';
import { useStatus } from '../../lib/status-slice';
import { LanguageSheet } from './language-sheet';

const SUPERVISOR_LINKS = [
  { key: 'setup', href: '/setup', icon: 'connection', hue: 'blue' },
  { key: 'staff', href: '/staff', icon: 'account-group', hue: 'violet' },
  { key: 'addHandheld', href: '/add-handheld', icon: 'qrcode-plus', hue: 'teal' },
  { key: 'recall', href: '/recall', icon: 'source-branch', hue: 'brick' },
  { key: 'activity', href: '/activity-report', icon: 'chart-bar', hue: 'amber' },
] as const;

export function SettingsScreen() {
  const { t } = useTranslation();
  const { session } = useHandheld();
  const user = useStatus((status) => status.account?.user);
  const serverUrl = useStatus((status) => status.serverUrl);
  const [activeSheet, setActiveSheet] = useState<'language' | 'signOut' | null>(null);
  const closeSheet = () => setActiveSheet(null);
  if (!user) return null;

  return (
    <Page tab>
      <PageHeader title={t('shell.tabs.settings')} onBack={null} />
      <PageBody>
        <IdentityCard user={user} />
        {user.role === 'supervisor' && (
          <OptionGroup title={t('settings.companySection')}>
            {SUPERVISOR_LINKS.map(({ key, href, icon, hue }) => (
              <OptionRow
                key={key}
                icon={icon}
                hue={hue}
                title={t(`settings.${key}.title`)}
                description={t(`settings.${key}.description`)}
                onPress={() => router.push(href)}
              />
            ))}
          </OptionGroup>
        )}
        <OptionGroup title={t('settings.deviceSection')}>
          <OptionRow
            icon="translate"
            hue="violet"
            title={t('settings.language')}
            description={LANGUAGES[currentLanguage()].name}
            onPress={() => setActiveSheet('language')}
          />
          <OptionRow
            icon="barcode-scan"
            hue="teal"
            title={t('settings.scannerTest.title')}
            description={t('settings.scannerTest.description')}
            onPress={() => router.push('/scanner-test')}
          />
          <OptionRow
            icon="server-network"
            title={t('settings.server')}
            description={serverUrl ?? undefined}
            onPress={() => router.push('/server')}
          />
        </OptionGroup>
        <OptionGroup title={t('settings.accountSection')}>
          <OptionRow
            icon="lock-reset"
            hue="amber"
            title={t('settings.password')}
            onPress={() => router.push('/password')}
          />
          <OptionRow
            icon="logout"
            hue="brick"
            title={t('settings.signOut.action')}
            onPress={() => setActiveSheet('signOut')}
          />
        </OptionGroup>
        <Text variant="caption" tone="quiet" className="text-center">
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </Text>
      </PageBody>
      {activeSheet === 'language' && <LanguageSheet onClose={closeSheet} />}
      {activeSheet === 'signOut' && (
        <ConfirmSheet
          title={t('settings.signOut.title')}
          message={t('settings.signOut.message')}
          confirmLabel={t('settings.signOut.action')}
          onConfirm={session.signOut}
          onClose={closeSheet}
        >
          <OfflineNotice text={t('settings.signOut.offline')} />
        </ConfirmSheet>
      )}
    </Page>
  );
}
