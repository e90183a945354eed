import { getDistanceM } from '@/domain/geo';
import type { Fix } from '@/domain/models';
import { getElapsedSec, getSpeedMps } from '@/domain/tracking/sample';

/** A step is plausible up to the previous speed plus this much, plus the noise margin. */
const SPEED_MARGIN_MPS = 2;
const NOISE_MARGIN_M = 30;
/** A reflected signal is shorter than this. A jump that lasts longer is a real position. */
const MAX_SPIKE_DURATION_SEC = 20;
/** A jump was real acceleration if the next fix keeps this part of its speed. */
const SUSTAINED_SPEED_RATIO = 0.75;
/** Nothing that a traveller rides on a day's route is faster. */
const MAX_TRAVEL_SPEED_MPS = 50;
/** A receiver that froze, as in a tunnel, catches up by at most this much in one fix. */
const MAX_CATCH_UP_M = 2_000;

export interface SpikeFilterState {
  lastFix: Fix | null;
  /** Null while `lastFix` is the first fix, which no other fix has confirmed. */
  speedMps: number | null;
  /** An implausible fix, withheld until later fixes confirm or contradict it. */
  pendingJump: Fix | null;
}

interface SpikeFilterResult {
  state: SpikeFilterState;
  /** Empty while the fix is withheld. Starts with the withheld fix when that is confirmed. */
  fixes: Fix[];
  /** Nobody travelled from the previous fix to `fixes`: one of the positions was wrong. */
  isDiscontinuity: boolean;
}

export const INITIAL_SPIKE_FILTER: SpikeFilterState = {
  lastFix: null,
  speedMps: null,
  pendingJump: null,
};

function releaseFixes(
  fixes: Fix[],
  speedMps: number | null,
  isDiscontinuity = false,
): SpikeFilterResult {
  const state = { lastFix: fixes[fixes.length - 1], speedMps, pendingJump: null };
  return { state, fixes, isDiscontinuity };
}

function withholdFix(state: SpikeFilterState, pendingJump: Fix): SpikeFilterResult {
  return { state: { ...state, pendingJump }, fixes: [], isDiscontinuity: false };
}

/** Drops fixes that jump away and come back. */
export function filterSpikes(state: SpikeFilterState, fix: Fix): SpikeFilterResult {
  const { lastFix, speedMps, pendingJump } = state;
  if (!lastFix) return releaseFixes([fix], null);

  const stepM = getDistanceM(lastFix, fix);
  const stepSec = getElapsedSec(lastFix, fix);
  const maxStepM = ((speedMps ?? 0) + SPEED_MARGIN_MPS) * stepSec + NOISE_MARGIN_M;
  if (stepM <= maxStepM) return releaseFixes([fix], stepM / stepSec);
  if (!pendingJump || getDistanceM(pendingJump, fix) >= stepM) return withholdFix(state, fix);

  const jumpSpeedMps = getSpeedMps(lastFix, pendingJump);
  const isSustained = stepM / stepSec >= SUSTAINED_SPEED_RATIO * jumpSpeedMps;
  if (!isSustained && getElapsedSec(pendingJump, fix) < MAX_SPIKE_DURATION_SEC) {
    return withholdFix(state, pendingJump);
  }

  const isCatchUp = speedMps !== null && stepM <= MAX_CATCH_UP_M;
  const isTravelled = isSustained || isCatchUp || jumpSpeedMps <= MAX_TRAVEL_SPEED_MPS;
  return releaseFixes([pendingJump, fix], getSpeedMps(pendingJump, fix), !isTravelled);
}
