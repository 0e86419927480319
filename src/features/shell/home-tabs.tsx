import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { useDocumentPolling } from '../../lib/use-document-polling';
import { colors } from '../../theme/tokens';
import { HomeScanHandler } from '../tasks/home-scan-handler';
import { HomeTabBar } from './home-tab-bar';

const SCREEN_OPTIONS = { headerShown: false, sceneStyle: { backgroundColor: colors.background } };

const renderTabBar = (props: BottomTabBarProps) => <HomeTabBar {...props} />;

export function HomeTabs() {
  useDocumentPolling();
  return (
    <>
      <Tabs screenOptions={SCREEN_OPTIONS} tabBar={renderTabBar}>
        <Tabs.Screen name="index" />
        <Tabs.Screen name="queue" />
        <Tabs.Screen name="settings" />
      </Tabs>
      <HomeScanHandler />
    </>
  );
}
