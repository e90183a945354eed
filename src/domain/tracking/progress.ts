import { getDistanceM } from '@/domain/geo';
import type { Fix } from '@/domain/models';
import type { Projection } from '@/domain/route/nearestPoint';
import type { RoutePlan } from '@/domain/route/remainingEffort';
import { INITIAL_PACE, type Pace, updatePace } from '@/domain/tracking/pace';
import { matchRoute, type RouteMatch } from '@/domain/tracking/routeMatcher';
import { type TravelDirection, updateTravelDirection } from '@/domain/tracking/wrongDirection';

/** Progress that changes by this much more than the traveller moved is a switch of passes. */
const MAX_UNEXPLAINED_ADVANCE_M = 100;

/** Where the traveller is on the route, which way they are going, and how fast. */
export interface Progress {
  /** Null until a fix is on the route. Off the route it keeps its last value. */
  match: RouteMatch | null;
  direction: TravelDirection | null;
  pace: Pace;
}

interface Observation {
  fix: Fix;
  /** Empty when the fix is off the route. */
  passes: Projection[];
  isPossibleSpike: boolean;
  movingSec: number;
}

export const INITIAL_PROGRESS: Progress = { match: null, direction: null, pace: INITIAL_PACE };

/** Makes the next change of progress count towards neither direction nor pace. */
export function interruptProgress({ match, pace }: Progress): Progress {
  return { match, direction: null, pace: { ...pace, intervalStart: null } };
}

function isPassSwitch(previous: RouteMatch, next: RouteMatch, fix: Fix): boolean {
  const advanceM = Math.abs(next.progressM - previous.progressM);
  return advanceM > getDistanceM(previous.anchor, fix) + MAX_UNEXPLAINED_ADVANCE_M;
}

export function updateProgress(
  progress: Progress,
  { fix, passes, isPossibleSpike, movingSec }: Observation,
  plan: RoutePlan,
): Progress {
  if (passes.length === 0) return isPossibleSpike ? progress : interruptProgress(progress);

  const previousMatch = progress.match;
  const match = matchRoute(previousMatch, fix, passes);
  if (previousMatch && isPossibleSpike) {
    // The history survives, so that the next good fix continues on the same pass.
    return { ...progress, match: { ...previousMatch, progressM: match.progressM } };
  }

  const hasSwitchedPass = previousMatch !== null && isPassSwitch(previousMatch, match, fix);
  const { direction, pace } = hasSwitchedPass ? interruptProgress(progress) : progress;
  return {
    match,
    direction: updateTravelDirection(direction, match.progressM),
    pace: updatePace(pace, match.progressM, movingSec, plan),
  };
}
