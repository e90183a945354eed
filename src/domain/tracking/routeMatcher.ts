import { getDistanceM } from '@/domain/geo';
import type { Coordinates } from '@/domain/models';
import { clamp } from '@/domain/numeric';
import type { Projection } from '@/domain/route/nearestPoint';
import { getElapsedSec, type Sample } from '@/domain/tracking/sample';

// Costs are in metres of movement that a candidate fails to explain.

/** Costs are carried forward only after this much movement, so drift at rest accumulates none. */
const MIN_STEP_M = 15;
/** Per metre moved against the route. It tells the two legs of an out-and-back apart. */
const BACKWARD_COST = 1;
/** Per metre of offset and step. Below `BACKWARD_COST` for legs that are recorded 25 m apart. */
const OFFSET_COST = 0.5;
/** A long step weighs its offset as up to this many short ones, to keep up with the other costs. */
const MAX_OFFSET_WEIGHT = 5;
/** The limit of a jump's cost, so that a shortcut or an early turn is accepted in the end. */
const MAX_JUMP_COST = 500;
/** The part of a jump's cost that is waived as far as a hairpin between two fixes explains it. */
const HAIRPIN_DISCOUNT = 0.8;
/** After this long without a match the path taken is unknown, and a jump costs much less. */
const GAP_SEC = 60;
const GAP_JUMP_COST_RATIO = 0.15;
/** At the first fix the earliest pass is preferred, until this much movement contradicts it. */
const LATER_PASS_COST = 30;
/** Near the start it is preferred strongly, so that a loop does not begin at its end. */
const START_ZONE_M = 100;
const LATER_PASS_COST_AT_START = 300;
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
  /** The distance from the previous anchor to `anchor`. */
  stepM: number;
  candidates: Candidate[];
}

/** The traveller's movement from the anchor to the current fix. */
interface Step {
  straightM: number;
  /** How much longer than `straightM` the path can be if it went round a hairpin. */
  hairpinM: number;
  isAfterGap: boolean;
}

function getTransitionCost(advanceM: number, { straightM, hairpinM, isAfterGap }: Step): number {
  const mismatchM = Math.abs(Math.abs(advanceM) - straightM);
  const jumpM = mismatchM - HAIRPIN_DISCOUNT * Math.min(mismatchM, hairpinM);
  const jumpCost = (MAX_JUMP_COST * jumpM) / (MAX_JUMP_COST + jumpM);
  const backwardCost = advanceM < 0 ? BACKWARD_COST * Math.min(-advanceM, straightM) : 0;
  return backwardCost + (isAfterGap ? GAP_JUMP_COST_RATIO * jumpCost : jumpCost);
}

/** Keeps the cheapest candidates, with costs relative to the cheapest. */
function createMatch(candidates: Candidate[], { t, lat, lon }: Sample, stepM: number): RouteMatch {
  const ranked = [...candidates].sort((a, b) => a.cost - b.cost).slice(0, MAX_CANDIDATE_COUNT);
  return {
    progressM: ranked[0].alongM,
    t,
    anchor: { lat, lon },
    stepM,
    candidates: ranked.map(({ alongM, cost }) => ({ alongM, cost: cost - ranked[0].cost })),
  };
}

function createFirstMatch(fix: Sample, passes: Projection[]): RouteMatch {
  const isAtStart = passes[0].alongM <= START_ZONE_M;
  const laterPassCost = isAtStart ? LATER_PASS_COST_AT_START : LATER_PASS_COST;
  const candidates = passes.map(({ alongM, offsetM }, index) => ({
    alongM,
    cost: OFFSET_COST * offsetM + (index > 0 ? laterPassCost : 0),
  }));
  return createMatch(candidates, fix, 0);
}

/**
 * Chooses which of `passes` (not empty) the traveller is on. This is the forward recursion of the
 * Viterbi algorithm: each pass inherits the cheapest history that leads to it.
 */
export function matchRoute(
  match: RouteMatch | null,
  fix: Sample,
  passes: Projection[],
): RouteMatch {
  if (!match) return createFirstMatch(fix, passes);

  const step = {
    straightM: getDistanceM(match.anchor, fix),
    hairpinM: 2 * Math.max(MIN_STEP_M, match.stepM),
    isAfterGap: getElapsedSec(match, fix) > GAP_SEC,
  };
  const offsetWeight = step.isAfterGap
    ? 1
    : clamp(step.straightM / MIN_STEP_M, 1, MAX_OFFSET_WEIGHT);
  const candidates = passes.map(({ alongM, offsetM }) => {
    const historyCosts = match.candidates.map(
      (previous) => previous.cost + getTransitionCost(alongM - previous.alongM, step),
    );
    return { alongM, cost: offsetWeight * OFFSET_COST * offsetM + Math.min(...historyCosts) };
  });
  if (step.isAfterGap) return createMatch(candidates, fix, 0);

  const nextMatch = createMatch(candidates, fix, step.straightM);
  if (step.straightM >= MIN_STEP_M) return nextMatch;
  return { ...match, progressM: nextMatch.progressM, t: fix.t };
}
