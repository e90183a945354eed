import { getDistanceM } from '@/domain/geo';
import type { Coordinates } from '@/domain/models';
import type { Projection } from '@/domain/route/nearestPoint';
import { getElapsedSec, type Sample } from '@/domain/tracking/sample';

// Costs are in metres of movement that a candidate fails to explain.

/** Costs are carried forward only after this much movement, so drift at rest accumulates none. */
const MIN_STEP_M = 15;
/** Per metre moved against the route. It tells the two legs of an out-and-back apart. */
const BACKWARD_COST = 1;
/** Per metre of offset and step. Below `BACKWARD_COST` for legs that are recorded 25 m apart. */
const OFFSET_COST = 0.5;
/** The limit of a jump's cost, so that a shortcut or an early turn is accepted in the end. */
const MAX_JUMP_COST = 500;
/** After this long without a match the path taken is unknown, and a jump costs much less. */
const GAP_SEC = 60;
const GAP_JUMP_COST_RATIO = 0.15;
/** For each later pass at the first fix, so that a loop begins at its start and not at its end. */
const LATER_PASS_COST = 30;
/** Bounds the stored state and the work per fix where a route passes one place many times. */
const MAX_CANDIDATE_COUNT = 8;

interface Candidate {
  alongM: number;
  cost: number;
}

export interface RouteMatch {
  /** The distance along the route of the cheapest candidate. */
  progressM: number;
  /** Timestamp of the last matched fix. */
  t: number;
  /** Where the traveller was when `candidates` were scored. */
  anchor: Coordinates;
  candidates: Candidate[];
}

function getTransitionCost(advanceM: number, movedM: number, isAfterGap: boolean): number {
  const jumpM = Math.abs(Math.abs(advanceM) - movedM);
  const jumpCost = (MAX_JUMP_COST * jumpM) / (MAX_JUMP_COST + jumpM);
  const backwardCost = advanceM < 0 ? BACKWARD_COST * Math.min(-advanceM, movedM) : 0;
  return backwardCost + (isAfterGap ? GAP_JUMP_COST_RATIO * jumpCost : jumpCost);
}

/** Returns the cheapest candidates first, with costs relative to the cheapest. */
function rankCandidates(candidates: Candidate[]): Candidate[] {
  const ranked = [...candidates].sort((a, b) => a.cost - b.cost).slice(0, MAX_CANDIDATE_COUNT);
  return ranked.map(({ alongM, cost }) => ({ alongM, cost: cost - ranked[0].cost }));
}

function createMatch(candidates: Candidate[], { t, lat, lon }: Sample): RouteMatch {
  const ranked = rankCandidates(candidates);
  return { progressM: ranked[0].alongM, t, anchor: { lat, lon }, candidates: ranked };
}

/**
 * Chooses which of `passes` (not empty) the traveller is on. This is the forward pass of the Viterbi
 * algorithm: each pass inherits the cheapest history that leads to it.
 */
export function matchRoute(
  match: RouteMatch | null,
  fix: Sample,
  passes: Projection[],
): RouteMatch {
  if (!match) {
    const candidates = passes.map(({ alongM, offsetM }, index) => ({
      alongM,
      cost: OFFSET_COST * offsetM + (index > 0 ? LATER_PASS_COST : 0),
    }));
    return createMatch(candidates, fix);
  }

  const movedM = getDistanceM(match.anchor, fix);
  const isAfterGap = getElapsedSec(match, fix) > GAP_SEC;
  const candidates = passes.map(({ alongM, offsetM }) => {
    const historyCosts = match.candidates.map(
      (previous) => previous.cost + getTransitionCost(alongM - previous.alongM, movedM, isAfterGap),
    );
    return { alongM, cost: OFFSET_COST * offsetM + Math.min(...historyCosts) };
  });
  const nextMatch = createMatch(candidates, fix);
  if (movedM >= MIN_STEP_M || isAfterGap) return nextMatch;
  return { ...match, progressM: nextMatch.progressM, t: fix.t };
}
