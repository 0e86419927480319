import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { gradients } from '../theme/tokens';

/** Runs under the status bar, and leaves room at its foot for a card to float over (`-mt-8`). */
export function GradientBand({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const focused = useIsFocused();
  return (
    <View className="overflow-hidden rounded-b-sheet bg-navy pb-12" style={{ paddingTop: insets.top }}>
      {focused && <StatusBar style="light" />}
      <LinearGradient colors={gradients.band} start={[0, 0]} end={[1, 1]} style={StyleSheet.absoluteFill} />
      <View className="absolute -right-10 -top-14 h-40 w-40 rounded-full bg-on-primary/10" />
      <View className="absolute -bottom-16 -left-8 h-32 w-32 rounded-full bg-accent/20" />
      <View className="w-full max-w-column self-center px-4 pt-4">{children}</View>
    </View>
  );
}
