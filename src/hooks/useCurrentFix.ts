import { useEffect, useReducer } from 'react';

import { isGpsStale } from '@/domain/guidance/deviceStatus';
import type { Fix } from '@/domain/models';
import { isUsableFix } from '@/domain/tracking/fixFilter';
import { useLocationAccess } from '@/hooks/useLocationAccess';
import { useServices } from '@/hooks/useServices';
import { useTrackingState } from '@/hooks/useTrackingState';

/** Prefers the newer fix, unless it is inaccurate and the older one is accurate and still fresh. */
function selectFix(current: Fix | null, candidate: Fix | null): Fix | null {
  if (!current || !candidate) return current ?? candidate;
  const [older, newer] = current.t <= candidate.t ? [current, candidate] : [candidate, current];
  const isOlderReliable = isUsableFix(older) && !isGpsStale(older.t, newer.t);
  return isOlderReliable && !isUsableFix(newer) ? older : newer;
}

/** The position to display. The receiver is watched only while `isWatching` is true. */
export function useCurrentFix(isWatching: boolean): Fix | null {
  const { location, crashReporting } = useServices().device;
  const hasAccess = useLocationAccess().access === 'granted';
  const recordedFix = useTrackingState()?.lastFix ?? null;
  const [watchedFix, receiveFix] = useReducer(selectFix, null);

  useEffect(() => {
    if (!isWatching || !hasAccess) return;
    location.getLastKnownFix().then(receiveFix, crashReporting.reportError);
    const subscription = location.watchPosition(receiveFix).catch(crashReporting.reportError);
    return () => void subscription.then((unsubscribe) => unsubscribe?.());
  }, [isWatching, hasAccess, location, crashReporting]);

  return selectFix(watchedFix, recordedFix);
}
