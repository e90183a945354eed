import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';
import type { LocationAccess } from '@/platform/DeviceServices';

const QUERY_KEY = ['locationAccess'];

interface LocationAccessState {
  /** Undefined until the first check has finished. */
  access: LocationAccess | undefined;
  checkAccess(): Promise<LocationAccess>;
  /** Shows the system's permission dialog. */
  requestAccess(): Promise<LocationAccess>;
}

/** Shared by all callers, and checked again when the traveller returns from the system settings. */
export function useLocationAccess(): LocationAccessState {
  const { device, queryClient } = useServices();
  const { data: access, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => device.location.getAccess(),
    staleTime: 0,
  });

  useEffect(
    () =>
      device.lifecycle.watchForeground((isForeground) => {
        if (isForeground) void refetch();
      }),
    [device, refetch],
  );

  function cacheAccess(currentAccess: LocationAccess): LocationAccess {
    queryClient.setQueryData(QUERY_KEY, currentAccess);
    return currentAccess;
  }

  return {
    access,
    checkAccess: () => device.location.getAccess().then(cacheAccess),
    requestAccess: () => device.location.requestAccess().then(cacheAccess),
  };
}
