import { type Banner, selectBanner } from '@/domain/guidance/banner';
import type { Direction } from '@/domain/models';
import type { Route } from '@/domain/route/buildRoute';
import { getClimbLeftM, type RoutePlan } from '@/domain/route/remainingEffort';
import type { WayBack } from '@/domain/tracking/offRoute';
import { estimateSecondsLeft } from '@/domain/tracking/pace';
import { isBeforeLoopStart, isInFinalZone } from '@/domain/tracking/routeEnd';
import type { TrackingState } from '@/domain/tracking/trackingState';

interface GuidanceContext extends RoutePlan {
  gainM: number;
  directions: Direction[];
}

/** What the map shows during a session. */
export interface Guidance {
  banner: Banner;
  /** The distance travelled in this session, on or off the route. */
  distanceDoneM: number;
  /** The position along the route: 0 until the traveller has been on it. */
  progressM: number;
  distanceLeftM: number;
  /** Null when the track has no elevation. */
  climbLeftM: number | null;
  arrivalAt: number;
  wayBack: WayBack | null;
  /** False on the way to the route, before any fix has been on it. */
  hasJoinedRoute: boolean;
  isAtEnd: boolean;
  needsFinishConfirmation: boolean;
}

function getProgressM({ progress, routeEnd }: TrackingState, route: Route): number {
  if (routeEnd.reachedAt !== null) return route.lengthM;
  const matchedM = progress.match?.progressM ?? 0;
  return isBeforeLoopStart(routeEnd, route, matchedM) ? 0 : matchedM;
}

export function getGuidance(state: TrackingState, context: GuidanceContext, now: number): Guidance {
  const { route, gainM } = context;
  const progressM = getProgressM(state, route);
  const banner = selectBanner(state, progressM, context, now);
  const secondsLeft = estimateSecondsLeft(state.progress.pace, progressM, context);
  return {
    banner,
    distanceDoneM: state.odometer.totals.distanceM,
    progressM,
    distanceLeftM: route.lengthM - progressM,
    climbLeftM: getClimbLeftM(route, gainM, progressM),
    arrivalAt: now + Math.round(secondsLeft * 1000),
    wayBack: 'wayBack' in banner ? banner.wayBack : null,
    hasJoinedRoute: state.progress.match !== null,
    isAtEnd: state.routeEnd.reachedAt !== null,
    needsFinishConfirmation: !isInFinalZone(route, progressM),
  };
}
