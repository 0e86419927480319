import { pinSchema } from '@dockbeam/core/model/account';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarcodeImage } from '../../components/barcode-image';
import { Button } from '../../components/button';
import { ConfirmSheet } from '../../components/confirm-sheet';
import { FieldSheet } from '../../components/field-sheet';
import { Notice } from '../../components/notice';
import { Sheet } from '../../components/sheet';
import { SheetRow } from '../../components/sheet-row';
import { useSnackbar } from '../../components/snackbar';
import { Text } from '../../components/text';
import { useHandheld, useServices } from '../../lib/runtime';
import { useStatus } from '../../lib/status-slice';
import { useAction } from '../../lib/use-action';
import { buildBadgeLabel } from '../labels/badge-label';
import type { UserRowProps } from './account-rows';

export function IssueBadgeRow({ user, onUserChange }: UserRowProps) {
  const { t } = useTranslation();
  const { callApi } = useHandheld();
  const [issuedCode, setIssuedCode] = useState<string | null>(null);

  async function issueBadge(pin: string) {
    const response = await callApi('issueBadge', { params: { id: user.id }, body: { pin } });
    setIssuedCode(response.badge);
    onUserChange(response.user);
  }

  return (
    <>
      <SheetRow
        icon="badge-account-horizontal"
        hue="teal"
        title={t(user.badge === 'none' ? 'staff.badge.issue' : 'staff.badge.replace')}
        description={t(`staff.badge.descriptions.${user.badge}`)}
        renderSheet={(sheetProps) => (
          <FieldSheet
            {...sheetProps}
            message={t('staff.badge.pinMessage', { name: user.name })}
            field={{ label: t('staff.badge.pin'), password: true, inputMode: 'numeric', autoComplete: 'off' }}
            schema={pinSchema}
            errorMessage={t('staff.badge.pinInvalid')}
            submitLabel={t('staff.badge.submit')}
            onSubmit={issueBadge}
          />
        )}
      />
      {issuedCode && <IssuedBadgeSheet code={issuedCode} userName={user.name} onClose={() => setIssuedCode(null)} />}
    </>
  );
}

function IssuedBadgeSheet({ code, userName, onClose }: { code: string; userName: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { paperwork } = useServices();
  const companyName = useStatus((status) => status.account?.company.name ?? '');

  const print = useAction(async () => {
    const { html, page } = await buildBadgeLabel({ companyName, userName, code });
    await paperwork.print(html, page);
  });

  return (
    <Sheet
      title={t('staff.badge.issuedTitle')}
      onClose={onClose}
      actions={
        <>
          {print.error && <Notice signal="bad" text={print.error} />}
          <Button icon="printer" label={t('staff.badge.print')} busy={print.busy} onPress={print.run} />
          <Button look="secondary" label={t('common.done')} onPress={onClose} />
        </>
      }
    >
      <Notice signal="warning" text={t('staff.badge.shownOnce')} />
      <View className="flex-row items-center gap-2 rounded-card border border-outline-variant py-2 pl-4 pr-2">
        <View className="flex-1">
          <Text variant="caption" tone="quiet" numberOfLines={2}>
            {companyName}
          </Text>
          <Text variant="title" numberOfLines={3}>
            {userName}
          </Text>
        </View>
        <View className="w-32">
          <BarcodeImage symbology="qr" text={code} label={t('staff.badge.image', { name: userName })} height={128} />
        </View>
      </View>
    </Sheet>
  );
}

export function RevokeBadgeRow({ user, onUserChange }: UserRowProps) {
  const { t } = useTranslation();
  const { callApi } = useHandheld();
  const showSnackbar = useSnackbar();

  async function revokeBadge() {
    onUserChange(await callApi('revokeBadge', { params: { id: user.id } }));
    showSnackbar(t('staff.badge.revoked'));
  }

  return (
    <SheetRow
      icon="card-remove"
      hue="teal"
      title={t('staff.badge.revoke')}
      description={t('staff.badge.revokeDescription')}
      renderSheet={(sheetProps) => (
        <ConfirmSheet
          {...sheetProps}
          title={t('staff.badge.revokeQuestion')}
          danger
          message={t('staff.badge.revokeMessage', { name: user.name })}
          confirmLabel={t('staff.badge.revoke')}
          onConfirm={revokeBadge}
        />
      )}
    />
  );
}
