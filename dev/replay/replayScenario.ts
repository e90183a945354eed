import type { Activity, Coordinates, Fix, TrackGeometry } from '@/domain/models';
import type { Alert } from '@/domain/tracking/alerts';
import { applyFixes } from '@/domain/tracking/applyFixes';
import {
  createTrackingState,
  getSessionTotals,
  pauseTracking,
  resumeTracking,
  type SessionTotals,
  type TrackingState,
} from '@/domain/tracking/trackingState';

import { createContext } from './createContext';

type ScenarioEvent = ({ type: 'fix' } & Fix) | { type: 'pause' | 'resume' | 'restart'; t: number };

export interface Scenario {
  activity: Activity;
  offRouteThresholdM: number;
  startedAt: number;
  track: TrackGeometry;
  accommodation: Coordinates | null;
  events: ScenarioEvent[];
}

export interface ReplayResult extends SessionTotals {
  alerts: Alert[];
  /** One entry per fix event. */
  progress: [t: number, progressM: number | null][];
}

/** Feeds the events through the app's tracking rules, one fix per batch. */
export function replayScenario(scenario: Scenario): ReplayResult {
  const { activity, accommodation, offRouteThresholdM } = scenario;
  const context = createContext(scenario.track, {
    activity,
    accommodation,
    settings: { offRouteThresholdM },
  });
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
