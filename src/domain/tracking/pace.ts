import { sum } from '@/domain/numeric';
import { getPlannedSecondsLeft, type RoutePlan } from '@/domain/route/remainingEffort';
import { SLOPE_CLASSES } from '@/domain/route/terrain';

/** Long enough for position noise and the delay of the totals to average out. */
const MIN_INTERVAL_SEC = 60;
/** The weight of the assumed pace against the measured one, so the first minutes cause no swings. */
const PRIOR_SEC = 600;
/** An interval this many times faster or slower than planned is a lift or a stroll round a sight. */
const MAX_PACE_RATIO = 5;

/** The traveller's moving time, and the operator's time for the same parts of the route. */
interface Timing {
  actualSec: number;
  plannedSec: number;
}

export interface Pace {
  /** One for each of `SLOPE_CLASSES`, because a quick walker can be a slow climber. */
  timings: Timing[];
  intervalStart: { progressM: number; movingSec: number } | null;
}

export const INITIAL_PACE: Pace = {
  timings: SLOPE_CLASSES.map(() => ({ actualSec: 0, plannedSec: 0 })),
  intervalStart: null,
};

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

  const secondsLeft = getPlannedSecondsLeft(plan, progressM);
  const plannedSeconds = getPlannedSecondsLeft(plan, pace.intervalStart.progressM).map(
    (secondsLeftAtStart, index) => secondsLeftAtStart - secondsLeft[index],
  );
  const paceRatio = actualSec / sum(plannedSeconds);
  if (paceRatio > MAX_PACE_RATIO || paceRatio < 1 / MAX_PACE_RATIO)
    return { ...pace, intervalStart };

  const timings = pace.timings.map((timing, index) => ({
    actualSec: timing.actualSec + paceRatio * plannedSeconds[index],
    plannedSec: timing.plannedSec + plannedSeconds[index],
  }));
  return { timings, intervalStart };
}

function getPaceRatio(timings: Timing[], priorRatio: number): number {
  const actualSec = sum(timings.map((timing) => timing.actualSec));
  const plannedSec = sum(timings.map((timing) => timing.plannedSec));
  return (actualSec + priorRatio * PRIOR_SEC) / (plannedSec + PRIOR_SEC);
}

/**
 * Returns the moving time from `progressM` to the end, without future rests. The overall pace
 * starts from the operator's, and the pace on each slope class starts from the overall one.
 */
export function estimateSecondsLeft({ timings }: Pace, progressM: number, plan: RoutePlan): number {
  const overallRatio = getPaceRatio(timings, 1);
  return sum(
    getPlannedSecondsLeft(plan, progressM).map(
      (plannedSec, index) => plannedSec * getPaceRatio([timings[index]], overallRatio),
    ),
  );
}
