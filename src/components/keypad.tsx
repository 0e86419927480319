import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';

interface KeypadProps {
  onKey: (key: string) => void;
  onErase: () => void;
  /** The decimal mark, where the value may have one. */
  mark?: string;
}

const KEY = 'h-14 flex-1 items-center justify-center rounded-input active:bg-primary-container';
const ERASE = 'erase';

/** Four keys across, so that three rows of glove-sized keys fit a 4-inch screen. */
export const Keypad = memo(function Keypad({ onKey, onErase, mark = '' }: KeypadProps) {
  const { t } = useTranslation();
  const rows = [
    ['1', '2', '3', ERASE],
    ['4', '5', '6', mark],
    ['7', '8', '9', '0'],
  ];
  const drawKey = (key: string) => {
    if (!key) return <View key={key} className="flex-1" />;
    const erases = key === ERASE;
    return (
      <Pressable
        key={key}
        role="button"
        aria-label={erases ? t('common.erase') : key}
        onPress={() => (erases ? onErase() : onKey(key))}
        className={`${KEY} bg-surface-container`}
      >
        {erases ? <Icon name="backspace-outline" color="on-surface" /> : <Text variant="headlineLarge">{key}</Text>}
      </Pressable>
    );
  };
  return (
    <View role="group" aria-label={t('common.keypad')} className="gap-1">
      {rows.map((keys) => (
        <View key={keys[0]} className="flex-row gap-1">
          {keys.map(drawKey)}
        </View>
      ))}
    </View>
  );
});
