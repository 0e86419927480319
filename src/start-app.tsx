import '../global.css';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Fragment, type ComponentType, type ReactNode } from 'react';
import { AppRoot } from './features/shell/app-root';
import { initializeApp } from './features/shell/initialize-app';
import type { DeviceServices } from './lib/services';

/** Every entry point calls this with its own services. `Frame` is drawn around the whole app. */
export function startApp(services: DeviceServices, Frame: ComponentType<{ children: ReactNode }> = Fragment) {
  const routes = require.context('../app', true, /\.tsx$/);
  void preventAutoHideAsync();
  // Outside React, because Android remounts the root when it recreates the activity, and there must be one outbox.
  const initialization = initializeApp(services).catch((error: Error) => {
    services.crashes.reportCrash(error);
    return null;
  });
  registerRootComponent(() => (
    <AppRoot initialization={initialization} Frame={Frame}>
      <ExpoRoot context={routes} />
    </AppRoot>
  ));
}
