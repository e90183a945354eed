import { createContext, use } from 'react';

import type { Guidance } from '@/domain/guidance/guidance';
import type { Fix } from '@/domain/models';
import type { DirectionsLeg } from '@/domain/route/directionsLeg';

/** Everything on the map that changes with a fix. */
export interface LiveMapState {
  now: number;
  fix: Fix | null;
  /** There is no recent, accurate fix. */
  isSearching: boolean;
  /** Null while the day has no open session. */
  guidance: Guidance | null;
  /** Null until the traveller asks for directions. */
  leg: DirectionsLeg | null;
}

export const LiveMapContext = createContext<LiveMapState | null>(null);

/** The caller re-renders on every fix, so keep it small. */
export function useLiveMap(): LiveMapState {
  const state = use(LiveMapContext);
  if (!state) throw new Error('useLiveMap must be called inside LiveMapProvider.');
  return state;
}
