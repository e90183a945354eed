import { useState } from 'react';

import { showToast } from '@/components/ui/showToast';
import { useServices } from '@/hooks/useServices';

interface Action<Parameters extends unknown[]> {
  run(...parameters: Parameters): void;
  isRunning: boolean;
}

/** Runs `action` from an event handler. A rejection is reported, and shown as `failureMessage`. */
export function useAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
  failureMessage: string,
): Action<Parameters> {
  const { crashReporting } = useServices().device;
  const [isRunning, setIsRunning] = useState(false);

  function run(...parameters: Parameters): void {
    setIsRunning(true);
    action(...parameters)
      .catch((error: unknown) => {
        crashReporting.reportError(error);
        showToast('error', failureMessage);
      })
      .finally(() => setIsRunning(false));
  }

  return { run, isRunning };
}
