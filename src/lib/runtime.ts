import { createContext, use } from 'react';
import type { Handheld } from './handheld/types/handheld';
import type { DeviceServices } from './services';

/** What every screen can reach once the app has started. */
export interface Runtime {
  services: DeviceServices;
  handheld: Handheld;
}

export const RuntimeContext = createContext<Runtime | null>(null);

function useRuntime() {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('A screen was drawn before the app had started');
  return runtime;
}

export const useServices = () => useRuntime().services;
export const useHandheld = () => useRuntime().handheld;
