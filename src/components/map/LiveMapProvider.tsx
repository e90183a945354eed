import { type ReactNode, useMemo, useState } from 'react';

import { isGpsStale } from '@/domain/guidance/deviceStatus';
import { getGuidance } from '@/domain/guidance/guidance';
import type { Coordinates, Track } from '@/domain/models';
import type { Route } from '@/domain/route/buildRoute';
import { buildDirectionsLeg } from '@/domain/route/directionsLeg';
import { isUsableFix } from '@/domain/tracking/fixFilter';
import { useCurrentFix } from '@/hooks/useCurrentFix';
import { useDayContext } from '@/hooks/useDayContext';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { LiveMapContext, type LiveMapState } from '@/hooks/useLiveMap';
import { useNow } from '@/hooks/useNow';
import { useTrackingState } from '@/hooks/useTrackingState';

const CLOCK_INTERVAL_MS = 5_000;

interface LiveMapProviderProps {
  track: Track;
  route: Route;
  /** The end of the Directions leg. */
  destination: Coordinates | null;
  children: ReactNode;
}

/** The map's only subscriber to fixes. A fix re-renders the callers of `useLiveMap` and no more. */
export function LiveMapProvider({
  track,
  route,
  destination,
  children,
}: LiveMapProviderProps): ReactNode {
  const { trip, session } = useDayContext();
  const isVisible = useIsScreenVisible();
  const now = useNow(CLOCK_INTERVAL_MS);
  const fix = useCurrentFix(isVisible);
  const trackingState = useTrackingState();

  const guidance = useMemo(
    () =>
      session &&
      trackingState &&
      getGuidance(trackingState, { ...track, route, activity: trip.activity }, now),
    [session, trackingState, track, route, trip.activity, now],
  );

  const progressM = guidance?.progressM ?? null;
  const leg = useMemo(
    () =>
      destination && buildDirectionsLeg(route, destination, fix && { coordinates: fix, progressM }),
    [route, destination, fix, progressM],
  );

  const state = useMemo<LiveMapState>(() => {
    const hasReliableFix = fix !== null && isUsableFix(fix) && !isGpsStale(fix.t, now);
    const isSearching = !hasReliableFix || guidance?.banner.kind === 'searchingGps';
    return { now, fix, isSearching, guidance, leg };
  }, [now, fix, guidance, leg]);

  // A session records for hours with the screen off. Redrawing a hidden map would waste battery.
  const [visibleState, setVisibleState] = useState(state);
  if (isVisible && visibleState !== state) setVisibleState(state);

  return <LiveMapContext value={visibleState}>{children}</LiveMapContext>;
}
