import type { Credentials } from '@dockbeam/core/api/auth';
import { readBadgeCode } from '@dockbeam/core/barcode/own-codes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { ConfirmSheet } from '../../components/confirm-sheet';
import { Notice } from '../../components/notice';
import { OfflineNotice } from '../../components/offline-notice';
import { Sheet } from '../../components/sheet';
import { Text } from '../../components/text';
import type { Approver } from '../../lib/handheld/types/documents';
import { useScanner } from '../../lib/scan-input/scan-provider';
import { useIsSupervisor } from '../../lib/status-slice';
import { useDecodedScans } from '../../lib/use-decoded-scans';
import { CredentialsForm } from './credentials-form';
import { PinSheet } from './pin-sheet';

interface ApproverSheetProps {
  title: string;
  message: string;
  children?: ReactNode;
  /** The sheet calls `onClose` when this resolves, and shows the error when it rejects. */
  onApprove: (approver: Approver) => Promise<void>;
  onClose: () => void;
}

/** Gets a supervisor's approval of a partial shipment without changing who is signed in. */
export function ApproverSheet({ onApprove, ...sheetProps }: ApproverSheetProps) {
  const { t } = useTranslation();
  const isSupervisor = useIsSupervisor();
  return isSupervisor ? (
    <ConfirmSheet {...sheetProps} confirmLabel={t('session.approval.confirm')} onConfirm={() => onApprove('self')} />
  ) : (
    <SupervisorCredentialsSheet {...sheetProps} onApprove={onApprove} />
  );
}

type Step = { name: 'summary' } | { name: 'password' } | { name: 'pin'; badge: string };

function SupervisorCredentialsSheet({ title, message, children, onApprove, onClose }: ApproverSheetProps) {
  const { t } = useTranslation();
  const { openCamera } = useScanner();
  const [step, setStep] = useState<Step>({ name: 'summary' });
  const showSummary = () => setStep({ name: 'summary' });

  const { scanError } = useDecodedScans({
    layer: 'sheet',
    instruction: t('session.approval.scanBadge'),
    errorMessage: t('session.approval.notBadge'),
    decodeBarcode: (barcode) => readBadgeCode(barcode.text),
    onDecode: (badge) => setStep({ name: 'pin', badge }),
  });

  async function submitCredentials(credentials: Credentials) {
    await onApprove(credentials);
    onClose();
  }

  if (step.name === 'pin') {
    return (
      <PinSheet
        title={t('session.approval.enterPin')}
        initialBadge={step.badge}
        onSubmit={submitCredentials}
        onClose={showSummary}
      />
    );
  }
  if (step.name === 'password') {
    return (
      <Sheet title={t('session.approval.credentialsTitle')} onClose={showSummary}>
        <CredentialsForm autoFocus submitLabel={t('session.approval.confirm')} onSubmit={submitCredentials} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={title}
      onClose={onClose}
      actions={
        <>
          {scanError && <Notice signal="bad" text={scanError} />}
          <Button icon="barcode-scan" label={t('session.scanBadge')} onPress={openCamera} />
          <Button
            look="secondary"
            label={t('session.approval.usePassword')}
            onPress={() => setStep({ name: 'password' })}
          />
        </>
      }
    >
      <Notice signal="warning" icon="shield-account" text={t('errors.approvalRequired')} />
      <OfflineNotice text={t('session.approval.offline')} />
      <Text tone="quiet">{message}</Text>
      {children}
    </Sheet>
  );
}
