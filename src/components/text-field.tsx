import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useScanSafeField } from '../lib/scan-input/use-scan-safe-field';
import { IconButton } from './icon-button';
import { Text } from './text';

interface TextFieldProps extends Omit<TextInputProps, 'className' | 'secureTextEntry'> {
  label: string;
  hint?: string;
  error?: string;
  /** Masks the value and adds the show-password toggle. */
  password?: boolean;
  /** Treats any input that arrives at scanner speed as a scan, not only GS1 and badge codes. */
  plainCodes?: boolean;
  ref?: Ref<TextInput>;
}

/** A labelled input. A barcode scanned into it is removed from the value and dispatched as a scan. */
export function TextField({ label, hint, error, password, plainCodes, ...inputProps }: TextFieldProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const scanSafeProps = useScanSafeField({ ...inputProps, plainCodes });
  const idleBorderClass = isFocused ? 'border-primary' : 'border-outline-variant';

  return (
    <View className="gap-1">
      <Text variant="overline" tone="quiet" className="px-1">
        {label}
      </Text>
      <View
        className={`flex-row items-center rounded-input border-[1.5px] bg-surface ${error ? 'border-error' : idleBorderClass}`}
      >
        <TextInput
          aria-label={label}
          autoCapitalize="none"
          autoCorrect={false}
          secureTextEntry={password && !isRevealed}
          {...inputProps}
          {...scanSafeProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          className="min-h-14 min-w-0 flex-1 px-4 font-regular text-input text-on-surface outline-none placeholder:text-outline"
        />
        {password && (
          <IconButton
            look="bare"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {error || hint ? (
        <Text role={error ? 'alert' : undefined} variant="caption" tone={error ? 'bad' : 'quiet'} className="px-1">
          {error || hint}
        </Text>
      ) : null}
    </View>
  );
}
