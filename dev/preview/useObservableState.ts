import { useSyncExternalStore } from 'react';

import type { ObservableState } from '../simulator/ObservableState';

export function useObservableState<State extends object>(source: ObservableState<State>): State {
  return useSyncExternalStore(source.subscribe, () => source.state);
}
