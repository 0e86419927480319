import { useTranslation } from 'react-i18next';
import { OptionGroup } from '../../components/option-row';
import { PickerSheet } from '../../components/picker-sheet';
import { SheetRow } from '../../components/sheet-row';
import { Text } from '../../components/text';
import { STAND_IN_SEPARATORS } from '../../lib/scan-input/scan-source';

const SEPARATOR_NAMES = { '~': 'tilde', '|': 'verticalBar' } as const;

interface SeparatorSettingProps {
  separator: string | null;
  onSelect(separator: string | null): void;
}

export function SeparatorSetting({ separator, onSelect }: SeparatorSettingProps) {
  const { t } = useTranslation();
  const choices = [
    { value: null, label: t('scanner.separator.none') },
    ...STAND_IN_SEPARATORS.map((value) => ({ value, label: t(`scanner.separator.${SEPARATOR_NAMES[value]}`) })),
  ];
  return (
    <OptionGroup>
      <SheetRow
        icon="keyboard-settings"
        hue="violet"
        title={t('scanner.separator.title')}
        description={choices.find(({ value }) => value === separator)?.label}
        renderSheet={(sheetProps) => (
          <PickerSheet {...sheetProps} choices={choices} selected={separator} onPick={onSelect}>
            <Text variant="bodySmall" tone="quiet">
              {t('scanner.separator.hint')}
            </Text>
          </PickerSheet>
        )}
      />
    </OptionGroup>
  );
}
