import { router, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PaperProvider } from 'react-native-paper';
import { SnackbarHost } from '../../components/snackbar';
import { useServices } from '../../lib/runtime';
import { ScanProvider } from '../../lib/scan-input/scan-provider';
import { useIsSupervisor, useStatus } from '../../lib/status-slice';
import { paperTheme } from '../../theme/paper-theme';
import { colors } from '../../theme/tokens';
import { CameraOverlay } from '../scanner/camera-overlay';
import { CrashGuard } from './crash-guard';

const SCREEN_OPTIONS = { headerShown: false, contentStyle: { backgroundColor: colors.background } };

const renderScreenLayout = ({ children }: { children: ReactNode }) => (
  <CrashGuard onRecover={() => router.dismissTo('/')}>{children}</CrashGuard>
);

export function RootNavigator() {
  const { t } = useTranslation();
  const services = useServices();
  const separator = useStatus((status) => status.preferences.separator);
  return (
    <ScanProvider services={services} separator={separator} inputLabel={t('scanner.inputLabel')}>
      <PaperProvider theme={paperTheme}>
        <StatusBar style="dark" />
        <RootStack />
        <SnackbarHost />
        <CameraOverlay />
      </PaperProvider>
    </ScanProvider>
  );
}

function RootStack() {
  const isSignedIn = useStatus((status) => status.account !== null);
  const isSupervisor = useIsSupervisor();
  return (
    <Stack screenOptions={SCREEN_OPTIONS} screenLayout={renderScreenLayout}>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="flow/[kind]" />
        {/* The iOS back gesture cannot be intercepted to confirm leaving a partial entry. */}
        <Stack.Screen name="work/[id]" options={{ gestureEnabled: false }} />
        <Stack.Screen name="lookup" />
        <Stack.Screen name="password" />
        <Stack.Screen name="scanner-test" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="(auth)/sign-in" />
      </Stack.Protected>
      <Stack.Protected guard={isSupervisor}>
        <Stack.Screen name="setup" />
        <Stack.Screen name="add-handheld" />
        <Stack.Screen name="staff" />
        <Stack.Screen name="staff-member" />
        <Stack.Screen name="recall" />
        <Stack.Screen name="activity-report" />
      </Stack.Protected>
      <Stack.Screen name="server" />
    </Stack>
  );
}
