import { makeSetupCode } from '@dockbeam/core/barcode/own-codes';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarcodeImage } from '../../components/barcode-image';
import { Card } from '../../components/card';
import { Notice } from '../../components/notice';
import { Page, PageBody, PageHeader } from '../../components/page';
import { Text } from '../../components/text';
import { useStatus } from '../../lib/status-slice';
import { getServerHost } from '../session/server-host';

const STEPS = ['open', 'scan', 'signIn'] as const;

export function AddHandheldScreen() {
  const { t } = useTranslation();
  const serverUrl = useStatus((status) => status.serverUrl);
  if (!serverUrl) return null;

  return (
    <Page>
      <PageHeader title={t('setup.addHandheld.title')} />
      <PageBody>
        <Card className="gap-1 p-4">
          <BarcodeImage
            symbology="qr"
            text={makeSetupCode(serverUrl)}
            label={t('setup.addHandheld.code', { host: getServerHost(serverUrl) })}
            height={232}
          />
          <Text selectable variant="title" className="text-center">
            {serverUrl}
          </Text>
        </Card>
        <View role="list" className="gap-3 px-1">
          {STEPS.map((step, index) => (
            <View key={step} role="listitem" className="flex-row items-center gap-3">
              <View className="h-8 w-8 items-center justify-center rounded-full bg-primary-container">
                <Text variant="title" tone="info">
                  {index + 1}
                </Text>
              </View>
              <Text className="flex-1">{t(`setup.addHandheld.steps.${step}`)}</Text>
            </View>
          ))}
        </View>
        <Notice signal="quiet" icon="shield-check-outline" text={t('setup.addHandheld.noSecret')} />
      </PageBody>
    </Page>
  );
}
