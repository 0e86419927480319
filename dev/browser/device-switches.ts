/** What a person would change on a real handheld. Kept in localStorage, so it holds across a reload. */
export interface DeviceSwitches {
  airplaneMode: boolean;
  /** Added to the real time. */
  clockOffsetMs: number;
}

export const SWITCHES_KEY = 'dockbeam.dev.switches';

const listeners = new Set<() => void>();
let current: DeviceSwitches | undefined;

export const deviceSwitches = {
  get: (): DeviceSwitches =>
    (current ??= {
      airplaneMode: false,
      clockOffsetMs: 0,
      ...(JSON.parse(localStorage.getItem(SWITCHES_KEY) ?? '{}') as Partial<DeviceSwitches>),
    }),
  set(change: Partial<DeviceSwitches>) {
    current = { ...deviceSwitches.get(), ...change };
    localStorage.setItem(SWITCHES_KEY, JSON.stringify(current));
    listeners.forEach((listener) => listener());
  },
  subscribe(listener: () => void) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};
