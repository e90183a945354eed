import type { Fix, Track } from '@/domain/models';
import { clamp } from '@/domain/numeric';

import { ObservableState } from '../../simulator/ObservableState';
import { RouteFixSource } from '../../simulator/RouteFixSource';
import type { SimulatedPhone } from '../../simulator/SimulatedPhone';
import type { SimulatedClock } from './SimulatedClock';

const MAX_FIX_INTERVAL_MS = 3000;

export const INITIAL_TRAVELLER_STATE = {
  trackId: null as string | null,
  lengthM: 0,
  /** The position along the track. */
  distanceM: 0,
  /** The distance beside the track, which moves towards `targetOffsetM`. */
  offsetM: 0,
  targetOffsetM: 0,
  isMoving: false,
  isBackwards: false,
  hasGps: true,
  speedKmh: 4,
  /** Simulated seconds per real second while moving. */
  timeScale: 10,
};

export type TravellerState = typeof INITIAL_TRAVELLER_STATE;

/** Carries the phone along a track, and produces its GPS fixes. */
export class SimulatedTraveller extends ObservableState<TravellerState> {
  private fixSource: RouteFixSource | null = null;
  private updatedAt = Date.now();

  constructor(
    state: TravellerState,
    private readonly phone: SimulatedPhone,
    private readonly clock: SimulatedClock,
  ) {
    super(state);
  }

  /** Another track than the current one places the traveller at its start. */
  setTrack(track: Track): void {
    this.fixSource = new RouteFixSource(track.geometry);
    if (track.id !== this.state.trackId) {
      this.setState({ trackId: track.id, distanceM: 0, offsetM: 0, targetOffsetM: 0 });
    }
    this.setState({ lengthM: this.fixSource.route.lengthM });
  }

  /** Skips `skippedMs`, then emits the fixes of all the time that passed since the last call. */
  async advanceTime(skippedMs: number): Promise<void> {
    this.clock.skipTime(skippedMs);
    const now = Date.now();
    const fixes: Fix[] = [];
    while (this.updatedAt < now) {
      const stepMs = Math.min(MAX_FIX_INTERVAL_MS, now - this.updatedAt);
      this.updatedAt += stepMs;
      if (this.state.isMoving) {
        this.moveBy((this.state.speedKmh * stepMs) / 3600);
      }
      const { hasGps, distanceM, offsetM } = this.state;
      if (this.fixSource && hasGps) {
        fixes.push(this.fixSource.createFix(this.updatedAt, distanceM, offsetM));
      }
    }
    await this.phone.emitFixes(fixes);
    this.clock.runDueIntervals();
  }

  /** Travels `distanceM` at once by skipping the time that it takes, then stands still. */
  async travelDistance(distanceM: number): Promise<void> {
    this.updatedAt = Date.now();
    this.setState({ isMoving: true });
    const delivery = this.advanceTime((distanceM * 3600) / this.state.speedKmh);
    this.setState({ isMoving: false });
    await delivery;
  }

  private moveBy(stepM: number): void {
    const { distanceM, offsetM, targetOffsetM, isBackwards, lengthM } = this.state;
    if (offsetM > 0 || targetOffsetM > 0) {
      this.setState({ offsetM: clamp(targetOffsetM, offsetM - stepM, offsetM + stepM) });
    } else {
      this.setState({
        distanceM: clamp(distanceM + (isBackwards ? -stepM : stepM), 0, lengthM),
      });
    }
  }
}
