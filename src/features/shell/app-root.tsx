import { hide as hideSplash } from 'expo-splash-screen';
import { reloadAppAsync } from 'expo';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { BlankSlate } from '../../components/blank-slate';
import { RuntimeContext } from '../../lib/runtime';
import { colors } from '../../theme/tokens';
import type { InitializedApp } from './initialize-app';
import { CrashGuard } from './crash-guard';

interface AppRootProps {
  /** Resolves to null if the database could not be opened. */
  initialization: Promise<InitializedApp | null>;
  Frame: ComponentType<{ children: ReactNode }>;
  children: ReactNode;
}

const restartApp = () => void reloadAppAsync();

/** Keeps the splash up until the database is open, then provides the running app to its screens. */
export function AppRoot({ initialization, Frame, children }: AppRootProps) {
  const { t } = useTranslation();
  const [app, setApp] = useState<InitializedApp | null>();

  useEffect(() => {
    void initialization.then(setApp).finally(hideSplash);
  }, [initialization]);

  if (app === undefined) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      {app === null ? (
        <BlankSlate
          icon="database-alert"
          title={t('shell.noStorage.title')}
          sentence={t('shell.noStorage.sentence')}
          action={{ label: t('common.tryAgain'), onPress: restartApp }}
        />
      ) : (
        <RuntimeContext value={app.runtime}>
          <Provider store={app.store}>
            <Frame>
              <CrashGuard onRecover={restartApp}>{children}</CrashGuard>
            </Frame>
          </Provider>
        </RuntimeContext>
      )}
    </GestureHandlerRootView>
  );
}
