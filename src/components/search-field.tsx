import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useScanSafeField } from '../lib/scan-input/use-scan-safe-field';
import { Icon } from './icon';
import { IconButton } from './icon-button';

interface SearchFieldProps {
  /** Both the placeholder and the accessibility label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onSubmit?: () => void;
}

/** A scan that arrives while this input has focus is dispatched to the screen's `useScans` handler. */
export function SearchField({ label, value, onChangeText, onSubmit }: SearchFieldProps) {
  const { t } = useTranslation();
  const scanSafeProps = useScanSafeField({ value, onChangeText, onSubmitEditing: onSubmit, plainCodes: true });
  return (
    <View className="flex-row items-center rounded-input border border-outline-variant bg-surface pl-3">
      <Icon name="magnify" size={22} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        {...scanSafeProps}
        className="min-h-12 min-w-0 flex-1 px-2 font-regular text-input text-on-surface outline-none placeholder:text-outline"
      />
      {value !== '' && (
        <IconButton look="bare" icon="close-circle" label={t('common.clearSearch')} onPress={() => onChangeText('')} />
      )}
    </View>
  );
}
