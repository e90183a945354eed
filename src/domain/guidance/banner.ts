import { isGpsStale } from '@/domain/guidance/deviceStatus';
import type { WayBack } from '@/domain/tracking/offRoute';
import type { TrackingContext, TrackingState } from '@/domain/tracking/trackingState';
import { findNextDirection } from '@/domain/tracking/turns';

/** In order of priority: each kind makes the advice of those below it unreliable or irrelevant. */
export type Banner =
  | { kind: 'paused' }
  | { kind: 'searchingGps'; lastFixAt: number | null }
  | { kind: 'offRoute' | 'detour'; wayBack: WayBack }
  | { kind: 'atEnd' }
  | { kind: 'wrongDirection' }
  | { kind: 'turn'; text: string; distanceM: number }
  | { kind: 'followRoute'; distanceLeftM: number };

export function selectBanner(
  state: TrackingState,
  progressM: number,
  { route, directions }: Pick<TrackingContext, 'route' | 'directions'>,
  now: number,
): Banner {
  if (state.isPaused) return { kind: 'paused' };

  const lastFixAt = state.lastFix?.t ?? null;
  if (isGpsStale(lastFixAt, now)) return { kind: 'searchingGps', lastFixAt };

  const { deviation, isDetour } = state.offRoute;
  if (deviation && isDetour) return { kind: 'detour', wayBack: deviation.wayBack };
  if (deviation?.isConfirmed) return { kind: 'offRoute', wayBack: deviation.wayBack };
  if (state.routeEnd.reachedAt !== null) return { kind: 'atEnd' };
  if (state.progress.direction?.isWrong) return { kind: 'wrongDirection' };

  const direction = findNextDirection(directions, progressM);
  if (!direction) return { kind: 'followRoute', distanceLeftM: route.lengthM - progressM };
  const distanceM = Math.max(0, direction.atDistanceM - progressM);
  return { kind: 'turn', text: direction.text, distanceM };
}
