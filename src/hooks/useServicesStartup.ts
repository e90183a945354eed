import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { startAppServices } from '@/services/startAppServices';

interface ServicesStartup {
  status: 'starting' | 'running' | 'failed';
  retry(): void;
}

/** Runs the app's services for as long as the calling component is mounted. */
export function useServicesStartup(): ServicesStartup {
  const services = useServices();
  const [status, setStatus] = useState<ServicesStartup['status']>('starting');
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    const startup = startAppServices(services).then(
      (stopServices) => {
        setStatus('running');
        return stopServices;
      },
      (error: unknown) => {
        services.device.crashReporting.reportError(error);
        setStatus('failed');
        return null;
      },
    );
    return () => void startup.then((stopServices) => stopServices?.());
  }, [services, retryCount]);

  return { status, retry: () => setRetryCount(retryCount + 1) };
}
