import { LinearGradient } from 'expo-linear-gradient';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { gradients } from '../theme/tokens';
import { Icon } from './icon';
import { Text } from './text';

/** The row's `px-4`. Overflow up to this width hides no part of a pill. */
const END_PADDING = 16;
const PAGE_FRACTION = 0.6;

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
  const scrollView = useRef<ScrollView>(null);
  const metrics = useRef({ offset: 0, viewportWidth: Infinity, contentWidth: 0 });
  const [hasHiddenOptions, setHasHiddenOptions] = useState(false);

  function updateMetrics(change: Partial<typeof metrics.current>) {
    const { offset, viewportWidth, contentWidth } = Object.assign(metrics.current, change);
    setHasHiddenOptions(contentWidth - viewportWidth - offset > END_PADDING);
  }

  function scrollForward() {
    const { offset, viewportWidth } = metrics.current;
    scrollView.current?.scrollTo({ x: offset + viewportWidth * PAGE_FRACTION });
  }

  return (
    <View>
      <ScrollView
        ref={scrollView}
        role="radiogroup"
        aria-label={label}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerClassName="gap-2 px-4"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => updateMetrics({ offset: nativeEvent.contentOffset.x })}
        onLayout={({ nativeEvent }) => updateMetrics({ viewportWidth: nativeEvent.layout.width })}
        onContentSizeChange={(contentWidth) => updateMetrics({ contentWidth })}
      >
        {options.map((option) => {
          const isSelected = option.value === selected;
          return (
            <Pressable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(option.value)}
              className="min-h-12 justify-center active:opacity-70"
            >
              <View
                className={`min-w-12 items-center rounded-full border px-3 py-2 ${isSelected ? 'border-primary bg-primary' : 'border-outline-variant bg-surface'}`}
              >
                <Text variant="label" tone={isSelected ? 'inverse' : 'quiet'}>
                  {option.label}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </ScrollView>
      {hasHiddenOptions && <MoreOptionsButton onPress={scrollForward} />}
    </View>
  );
}

/** A row that is clipped between two pills gives no other sign that it scrolls. */
function MoreOptionsButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t('common.moreOptions')}
      onPress={onPress}
      className="absolute bottom-0 right-0 top-0 w-12 items-end justify-center active:opacity-70"
    >
      <LinearGradient
        colors={gradients.edgeFade}
        locations={[0, 0.5]}
        start={[0, 0]}
        end={[1, 0]}
        style={StyleSheet.absoluteFill}
      />
      <Icon name="chevron-right" size={28} />
    </Pressable>
  );
}
