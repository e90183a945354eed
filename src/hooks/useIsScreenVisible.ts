import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { useServices } from '@/hooks/useServices';

/** True while the screen is focused and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const { lifecycle } = useServices().device;
  const isForeground = useSyncExternalStore(lifecycle.watchForeground, lifecycle.isForeground);
  return useIsFocused() && isForeground;
}
