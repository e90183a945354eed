import type { Fix } from '@/domain/models';

/** A less accurate fix cannot tell a traveller on the route from one 50 m off it. */
const MAX_ACCURACY_M = 30;
/** Longer than a usual gap in reception. */
const MAX_TIME_JUMP_MS = 60 * 60_000;

export interface FixHistory {
  /** The start or the last resume. Earlier fixes come from the receiver's cache. */
  segmentStartedAt: number;
  /** The last fix that was applied. */
  lastFix: Fix | null;
  /** The timestamp of the last `timeJump`, until a fix is applied. */
  timeJumpAt: number | null;
}

/** Receivers report an unknown accuracy as 0 or less, and an unknown position as (0, 0). */
export function isUsableFix({ lat, lon, accuracyM }: Fix): boolean {
  const hasPosition = Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
  return hasPosition && accuracyM > 0 && accuracyM <= MAX_ACCURACY_M;
}

/**
 * A timestamp far ahead is a `timeJump` until a second one confirms it. Applying a wrong one would
 * make every later fix `stale`.
 */
export function classifyTimestamp(history: FixHistory, t: number): 'new' | 'stale' | 'timeJump' {
  const { segmentStartedAt, lastFix, timeJumpAt } = history;
  if (t < segmentStartedAt || (lastFix && t <= lastFix.t)) return 'stale';
  if (t - Math.max(segmentStartedAt, lastFix?.t ?? 0) <= MAX_TIME_JUMP_MS) return 'new';
  const isConfirmed = timeJumpAt !== null && t > timeJumpAt && t - timeJumpAt <= MAX_TIME_JUMP_MS;
  return isConfirmed ? 'new' : 'timeJump';
}
