import { readSetupCode } from '@dockbeam/core/barcode/own-codes';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { IconSquare } from '../../components/icon';
import { Notice } from '../../components/notice';
import { goBack, Page, PageBody, PageFooter, PageHeader } from '../../components/page';
import { useSnackbar } from '../../components/snackbar';
import { Text } from '../../components/text';
import { TextField } from '../../components/text-field';
import { ApiError } from '../../lib/handheld/api/api-error';
import type { ServerCheck } from '../../lib/handheld/types/handheld';
import { useHandheld } from '../../lib/runtime';
import { useScanner } from '../../lib/scan-input/scan-provider';
import { useStatus } from '../../lib/status-slice';
import { useAction } from '../../lib/use-action';
import { useDecodedScans } from '../../lib/use-decoded-scans';
import { getServerHost } from './server-host';
import { SwitchServerSheet } from './switch-server-sheet';

/** What a mistyped address causes. The general messages for these codes do not mention the address. */
const WRONG_ADDRESS_CODES: ApiError['code'][] = ['network', 'timeout', 'notFound'];

/** The `address` parameter carries a set-up code that was scanned on another screen. */
export function ServerScreen() {
  const { t } = useTranslation();
  const { session } = useHandheld();
  const { openCamera } = useScanner();
  const showSnackbar = useSnackbar();
  const serverUrl = useStatus((status) => status.serverUrl);
  const params = useLocalSearchParams<{ address?: string }>();
  const [address, setAddress] = useState(params.address ?? '');
  const [candidate, setCandidate] = useState<ServerCheck | null>(null);

  const addressCheck = useAction(async (uncheckedAddress: string) => {
    const server = await session.checkServer(uncheckedAddress).catch((error: unknown) => {
      if (!(error instanceof ApiError) || !WRONG_ADDRESS_CODES.includes(error.code)) throw error;
      throw ApiError.refused('noServerAtAddress', t('session.server.notFound'));
    });
    if (server.url !== serverUrl) return setCandidate(server);
    showSnackbar(t('session.server.unchanged', { host: server.host }));
    goBack();
  });

  const checkAddress = useEffectEvent(addressCheck.run);
  useEffect(() => {
    if (params.address) void checkAddress(params.address);
  }, [params.address]);

  const { scanError } = useDecodedScans({
    enabled: !candidate,
    instruction: t('session.server.scanCode'),
    errorMessage: t('session.server.notSetupCode'),
    decodeBarcode: (barcode) => readSetupCode(barcode.text),
    onDecode(scannedAddress) {
      setAddress(scannedAddress);
      void addressCheck.run(scannedAddress);
    },
  });

  const submitAddress = () => void addressCheck.run(address);

  return (
    <Page>
      <PageHeader title={t('session.server.title')} />
      <PageBody>
        {serverUrl && (
          <Card className="flex-row items-center gap-3 p-3">
            <IconSquare name="server" />
            <View className="flex-1">
              <Text variant="caption" tone="quiet">
                {t('session.server.current')}
              </Text>
              <Text variant="title">{getServerHost(serverUrl)}</Text>
            </View>
          </Card>
        )}
        <TextField
          label={t('session.server.address')}
          placeholder={t('session.server.addressPlaceholder')}
          inputMode="url"
          enterKeyHint="go"
          value={address}
          error={addressCheck.error ?? undefined}
          onChangeText={setAddress}
          onSubmitEditing={submitAddress}
        />
        {scanError && <Notice signal="bad" text={scanError} />}
        <Button look="tinted" icon="qrcode-scan" label={t('session.server.scanCode')} onPress={openCamera} />
        <Text variant="bodySmall" tone="quiet" className="px-1">
          {t('session.server.instruction')}
        </Text>
      </PageBody>
      <PageFooter>
        <Button label={t('session.server.check')} busy={addressCheck.busy} onPress={submitAddress} />
      </PageFooter>
      {candidate && <SwitchServerSheet server={candidate} onClose={() => setCandidate(null)} />}
    </Page>
  );
}
