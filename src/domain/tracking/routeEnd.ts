import { getDistanceM } from '@/domain/geo';
import type { Route } from '@/domain/route/buildRoute';
import type { RuleResult } from '@/domain/tracking/alerts';

/** A track ends at a door or a square, and the traveller can stop a little short of it. */
const END_TOLERANCE_M = 50;
/** On a route whose ends are this close, a traveller at the end may only be setting out. */
const MAX_LOOP_GAP_M = 300;
/** The first and last stretch, which a traveller also walks between the hotel and the trailhead. */
const END_ZONE_M = 500;
const MAX_END_ZONE_RATIO = 0.25;
/** A session that is left running drains the battery and records the evening. */
const REMINDER_DELAY_MS = 15 * 60_000;

export interface RouteEndState {
  hasBeenMidRoute: boolean;
  /** Stays set on the walk on to the hotel. A return to the middle of the route clears it. */
  reachedAt: number | null;
  hasReminded: boolean;
}

export const INITIAL_ROUTE_END: RouteEndState = {
  hasBeenMidRoute: false,
  reachedAt: null,
  hasReminded: false,
};

function getEndZoneM(route: Route): number {
  return Math.min(END_ZONE_M, route.lengthM * MAX_END_ZONE_RATIO);
}

export function isInFinalZone(route: Route, progressM: number): boolean {
  return route.lengthM - progressM <= getEndZoneM(route);
}

/** True on the last stretch of a loop whose middle the traveller has not been on. */
export function isBeforeLoopStart(state: RouteEndState, route: Route, progressM: number): boolean {
  return (
    !state.hasBeenMidRoute &&
    isInFinalZone(route, progressM) &&
    getDistanceM(route.start, route.end) <= Math.min(MAX_LOOP_GAP_M, getEndZoneM(route))
  );
}

export function updateRouteEnd(
  state: RouteEndState,
  t: number,
  progressM: number,
  route: Route,
): RouteEndState {
  if (progressM > getEndZoneM(route) && !isInFinalZone(route, progressM)) {
    return { ...state, hasBeenMidRoute: true, reachedAt: null };
  }
  const isAtEnd =
    route.lengthM - progressM <= END_TOLERANCE_M && !isBeforeLoopStart(state, route, progressM);
  return isAtEnd ? { ...state, reachedAt: state.reachedAt ?? t } : state;
}

/** Runs on fix timestamps, because Android stops timers in the background. */
export function updateFinishReminder(state: RouteEndState, t: number): RuleResult<RouteEndState> {
  if (state.hasReminded || state.reachedAt === null || t - state.reachedAt < REMINDER_DELAY_MS) {
    return { state, alerts: [] };
  }
  return { state: { ...state, hasReminded: true }, alerts: [{ kind: 'finishReminder', t }] };
}
