import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';

/** The current Unix time in milliseconds, refreshed every `intervalMs` and on foregrounding. */
export function useNow(intervalMs = 60_000): number {
  const { lifecycle } = useServices().device;
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const updateNow = (): void => setNow(Date.now());
    const timer = setInterval(updateNow, intervalMs);
    const stopWatching = lifecycle.watchForeground(updateNow);
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }, [intervalMs, lifecycle]);

  return now;
}
