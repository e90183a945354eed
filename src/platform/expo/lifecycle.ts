import { AppState } from 'react-native';

import type { LifecycleService } from '@/platform/DeviceServices';

/** iOS reports "inactive" under a system dialog. The app is still visible then. */
export const lifecycle: LifecycleService = {
  isForeground: () => AppState.currentState !== 'background',
  watchForeground(onChange) {
    let isForeground = lifecycle.isForeground();
    const subscription = AppState.addEventListener('change', () => {
      if (lifecycle.isForeground() !== isForeground) {
        isForeground = !isForeground;
        onChange(isForeground);
      }
    });
    return () => subscription.remove();
  },
};

/** Resolves once the app is in the foreground with no system dialog over it. */
export async function waitUntilActive(): Promise<void> {
  if (AppState.currentState === 'active') return;
  await new Promise<void>((resolve) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        subscription.remove();
        resolve();
      }
    });
  });
}
