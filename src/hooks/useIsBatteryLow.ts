import { useEffect, useState } from 'react';

import { isBatteryLow } from '@/domain/guidance/deviceStatus';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { useServices } from '@/hooks/useServices';

/** Android reports no level changes, so the level is polled. */
const POLL_INTERVAL_MS = 60_000;

export function useIsBatteryLow(): boolean {
  const { battery, crashReporting } = useServices().device;
  const isVisible = useIsScreenVisible();
  const [levelPercent, setLevelPercent] = useState<number | null>(null);

  useEffect(() => {
    if (!isVisible) return;
    function readLevel(): void {
      battery.getLevelPercent().then(setLevelPercent, crashReporting.reportError);
    }
    readLevel();
    const timer = setInterval(readLevel, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isVisible, battery, crashReporting]);

  return isBatteryLow(levelPercent);
}
