import type { Activity } from '@/domain/models';
import { interpolateSamples } from '@/domain/numeric';
import type { Route } from '@/domain/route/buildRoute';

export interface RoutePlan {
  route: Route;
  activity: Activity;
  /** The operator's duration for the whole route. */
  durationMin: number;
}

function getFractionLeft(route: Route, cumulativeValues: number[], alongM: number): number {
  const total = cumulativeValues[cumulativeValues.length - 1];
  if (total === 0 || alongM >= route.lengthM) return 0;
  return 1 - interpolateSamples(cumulativeValues, alongM / route.lengthM) / total;
}

/** Returns the part of the operator's duration that lies beyond `alongM`, spread by slope. */
export function getPlannedSecondsLeft(plan: RoutePlan, alongM: number): number {
  const { route, activity, durationMin } = plan;
  return durationMin * 60 * getFractionLeft(route, route.terrain.effort[activity], alongM);
}

/** Scales the climb to the operator's `gainM`, so that it starts at the published figure. */
export function getClimbLeftM(route: Route, gainM: number, alongM: number): number | null {
  const { climbM } = route.terrain;
  return climbM && gainM * getFractionLeft(route, climbM, alongM);
}
