import type { Barcode } from '@dockbeam/core/barcode/barcode';
import { readBadgeCode, readSetupCode } from '@dockbeam/core/barcode/own-codes';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BandScrollView } from '../../components/band-scroll-view';
import { BrandMark } from '../../components/brand-mark';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { GradientBand } from '../../components/gradient-band';
import { Notice } from '../../components/notice';
import { Text } from '../../components/text';
import { useHandheld } from '../../lib/runtime';
import { useScanner } from '../../lib/scan-input/scan-provider';
import { useStatus } from '../../lib/status-slice';
import { useDecodedScans } from '../../lib/use-decoded-scans';
import { BadgePinSheet } from './badge-pin-sheet';
import { CredentialsForm } from './credentials-form';
import { getServerHost } from './server-host';

/** Below this window height the brand is one row, so that the Sign in button is visible without scrolling. */
const COMPACT_HEIGHT = 680;

function decodeSignInScan({ text }: Barcode) {
  const badge = readBadgeCode(text);
  const address = readSetupCode(text);
  return badge || address ? { badge, address } : null;
}

export function SignInScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const serverUrl = useStatus((status) => status.serverUrl);
  const [scannedBadge, setScannedBadge] = useState<string | null>(null);
  const acceptsBadges = useStatus((status) => status.badgeSignIn);

  const { scanError } = useDecodedScans({
    instruction: t(acceptsBadges ? 'session.scanBadgeOrSetupCode' : 'session.server.scanCode'),
    errorMessage: t('session.notBadgeOrSetupCode'),
    decodeBarcode: decodeSignInScan,
    onDecode({ badge, address }) {
      setScannedBadge(badge);
      if (address) router.push({ pathname: '/server', params: { address } });
    },
  });
  const error = scanError ?? (scannedBadge && !acceptsBadges ? t('errors.unknownDevice') : undefined);

  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-background">
      <BandScrollView contentContainerStyle={{ paddingBottom: insets.bottom + 16 }}>
        <BrandHeader />
        <View className="-mt-8 w-full max-w-[480px] gap-2 self-center px-4">
          <Card floating className="gap-3 p-5">
            <Text role="heading" variant="headline">
              {t(serverUrl ? 'session.signIn' : 'session.server.firstRunTitle')}
            </Text>
            {error && <Notice signal="bad" text={error} />}
            {serverUrl ? <SignInMethods acceptsBadges={acceptsBadges} /> : <ServerPrompt />}
          </Card>
          {serverUrl && (
            <Button
              compact
              look="link"
              label={t('session.serverLink', { host: getServerHost(serverUrl) })}
              onPress={() => router.push('/server')}
            />
          )}
        </View>
      </BandScrollView>
      {scannedBadge && acceptsBadges && <BadgePinSheet badge={scannedBadge} onClose={() => setScannedBadge(null)} />}
    </KeyboardAvoidingView>
  );
}

function BrandHeader() {
  const { t } = useTranslation();
  const isCompact = useWindowDimensions().height < COMPACT_HEIGHT;
  return (
    <GradientBand>
      <View className={`items-center justify-center gap-3 ${isCompact ? 'flex-row' : 'pb-4 pt-8'}`}>
        <BrandMark size={isCompact ? 52 : 72} />
        <View className={`shrink ${isCompact ? '' : 'items-center'}`}>
          <Text variant={isCompact ? 'headlineLarge' : 'display'} tone="inverse">
            {t('session.appName')}
          </Text>
          <Text variant="label" tone="inverse">
            {t('session.tagline')}
          </Text>
        </View>
      </View>
    </GradientBand>
  );
}

function SignInMethods({ acceptsBadges }: { acceptsBadges: boolean }) {
  const { t } = useTranslation();
  const { session } = useHandheld();
  const { openCamera } = useScanner();
  const isSessionExpired = useStatus((status) => status.sessionExpired);
  return (
    <>
      {isSessionExpired && <Notice signal="info" text={t('errors.sessionExpired')} />}
      <CredentialsForm submitLabel={t('session.signIn')} onSubmit={session.signIn} />
      <Button
        look="tinted"
        icon="barcode-scan"
        label={t(acceptsBadges ? 'session.scanBadge' : 'session.server.scanCode')}
        onPress={openCamera}
      />
    </>
  );
}

function ServerPrompt() {
  const { t } = useTranslation();
  const { openCamera } = useScanner();
  return (
    <>
      <Text tone="quiet">{t('session.server.instruction')}</Text>
      <Button icon="qrcode-scan" label={t('session.server.scanCode')} onPress={openCamera} className="mt-1" />
      <Button look="secondary" label={t('session.server.typeAddress')} onPress={() => router.push('/server')} />
    </>
  );
}
