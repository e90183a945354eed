import type { AlertSettings, Coordinates, DaySession, Direction } from '@/domain/models';
import type { RoutePlan } from '@/domain/route/remainingEffort';
import type { FixHistory } from '@/domain/tracking/fixFilter';
import type { NearStayState } from '@/domain/tracking/nearStay';
import { INITIAL_ODOMETER, interruptOdometer, type Odometer } from '@/domain/tracking/odometer';
import { INITIAL_OFF_ROUTE, type OffRouteState } from '@/domain/tracking/offRoute';
import { INITIAL_PROGRESS, interruptProgress, type Progress } from '@/domain/tracking/progress';
import { INITIAL_ROUTE_END, type RouteEndState } from '@/domain/tracking/routeEnd';
import { INITIAL_SPIKE_FILTER, type SpikeFilterState } from '@/domain/tracking/spikeFilter';

/** All that tracking remembers between fixes. It is plain JSON, and its size is bounded. */
export interface TrackingState extends FixHistory {
  isPaused: boolean;
  segmentIndex: number;
  spikeFilter: SpikeFilterState;
  odometer: Odometer;
  progress: Progress;
  offRoute: OffRouteState;
  nearStay: NearStayState;
  announcedTurnM: number | null;
  routeEnd: RouteEndState;
}

/** The inputs that are not stored with the state. They can change between fixes. */
export interface TrackingContext extends RoutePlan {
  directions: Direction[];
  accommodation: Coordinates | null;
  settings: AlertSettings;
}

export type SessionTotals = Pick<
  DaySession,
  'distanceM' | 'movingSec' | 'gainM' | 'offRouteCount' | 'nearStayNotified'
>;

export function createTrackingState(startedAt: number): TrackingState {
  return {
    isPaused: false,
    segmentIndex: 0,
    segmentStartedAt: startedAt,
    lastFix: null,
    timeJumpAt: null,
    spikeFilter: INITIAL_SPIKE_FILTER,
    odometer: INITIAL_ODOMETER,
    progress: INITIAL_PROGRESS,
    offRoute: INITIAL_OFF_ROUTE,
    nearStay: 'awaitingFirstFix',
    announcedTurnM: null,
    routeEnd: INITIAL_ROUTE_END,
  };
}

export function pauseTracking(state: TrackingState): TrackingState {
  return { ...state, isPaused: true };
}

/** Starts a new segment at `t`. Nothing that happened during the pause is counted. */
export function resumeTracking(state: TrackingState, t: number): TrackingState {
  if (!state.isPaused) return state;
  const { deviation } = state.offRoute;
  return {
    ...state,
    isPaused: false,
    segmentIndex: state.segmentIndex + 1,
    segmentStartedAt: t,
    spikeFilter: INITIAL_SPIKE_FILTER,
    odometer: interruptOdometer(state.odometer),
    progress: interruptProgress(state.progress),
    // A deviation that has alerted continues, so that it does not alert twice.
    offRoute: { ...state.offRoute, deviation: deviation?.hasAlerted ? deviation : null },
  };
}

/** Silences the off-route alert until the traveller rejoins the route. */
export function startDetour(state: TrackingState): TrackingState {
  return { ...state, offRoute: { ...state.offRoute, isDetour: true } };
}

export function getSessionTotals(state: TrackingState): SessionTotals {
  const { distanceM, movingSec, gainM } = state.odometer.totals;
  return {
    distanceM: Math.round(distanceM),
    movingSec: Math.round(movingSec),
    gainM: Math.round(gainM),
    offRouteCount: state.offRoute.alertCount,
    nearStayNotified: state.nearStay === 'notified',
  };
}
