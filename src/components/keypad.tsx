import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';

interface KeypadProps {
  onKey: (key: string) => void;
  onErase: () => void;
  /** The decimal mark. Without one, the erase key takes its space. */
  mark?: string;
}

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const KEY_CLASSES = 'items-center justify-center rounded-input bg-surface-container active:bg-primary-container';
const MIN_KEY_HEIGHT = 56;
const MAX_KEY_HEIGHT = 88;
const KEY_TO_WINDOW_RATIO = 0.08;

/** Four keys across, so that three rows of glove-sized keys fit a 4-inch screen. Taller screens get taller keys. */
export const Keypad = memo(function Keypad({ onKey, onErase, mark }: KeypadProps) {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const scaledKeyHeight = Math.round((height / fontScale) * KEY_TO_WINDOW_RATIO);
  const keyStyle = { height: Math.min(MAX_KEY_HEIGHT, Math.max(MIN_KEY_HEIGHT, scaledKeyHeight)) };

  const renderKey = (key: string, className = '') => (
    <Pressable
      key={key}
      role="button"
      aria-label={key}
      onPress={() => onKey(key)}
      style={keyStyle}
      className={`${KEY_CLASSES} ${className}`}
    >
      <Text variant="headlineLarge">{key}</Text>
    </Pressable>
  );

  return (
    <View role="group" aria-label={t('common.keypad')} className="flex-row gap-1">
      <View className="grow-[3] basis-2 gap-1">
        {DIGIT_ROWS.map((digits) => (
          <View key={digits[0]} className="flex-row gap-1">
            {digits.map((digit) => renderKey(digit, 'flex-1'))}
          </View>
        ))}
      </View>
      <View className="flex-1 gap-1">
        <Pressable
          role="button"
          aria-label={t('common.erase')}
          onPress={() => onErase()}
          className={`${KEY_CLASSES} grow`}
        >
          <Icon name="backspace-outline" color="on-surface" />
        </Pressable>
        {mark ? renderKey(mark) : null}
        {renderKey('0')}
      </View>
    </View>
  );
});
