import type { AlertSettings, Direction, TrackGeometry } from '@/domain/models';
import { buildRoute } from '@/domain/route/buildRoute';
import type { TrackingContext } from '@/domain/tracking/trackingState';

const DEFAULT_SETTINGS: AlertSettings = {
  offRouteAlert: true,
  nearStayAlert: true,
  turnAlert: false,
  offRouteThresholdM: 50,
};

export interface ContextOverrides extends Partial<Omit<TrackingContext, 'route' | 'settings'>> {
  settings?: Partial<AlertSettings>;
}

export function createContext(
  track: TrackGeometry,
  overrides: ContextOverrides = {},
): TrackingContext {
  return {
    route: buildRoute(track),
    activity: 'walking',
    durationMin: 60,
    directions: [],
    accommodation: null,
    ...overrides,
    settings: { ...DEFAULT_SETTINGS, ...overrides.settings },
  };
}

export function createDirections(distancesM: number[]): Direction[] {
  return distancesM.map((atDistanceM, index) => ({
    id: `direction-${index + 1}`,
    trackId: 'track',
    seq: index + 1,
    atDistanceM,
    text: `Turn at ${atDistanceM} m`,
  }));
}
