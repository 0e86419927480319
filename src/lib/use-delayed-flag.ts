import { useEffect, useState } from 'react';

/** Returns true once `flag` has been continuously true for `delayMs`. */
export function useDelayedFlag(flag: boolean, delayMs: number) {
  const [hasElapsed, setHasElapsed] = useState(false);

  useEffect(() => {
    if (!flag) return;
    const timer = setTimeout(() => setHasElapsed(true), delayMs);
    return () => {
      clearTimeout(timer);
      setHasElapsed(false);
    };
  }, [flag, delayMs]);

  return flag && hasElapsed;
}
