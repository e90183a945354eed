/** Longer than a walk back for a photo or a dropped glove. */
const WRONG_DIRECTION_M = 150;
/** More than GPS drift, so that the notice does not flicker while the traveller stands still. */
const RECOVERY_M = 30;

export interface TravelDirection {
  isWrong: boolean;
  /** The furthest progress in the current direction: a maximum, or a minimum while `isWrong`. */
  extremeM: number;
}

export function updateTravelDirection(
  direction: TravelDirection | null,
  progressM: number,
): TravelDirection {
  if (!direction) return { isWrong: false, extremeM: progressM };
  const { isWrong, extremeM } = direction;
  const reversalM = isWrong ? progressM - extremeM : extremeM - progressM;
  if (reversalM < 0) return { isWrong, extremeM: progressM };
  const hasTurned = reversalM >= (isWrong ? RECOVERY_M : WRONG_DIRECTION_M);
  return hasTurned ? { isWrong: !isWrong, extremeM: progressM } : direction;
}
