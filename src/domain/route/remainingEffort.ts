import type { Activity } from '@/domain/models';
import { interpolateSamples } from '@/domain/numeric';
import type { Route } from '@/domain/route/buildRoute';

export interface RoutePlan {
  route: Route;
  activity: Activity;
  /** The operator's duration for the whole route. */
  durationMin: number;
}

function getShareLeft(route: Route, shares: number[], alongM: number): number {
  if (alongM >= route.lengthM) return 0;
  return shares[shares.length - 1] - interpolateSamples(shares, alongM / route.lengthM);
}

/** Returns the operator's time beyond `alongM`, for each of `SLOPE_CLASSES`. */
export function getPlannedSecondsLeft(plan: RoutePlan, alongM: number): number[] {
  const { route, activity, durationMin } = plan;
  return route.terrain.timeShares[activity].map(
    (shares) => durationMin * 60 * getShareLeft(route, shares, alongM),
  );
}

/** Scales the climb to the operator's `gainM`, so that it starts at the published figure. */
export function getClimbLeftM(route: Route, gainM: number, alongM: number): number | null {
  const { climbShare } = route.terrain;
  return climbShare && gainM * getShareLeft(route, climbShare, alongM);
}
