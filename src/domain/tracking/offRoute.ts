import { getBearingDeg } from '@/domain/geo';
import type { AlertSettings, Coordinates, Fix } from '@/domain/models';
import type { Route } from '@/domain/route/buildRoute';
import type { Projection } from '@/domain/route/nearestPoint';
import { getPointAtDistance } from '@/domain/route/routePosition';
import type { RuleResult } from '@/domain/tracking/alerts';

/** A deviation needs both this many consecutive fixes and this duration. Less is GPS error. */
const MIN_FIX_COUNT = 3;
const MIN_DURATION_MS = 20_000;
/** Counted from the return, so that a path along the threshold does not alert again and again. */
const COOLDOWN_MS = 120_000;

/** The straight line from the traveller to the nearest point of the route. */
export interface WayBack {
  from: Coordinates;
  to: Coordinates;
  distanceM: number;
  bearingDeg: number;
}

/** A run of consecutive fixes beyond the threshold. */
interface Deviation {
  startedAt: number;
  fixCount: number;
  isConfirmed: boolean;
  hasAlerted: boolean;
  wayBack: WayBack;
}

export interface OffRouteState {
  deviation: Deviation | null;
  /** The traveller left on purpose. It ends with the first fix within the threshold. */
  isDetour: boolean;
  cooldownEndsAt: number;
  alertCount: number;
}

export const INITIAL_OFF_ROUTE: OffRouteState = {
  deviation: null,
  isDetour: false,
  cooldownEndsAt: 0,
  alertCount: 0,
};

function getWayBack(route: Route, { lat, lon }: Fix, nearest: Projection): WayBack {
  const from = { lat, lon };
  const to = getPointAtDistance(route, nearest.alongM);
  return { from, to, distanceM: nearest.offsetM, bearingDeg: getBearingDeg(from, to) };
}

export function updateOffRoute(
  state: OffRouteState,
  fix: Fix,
  nearest: Projection,
  { route, settings }: { route: Route; settings: AlertSettings },
): RuleResult<OffRouteState> {
  const hasAlerted = state.deviation?.hasAlerted ?? false;
  if (nearest.offsetM <= settings.offRouteThresholdM) {
    const cooldownEndsAt = hasAlerted ? fix.t + COOLDOWN_MS : state.cooldownEndsAt;
    return { state: { ...state, deviation: null, isDetour: false, cooldownEndsAt }, alerts: [] };
  }

  const startedAt = state.deviation?.startedAt ?? fix.t;
  const fixCount = (state.deviation?.fixCount ?? 0) + 1;
  const isConfirmed = fixCount >= MIN_FIX_COUNT && fix.t - startedAt >= MIN_DURATION_MS;
  const isSilenced = !settings.offRouteAlert || state.isDetour || fix.t < state.cooldownEndsAt;
  const isDue = isConfirmed && !hasAlerted && !isSilenced;
  const wayBack = getWayBack(route, fix, nearest);
  const deviation = { startedAt, fixCount, isConfirmed, hasAlerted: hasAlerted || isDue, wayBack };
  if (!isDue) return { state: { ...state, deviation }, alerts: [] };

  const { distanceM, bearingDeg } = wayBack;
  return {
    state: { ...state, deviation, alertCount: state.alertCount + 1 },
    alerts: [{ kind: 'offRoute', t: fix.t, distanceM, bearingDeg }],
  };
}
