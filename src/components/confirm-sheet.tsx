import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../lib/use-action';
import { Button } from './button';
import { Notice } from './notice';
import { Sheet } from './sheet';
import { Text } from './text';

interface ConfirmSheetProps {
  title: string;
  /** Restates what will happen. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  /** The sheet closes when this succeeds, and shows the error when it throws. */
  onConfirm: () => unknown;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  danger,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const confirm = useAction(async () => {
    await onConfirm();
    onClose();
  });
  return (
    <Sheet
      title={title}
      onClose={onClose}
      actions={
        <>
          {confirm.error && <Notice signal="bad" text={confirm.error} />}
          <Button label={confirmLabel} look={danger ? 'danger' : 'primary'} busy={confirm.busy} onPress={confirm.run} />
          <Button label={cancelLabel ?? t('common.cancel')} look="secondary" onPress={onClose} />
        </>
      }
    >
      <Text tone="quiet">{message}</Text>
      {children}
    </Sheet>
  );
}
