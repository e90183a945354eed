import type { Activity, AlertSettings, Direction } from '@/domain/models';
import type { RuleResult } from '@/domain/tracking/alerts';

/** About 45 s ahead at a usual speed: time to take the phone out, or to brake. */
const ALERT_LEAD_M: Record<Activity, number> = { walking: 60, cycling: 200 };
/** A direction stays current this far past its turn, because progress has the error of the fix. */
const PASSED_TOLERANCE_M = 15;
/** Going back this far before the point of an alert makes it due again. Drift is shorter. */
const REARM_M = 100;

interface TurnContext {
  activity: Activity;
  directions: Direction[];
  settings: AlertSettings;
}

export function isPassed(atDistanceM: number, progressM: number): boolean {
  return progressM > atDistanceM + PASSED_TOLERANCE_M;
}

/** `directions` are in route order. */
export function findNextDirection(directions: Direction[], progressM: number): Direction | null {
  return directions.find(({ atDistanceM }) => !isPassed(atDistanceM, progressM)) ?? null;
}

/** The state is the `atDistanceM` of the last direction that was announced. */
export function updateTurnAlerts(
  announcedM: number | null,
  t: number,
  progressM: number,
  { activity, directions, settings }: TurnContext,
): RuleResult<number | null> {
  if (!settings.turnAlert) return { state: announcedM, alerts: [] };

  const horizonM = progressM + ALERT_LEAD_M[activity];
  const state = announcedM !== null && horizonM > announcedM - REARM_M ? announcedM : null;
  const dueDirections = directions.filter(
    ({ atDistanceM }) =>
      atDistanceM <= horizonM &&
      (state === null || atDistanceM > state) &&
      !isPassed(atDistanceM, progressM),
  );
  return {
    state: dueDirections.at(-1)?.atDistanceM ?? state,
    alerts: dueDirections.map(({ text, atDistanceM }) => {
      const distanceM = Math.max(0, atDistanceM - progressM);
      return { kind: 'turn', t, text, distanceM, atDistanceM };
    }),
  };
}
