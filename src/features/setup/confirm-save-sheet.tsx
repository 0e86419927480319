import type { ConnectionFinding } from '@dockbeam/core/api/company';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/confirm-sheet';
import { FindingList } from './finding-list';

interface ConfirmSaveSheetProps {
  findings: ConnectionFinding[];
  replacesConnection: boolean;
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

export function ConfirmSaveSheet({ findings, replacesConnection, onConfirm, onClose }: ConfirmSaveSheetProps) {
  const { t } = useTranslation();
  const reason = replacesConnection ? 'switch' : 'findings';
  const hasFindings = findings.length > 0;
  return (
    <ConfirmSheet
      title={t(`setup.confirm.${reason}Title`)}
      message={t(`setup.confirm.${reason}Message`)}
      confirmLabel={t(hasFindings ? 'setup.confirm.saveAnyway' : 'setup.confirm.switch')}
      cancelLabel={t('forms.unsaved.keep')}
      danger={hasFindings}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      <FindingList findings={findings} />
    </ConfirmSheet>
  );
}
