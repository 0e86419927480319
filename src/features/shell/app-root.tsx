import { hide as hideSplash } from 'expo-splash-screen';
import { reloadAppAsync } from 'expo';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { BlankSlate } from '../../components/blank-slate';
import { RuntimeContext } from '../../lib/runtime';
import type { DeviceServices } from '../../lib/services';
import { colors } from '../../theme/tokens';
import { initializeApp } from './initialize-app';
import { CrashGuard } from './crash-guard';

interface AppRootProps {
  services: DeviceServices;
  Frame: ComponentType<{ children: ReactNode }>;
  children: ReactNode;
}

const restart = () => void reloadAppAsync();

/** Keeps the splash up until the database is open, then provides the running app to its screens. */
export function AppRoot({ services, Frame, children }: AppRootProps) {
  const { t } = useTranslation();
  const [app, setApp] = useState<Awaited<ReturnType<typeof initializeApp>> | 'failed'>();

  useEffect(() => {
    initializeApp(services)
      .then(setApp, (error: Error) => {
        services.crashes.reportCrash(error);
        setApp('failed');
      })
      .finally(hideSplash);
  }, [services]);

  if (!app) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      {app === 'failed' ? (
        <BlankSlate
          icon="database-alert"
          title={t('shell.noStorage.title')}
          sentence={t('shell.noStorage.sentence')}
          action={{ label: t('common.tryAgain'), onPress: restart }}
        />
      ) : (
        <RuntimeContext value={app.runtime}>
          <Provider store={app.store}>
            <Frame>
              <CrashGuard onRecover={restart}>{children}</CrashGuard>
            </Frame>
          </Provider>
        </RuntimeContext>
      )}
    </GestureHandlerRootView>
  );
}
