import type { Fix, TrackPoint } from '@/domain/models';
import {
  findNearestPoint,
  findPasses,
  type Projection,
  SAME_PATH_TOLERANCE_M,
  selectNearest,
} from '@/domain/route/nearestPoint';
import type { Alert } from '@/domain/tracking/alerts';
import { classifyTimestamp, isUsableFix } from '@/domain/tracking/fixFilter';
import { updateNearStay } from '@/domain/tracking/nearStay';
import { interruptOdometer, updateOdometer } from '@/domain/tracking/odometer';
import { updateOffRoute } from '@/domain/tracking/offRoute';
import { updateProgress } from '@/domain/tracking/progress';
import { updateFinishReminder, updateRouteEnd } from '@/domain/tracking/routeEnd';
import { filterSpikes } from '@/domain/tracking/spikeFilter';
import type { TrackingContext, TrackingState } from '@/domain/tracking/trackingState';
import { isPassed, updateTurnAlerts } from '@/domain/tracking/turns';

interface TrackingUpdate {
  state: TrackingState;
  /** The fixes to record. Spikes are left out. */
  points: TrackPoint[];
  alerts: Alert[];
}

/** `passes` are the parts of the route that the traveller can be on: none when off the route. */
function locateFix(
  fix: Fix,
  { route, settings }: TrackingContext,
): { nearest: Projection; passes: Projection[] } {
  const passes = findPasses(route, fix, settings.offRouteThresholdM + SAME_PATH_TOLERANCE_M);
  const nearest = passes.length > 0 ? selectNearest(passes) : findNearestPoint(route, fix);
  if (nearest.offsetM > settings.offRouteThresholdM) return { nearest, passes: [] };
  const maxOffsetM = nearest.offsetM + SAME_PATH_TOLERANCE_M + fix.accuracyM;
  return { nearest, passes: passes.filter(({ offsetM }) => offsetM <= maxOffsetM) };
}

function applyPosition(state: TrackingState, fix: Fix, context: TrackingContext): TrackingUpdate {
  const spikeFilter = filterSpikes(state.spikeFilter, fix);
  const odometer = spikeFilter.fixes.reduce(
    updateOdometer,
    spikeFilter.isDiscontinuity ? interruptOdometer(state.odometer) : state.odometer,
  );

  const { nearest, passes } = locateFix(fix, context);
  const isPossibleSpike = spikeFilter.fixes.length === 0;
  const observation = { fix, passes, isPossibleSpike, movingSec: odometer.totals.movingSec };
  const progress = updateProgress(state.progress, observation, context);
  const match = passes.length > 0 ? progress.match : null;

  const offRoute = updateOffRoute(state.offRoute, fix, nearest, context);
  const nearStay = updateNearStay(state.nearStay, fix, context);
  const turns =
    match && !progress.direction?.isWrong
      ? updateTurnAlerts(state.announcedTurnM, fix.t, match.progressM, context)
      : { state: state.announcedTurnM, alerts: [] };
  const routeEnd = match
    ? updateRouteEnd(state.routeEnd, fix.t, match.progressM, context.route)
    : state.routeEnd;

  return {
    state: {
      ...state,
      lastFix: fix,
      timeJumpAt: null,
      spikeFilter: spikeFilter.state,
      odometer,
      progress,
      offRoute: offRoute.state,
      nearStay: nearStay.state,
      announcedTurnM: turns.state,
      routeEnd,
    },
    points: spikeFilter.fixes.map((point) => ({ segmentIndex: state.segmentIndex, ...point })),
    alerts: [...offRoute.alerts, ...nearStay.alerts, ...turns.alerts],
  };
}

function applyFix(state: TrackingState, fix: Fix, context: TrackingContext): TrackingUpdate {
  const unchanged = { state, points: [], alerts: [] };
  const timestampClass = classifyTimestamp(state, fix.t);
  if (timestampClass === 'stale') return unchanged;
  if (timestampClass === 'timeJump')
    return { ...unchanged, state: { ...state, timeJumpAt: fix.t } };

  const update = isUsableFix(fix) ? applyPosition(state, fix, context) : unchanged;
  // An inaccurate fix still tells the time, and inside the hotel there is no other kind.
  const reminder = updateFinishReminder(update.state.routeEnd, fix.t);
  return {
    state: { ...update.state, routeEnd: reminder.state },
    points: update.points,
    alerts: [...update.alerts, ...reminder.alerts],
  };
}

/** Android can deliver minutes of fixes at once. An alert about something that is over misleads. */
function isAlertCurrent(alert: Alert, state: TrackingState): boolean {
  switch (alert.kind) {
    case 'offRoute':
      return state.offRoute.deviation !== null && state.offRoute.deviation.startedAt <= alert.t;
    case 'turn':
      return !isPassed(alert.atDistanceM, state.progress.match?.progressM ?? 0);
    case 'nearStay':
    case 'finishReminder':
      return true;
  }
}

/**
 * Applies a batch of fixes in time order, skipping those that are inaccurate, stale or repeated.
 * The resulting state and points do not depend on how the fixes are split into batches.
 */
export function applyFixes(
  initialState: TrackingState,
  fixes: Fix[],
  context: TrackingContext,
): TrackingUpdate {
  let state = initialState;
  const points: TrackPoint[] = [];
  const alerts: Alert[] = [];
  if (state.isPaused) return { state, points, alerts };

  for (const fix of [...fixes].sort((a, b) => a.t - b.t)) {
    const update = applyFix(state, fix, context);
    state = update.state;
    points.push(...update.points);
    alerts.push(...update.alerts);
  }
  return { state, points, alerts: alerts.filter((alert) => isAlertCurrent(alert, state)) };
}
