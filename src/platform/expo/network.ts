import { getAdapter } from 'axios';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkService } from '@/platform/DeviceServices';
import { lifecycle } from '@/platform/expo/lifecycle';

export const network: NetworkService = {
  httpAdapter: (config) => getAdapter('xhr')(config),
  openSocket: (url) => new WebSocket(url),
  watchConnection(onChange) {
    let wasConnected: boolean | undefined;

    // The listener repeats unchanged states.
    function handleState({ isInternetReachable: isConnected }: NetworkState): void {
      if (isConnected === undefined) return;
      const isTransition = wasConnected === !isConnected;
      wasConnected = isConnected;
      if (isTransition) onChange(isConnected);
    }

    // Android sends no initial event, and a suspended app misses events.
    const queryState = (): void => void getNetworkStateAsync().then(handleState);
    queryState();
    const stopWatchingForeground = lifecycle.watchForeground((isForeground) => {
      if (isForeground) queryState();
    });
    const subscription = addNetworkStateListener(handleState);

    return () => {
      subscription.remove();
      stopWatchingForeground();
    };
  },
};
