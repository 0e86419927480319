import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { RoundCameraButton } from '../../components/camera-button';
import { ConnectionStrip } from '../../components/connection-strip';
import { Icon, type IconName } from '../../components/icon';
import { SnackbarAnchor } from '../../components/snackbar';
import { Text } from '../../components/text';
import { useStatus } from '../../lib/status-slice';
import { shadows, typeScale } from '../../theme/tokens';

const TABS = [
  { routeName: 'index', labelKey: 'tasks', icon: 'view-grid-outline', selectedIcon: 'view-grid' },
  { routeName: 'queue', labelKey: 'queue', icon: 'cloud-upload-outline', selectedIcon: 'cloud-upload' },
  { routeName: 'settings', labelKey: 'settings', icon: 'cog-outline', selectedIcon: 'cog' },
] as const;

const [fontSize, lineHeight] = typeScale.caption;
/** Three labels and the camera button share 320 dp, so the labels follow the text size only a little. */
const LABEL_SIZE_PROPS = { style: { fontSize, lineHeight }, maxFontSizeMultiplier: 1.1 };

export function HomeTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const actionRequiredCount = useStatus((status) => status.actionRequiredCount);
  const selectedRouteName = state.routes[state.index]?.name;

  return (
    <SnackbarAnchor bottomInset={insets.bottom}>
      <ConnectionStrip className="pr-20" />
      <View className="bg-surface" style={{ boxShadow: shadows.bar, paddingBottom: insets.bottom }}>
        <View className="h-[62px] w-full max-w-column flex-row self-center pr-2">
          <View role="tablist" className="flex-1 flex-row">
            {TABS.map(({ routeName, labelKey, icon, selectedIcon }) => (
              <TabButton
                key={routeName}
                label={t(`shell.tabs.${labelKey}`)}
                icon={routeName === selectedRouteName ? selectedIcon : icon}
                isSelected={routeName === selectedRouteName}
                badgeCount={routeName === 'queue' ? actionRequiredCount : 0}
                onPress={() => navigation.navigate(routeName)}
              />
            ))}
          </View>
          <View className="-mt-4 h-16 w-16 items-center justify-center rounded-full bg-surface">
            <RoundCameraButton />
          </View>
        </View>
      </View>
    </SnackbarAnchor>
  );
}

interface TabButtonProps {
  label: string;
  icon: IconName;
  isSelected: boolean;
  badgeCount: number;
  onPress: () => void;
}

function TabButton({ label, icon, isSelected, badgeCount, onPress }: TabButtonProps) {
  const { t } = useTranslation();
  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      aria-label={badgeCount > 0 ? `${label}, ${t('shell.actionRequired', { count: badgeCount })}` : label}
      onPress={onPress}
      className="min-w-12 shrink grow items-center justify-center gap-0.5 active:opacity-60"
    >
      <View>
        <Icon name={icon} color={isSelected ? 'primary' : 'on-surface-variant'} />
        {badgeCount > 0 && (
          <View className="absolute -top-1 left-4 min-w-4 items-center rounded-full bg-on-error-container px-1">
            <Text variant="caption" tone="inverse" numberOfLines={1} {...LABEL_SIZE_PROPS}>
              {badgeCount}
            </Text>
          </View>
        )}
      </View>
      <Text variant="caption" tone={isSelected ? 'info' : 'quiet'} numberOfLines={1} {...LABEL_SIZE_PROPS}>
        {label}
      </Text>
    </Pressable>
  );
}
