import { getPlannedSecondsLeft, type RoutePlan } from '@/domain/route/remainingEffort';

/** Long enough for position noise and the delay of the totals to average out. */
const MIN_INTERVAL_SEC = 60;
/** The operator's pace counts as this much evidence, so the first minutes cause no swings. */
const PRIOR_SEC = 600;
/** An interval this many times faster or slower than planned is a lift or a stroll round a sight. */
const MAX_PACE_RATIO = 5;

/** The traveller's moving time against the operator's time for the same parts of the route. */
export interface Pace {
  actualSec: number;
  plannedSec: number;
  intervalStart: { progressM: number; movingSec: number } | null;
}

export const INITIAL_PACE: Pace = { actualSec: 0, plannedSec: 0, intervalStart: null };

export function updatePace(
  pace: Pace,
  progressM: number,
  movingSec: number,
  plan: RoutePlan,
): Pace {
  const intervalStart = { progressM, movingSec };
  if (!pace.intervalStart) return { ...pace, intervalStart };

  const actualSec = movingSec - pace.intervalStart.movingSec;
  if (actualSec < MIN_INTERVAL_SEC) return pace;

  const plannedSec =
    getPlannedSecondsLeft(plan, pace.intervalStart.progressM) -
    getPlannedSecondsLeft(plan, progressM);
  if (plannedSec > actualSec * MAX_PACE_RATIO || plannedSec < actualSec / MAX_PACE_RATIO) {
    return { ...pace, intervalStart };
  }
  return {
    actualSec: pace.actualSec + actualSec,
    plannedSec: pace.plannedSec + plannedSec,
    intervalStart,
  };
}

/** Returns the moving time from `progressM` to the end. Future rests are not included. */
export function estimateSecondsLeft(pace: Pace, progressM: number, plan: RoutePlan): number {
  const paceRatio = (pace.actualSec + PRIOR_SEC) / (pace.plannedSec + PRIOR_SEC);
  return paceRatio * getPlannedSecondsLeft(plan, progressM);
}
