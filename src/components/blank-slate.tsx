import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, gradients, shadows } from '../theme/tokens';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface BlankSlateProps {
  icon: IconName;
  title: string;
  sentence: string;
  action?: { label: string; onPress: () => void; busy?: boolean };
}

/** Stands where there is nothing to show, and says what to do next. */
export function BlankSlate({ icon, title, sentence, action }: BlankSlateProps) {
  return (
    <View className="w-full max-w-[400px] grow items-center justify-center gap-2 self-center px-4 py-6">
      <View
        className="mb-2 h-18 w-18 items-center justify-center overflow-hidden rounded-panel"
        style={{ boxShadow: shadows.glow }}
      >
        <LinearGradient colors={gradients.band} start={[0, 0]} end={[1.4, 1.4]} style={StyleSheet.absoluteFill} />
        <Icon name={icon} size={34} color="on-primary" />
      </View>
      <Text role="heading" variant="titleLarge" className="max-w-full text-center">
        {title}
      </Text>
      <Text variant="bodySmall" tone="quiet" className="max-w-full text-center">
        {sentence}
      </Text>
      {action && <Button {...action} className="mt-3 min-w-48" />}
    </View>
  );
}

export function Waiting() {
  const { t } = useTranslation();
  return (
    <View className="grow items-center justify-center gap-3 p-6">
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      <Text role="status" variant="label" tone="quiet" className="text-center">
        {t('common.loading')}
      </Text>
    </View>
  );
}
