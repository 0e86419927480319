import { useTranslation } from 'react-i18next';
import { PickerSheet } from '../../components/picker-sheet';
import { currentLanguage, LANGUAGES } from '../../lib/i18n';
import { useSavePreferences } from './use-save-preferences';

const CHOICES = Object.entries(LANGUAGES).map(([code, { name }]) => ({ value: code, label: name }));

export function LanguageSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const savePreferences = useSavePreferences();
  return (
    <PickerSheet
      title={t('settings.language')}
      choices={CHOICES}
      selected={currentLanguage()}
      onPick={(language) => savePreferences({ language })}
      onClose={onClose}
    />
  );
}
