import { useEffect, useState } from 'react';

/** Returns true once `flag` has been true for `delayMs` without interruption. */
export function useDelayedFlag(flag: boolean, delayMs: number): boolean {
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  useEffect(() => {
    if (!flag) return;
    const timeout = setTimeout(() => setHasDelayElapsed(true), delayMs);
    return () => {
      clearTimeout(timeout);
      setHasDelayElapsed(false);
    };
  }, [flag, delayMs]);

  return flag && hasDelayElapsed;
}
