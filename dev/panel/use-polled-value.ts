import { useEffect, useState } from 'react';

/** Calls `load` on mount and then every `intervalMs`. `load` must be stable. */
export function usePolledValue<Value>(load: () => Promise<Value>, intervalMs: number) {
  const [value, setValue] = useState<Value>();
  const [hasFailed, setFailed] = useState(false);

  useEffect(() => {
    let isActive = true;
    async function pollValue() {
      try {
        const loadedValue = await load();
        if (isActive) setValue(loadedValue);
        setFailed(false);
      } catch {
        setFailed(true);
      }
    }
    void pollValue();
    const timer = setInterval(pollValue, intervalMs);
    return () => {
      isActive = false;
      clearInterval(timer);
    };
  }, [load, intervalMs]);

  return { value, setValue, hasFailed };
}
