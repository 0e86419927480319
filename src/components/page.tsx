import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, shadows } from '../theme/tokens';
import { IconButton } from './icon-button';
import { CurrentRoleBadge } from './role-pill';
import { SnackbarAnchor } from './snackbar';
import { Text } from './text';
import { useIsScrolled } from './use-is-scrolled';

/** After a restart on an inner screen there is no history, so back leads to Tasks. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

/** A whole screen, clear of the system bars and the keyboard. On a tab, the tab bar takes the bottom inset. */
export function Page({ children, tab }: { children: ReactNode; tab?: boolean }) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-background">
      <View
        className="flex-1"
        style={{ paddingTop: top, paddingBottom: tab ? 0 : bottom, paddingLeft: left, paddingRight: right }}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

interface PageHeaderProps {
  title: string;
  subtitle?: string | null;
  /** Null on a screen that has no way back. */
  onBack?: (() => void) | null;
  /** Actions at the right. */
  children?: ReactNode;
}

/** On a phone, a longer subtitle needs the width of the role badge's text. */
const MAX_SHORT_SUBTITLE_LENGTH = 10;

/** Always shows the signed-in role, because handhelds are shared. */
export function PageHeader({ title, subtitle, onBack = goBack, children }: PageHeaderProps) {
  const { t } = useTranslation();
  const isPhone = useWindowDimensions().width < COLUMN_WIDTH;
  const hasLongSubtitle = (subtitle?.length ?? 0) > MAX_SHORT_SUBTITLE_LENGTH;
  return (
    <View
      className={`min-h-14 w-full max-w-column flex-row items-center self-center pr-2 ${onBack ? 'pl-2' : 'pb-1 pl-4 pt-2'}`}
    >
      {onBack && <IconButton large icon="arrow-left" label={t('common.back')} onPress={onBack} />}
      <View className={`flex-1 ${onBack ? 'pl-1' : ''}`}>
        <Text role="heading" variant={onBack ? 'headline' : 'headlineLarge'} numberOfLines={subtitle ? 1 : 2}>
          {title}
        </Text>
        <View className="flex-row items-center gap-1.5">
          <CurrentRoleBadge iconOnly={isPhone && hasLongSubtitle} />
          {subtitle ? (
            <Text variant="caption" tone="quiet" numberOfLines={1} className="flex-1">
              {subtitle}
            </Text>
          ) : null}
        </View>
      </View>
      {children}
    </View>
  );
}

/** Scrolls, and shows a hairline under the header while content is behind it. */
export function PageBody({ children }: { children: ReactNode }) {
  const { isScrolled, scrollProps } = useIsScrolled();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      className={`mt-1 flex-1 border-t ${isScrolled ? 'border-outline-variant' : 'border-transparent'}`}
      contentContainerClassName="grow"
      {...scrollProps}
    >
      <View className="w-full max-w-column grow gap-4 self-center px-4 pb-8 pt-1">{children}</View>
    </ScrollView>
  );
}

const FOOTER_SHADOW = { boxShadow: shadows.bar };

/** Holds a screen's main actions in thumb reach, whatever is scrolled. */
export function PageFooter({ children }: { children: ReactNode }) {
  return (
    <SnackbarAnchor>
      <View className="bg-surface" style={FOOTER_SHADOW}>
        <View className="w-full max-w-column gap-2 self-center px-4 py-2">{children}</View>
      </View>
    </SnackbarAnchor>
  );
}
