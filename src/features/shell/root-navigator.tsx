import { router, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';
import { paperTheme } from '../../theme/paper-theme';
import { colors } from '../../theme/tokens';
import { CrashGuard } from './crash-guard';

const SCREEN_OPTIONS = { headerShown: false, contentStyle: { backgroundColor: colors.background } };

const guardScreen = ({ children }: { children: ReactNode }) => (
  <CrashGuard onRecover={() => router.dismissTo('/')}>{children}</CrashGuard>
);

export function RootNavigator() {
  return (
    <PaperProvider theme={paperTheme}>
      <StatusBar style="dark" />
      <Stack screenOptions={SCREEN_OPTIONS} screenLayout={guardScreen} />
    </PaperProvider>
  );
}
