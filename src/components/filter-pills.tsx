import { Pressable, ScrollView, View } from 'react-native';
import { Text } from './text';

interface FilterPillsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  selected: Value;
  onSelect: (value: Value) => void;
}

/** Runs to the screen's edges, so it goes outside a padded column (or takes `-mx-4` around it). */
export function FilterPills<Value extends string | number>({
  label,
  options,
  selected,
  onSelect,
}: FilterPillsProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerClassName="gap-2 px-4"
      >
        {options.map((option) => {
          const chosen = option.value === selected;
          return (
            <Pressable
              key={option.value}
              role="radio"
              aria-checked={chosen}
              onPress={() => onSelect(option.value)}
              className="min-h-12 justify-center active:opacity-70"
            >
              <View
                className={`min-w-12 rounded-full border px-4 py-2 ${chosen ? 'border-primary bg-primary' : 'border-outline-variant bg-surface'}`}
              >
                <Text variant="label" tone={chosen ? 'inverse' : 'quiet'}>
                  {option.label}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </ScrollView>
    </View>
  );
}
