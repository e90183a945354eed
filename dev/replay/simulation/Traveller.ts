import type { Fix, TrackGeometry } from '@/domain/models';
import { clamp, interpolateSamples } from '@/domain/numeric';
import { buildRoute, type Route } from '@/domain/route/buildRoute';
import { sampleElevations } from '@/domain/route/elevationProfile';
import { getPointAtDistance } from '@/domain/route/routePosition';

import { type ReplayResult, replayScenario } from '../replayScenario';
import { Random } from './Random';
import { toCoordinates } from './tracks';

export const STARTED_AT = Date.UTC(2027, 5, 10, 8);
const DRIFT_CORRELATION_SEC = 60;
const ELEVATION_STEP_M = 10;

/** `driftM` and `jitterM` are standard deviations on each of the three axes. */
export interface Receiver {
  intervalSec: number;
  accuracyM: number;
  /** Error that is correlated over a minute. */
  driftM: number;
  /** Error that is independent for each fix. */
  jitterM: number;
  seed: number;
}

const DEFAULT_RECEIVER: Receiver = { intervalSec: 3, accuracyM: 8, driftM: 3, jitterM: 0, seed: 1 };

export interface SimulationResult extends ReplayResult {
  /** For each fix, how far the matched position is from the true one. */
  progressErrorsM: number[];
}

/** A simulated traveller who records noisy fixes, together with the ground truth. */
export class Traveller {
  readonly route: Route;
  readonly fixes: Fix[] = [];
  readonly truth = { distanceM: 0, movingSec: 0, gainM: 0, progressM: [] as number[] };
  alongM = 0;
  private t = STARTED_AT;
  private driftsM = [0, 0, 0];
  private readonly receiver: Receiver;
  private readonly random: Random;
  private readonly elevations: number[];

  constructor(
    private readonly track: TrackGeometry,
    receiver: Partial<Receiver> = {},
  ) {
    this.route = buildRoute(track);
    this.receiver = { ...DEFAULT_RECEIVER, ...receiver };
    this.random = new Random(this.receiver.seed);
    const sampleCount = Math.ceil(this.route.lengthM / ELEVATION_STEP_M) + 1;
    this.elevations = sampleElevations(track, this.route.distancesM, sampleCount);
  }

  getElevationM(alongM: number): number {
    return interpolateSamples(this.elevations, alongM / this.route.lengthM);
  }

  /** Follows the route, forwards or backwards, at a constant speed or one that varies along it. */
  travelTo(targetM: number, speedMps: number | ((alongM: number) => number) = 1.25): this {
    const clampedTargetM = clamp(targetM, 0, this.route.lengthM);
    while (this.alongM !== clampedTargetM) {
      const fromM = this.alongM;
      const currentSpeedMps = typeof speedMps === 'number' ? speedMps : speedMps(fromM);
      const stepM = currentSpeedMps * this.receiver.intervalSec;
      this.alongM = clamp(clampedTargetM, fromM - stepM, fromM + stepM);
      this.truth.distanceM += Math.abs(this.alongM - fromM);
      this.truth.movingSec += this.receiver.intervalSec;
      this.truth.gainM += Math.max(0, this.getElevationM(this.alongM) - this.getElevationM(fromM));
      this.recordFix();
    }
    return this;
  }

  restFor(durationSec: number): this {
    const endsAt = this.t + durationSec * 1000;
    while (this.t < endsAt) this.recordFix();
    return this;
  }

  /** Moves without recording, as before the session starts or without reception. */
  skipTo(alongM: number, durationSec = 0): this {
    this.alongM = alongM;
    this.t += Math.round(durationSec * 1000);
    return this;
  }

  replayFixes(): SimulationResult {
    const result = replayScenario({
      activity: 'walking',
      offRouteThresholdM: 50,
      startedAt: STARTED_AT,
      track: this.track,
      accommodation: null,
      events: this.fixes.map((fix) => ({ type: 'fix', ...fix })),
    });
    const progressErrorsM = result.progress.map(([, progressM], index) =>
      Math.abs((progressM ?? Infinity) - this.truth.progressM[index]),
    );
    return { ...result, progressErrorsM };
  }

  private recordFix(): void {
    const { intervalSec, accuracyM, driftM, jitterM } = this.receiver;
    this.t += intervalSec * 1000;
    this.driftsM = this.driftsM.map((previousM) =>
      this.random.drawCorrelated(previousM, driftM, intervalSec / DRIFT_CORRELATION_SEC),
    );
    const [eastM, northM, upM] = this.driftsM.map(
      (errorM) => errorM + this.random.drawNormal(jitterM),
    );
    const { lat, lon } = toCoordinates(eastM, northM, getPointAtDistance(this.route, this.alongM));
    this.fixes.push({ t: this.t, lat, lon, ele: this.getElevationM(this.alongM) + upM, accuracyM });
    this.truth.progressM.push(this.alongM);
  }
}
