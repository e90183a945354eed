import type { Activity, Coordinates, Fix, TrackGeometry } from '@/domain/models';
import { buildRoute } from '@/domain/route/buildRoute';
import type { Alert } from '@/domain/tracking/alerts';
import { applyFixes } from '@/domain/tracking/applyFixes';
import {
  createTrackingState,
  getSessionTotals,
  pauseTracking,
  resumeTracking,
  type SessionTotals,
  type TrackingContext,
  type TrackingState,
} from '@/domain/tracking/trackingState';

type ScenarioEvent = ({ type: 'fix' } & Fix) | { type: 'pause' | 'resume' | 'restart'; t: number };

export interface Scenario {
  activity: Activity;
  offRouteThresholdM: number;
  startedAt: number;
  track: TrackGeometry;
  accommodation: Coordinates | null;
  events: ScenarioEvent[];
}

interface ReplayResult extends SessionTotals {
  alerts: Alert[];
  /** One entry per fix event. */
  progress: [t: number, progressM: number | null][];
}

/** Feeds the events through the app's tracking rules, one fix per batch. */
export function replayScenario(scenario: Scenario): ReplayResult {
  const { activity, accommodation, offRouteThresholdM } = scenario;
  const context: TrackingContext = {
    route: buildRoute(scenario.track),
    activity,
    durationMin: 0,
    directions: [],
    accommodation,
    settings: { offRouteAlert: true, nearStayAlert: true, turnAlert: false, offRouteThresholdM },
  };
  let state = createTrackingState(scenario.startedAt);
  const alerts: Alert[] = [];
  const progress: ReplayResult['progress'] = [];

  for (const event of scenario.events) {
    if (event.type === 'fix') {
      const { t, lat, lon, ele, accuracyM } = event;
      const update = applyFixes(state, [{ t, lat, lon, ele, accuracyM }], context);
      state = update.state;
      alerts.push(...update.alerts);
      progress.push([t, state.progress.match?.progressM ?? null]);
    } else if (event.type === 'pause') {
      state = pauseTracking(state);
    } else if (event.type === 'resume') {
      state = resumeTracking(state, event.t);
    } else {
      state = JSON.parse(JSON.stringify(state)) as TrackingState;
    }
  }
  return { ...getSessionTotals(state), alerts, progress };
}
