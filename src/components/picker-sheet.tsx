import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Sheet } from './sheet';
import { Text } from './text';

export interface Choice<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

interface PickerSheetProps<Value> {
  title: string;
  choices: readonly Choice<Value>[];
  selected?: Value;
  onPick: (value: Value) => void;
  onClose: () => void;
  /** Shown above the choices: a hint, or a loading or error state. */
  children?: ReactNode;
}

export function PickerSheet<Value extends string | number | null>({
  title,
  choices,
  selected,
  onPick,
  onClose,
  children,
}: PickerSheetProps<Value>) {
  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <View role="radiogroup" aria-label={title} className="gap-2">
        {choices.map(({ value, label, description, icon }) => (
          <Pressable
            key={String(value)}
            role="radio"
            aria-checked={value === selected}
            onPress={() => {
              onClose();
              onPick(value);
            }}
            className={`min-h-14 flex-row items-center gap-3 rounded-card border px-4 py-2 active:opacity-70 ${
              value === selected ? 'border-primary bg-primary-container' : 'border-outline-variant'
            }`}
          >
            {icon && <Icon name={icon} color="primary" />}
            <View className="flex-1">
              <Text variant="title">{label}</Text>
              {description ? (
                <Text variant="bodySmall" tone="quiet">
                  {description}
                </Text>
              ) : null}
            </View>
            {value === selected && <Icon name="check-circle" color="primary" />}
          </Pressable>
        ))}
      </View>
    </Sheet>
  );
}
