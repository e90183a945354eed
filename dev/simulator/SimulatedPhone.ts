import type { Fix } from '@/domain/models';

import { ObservableState } from './ObservableState';
import {
  DEFAULT_CONDITIONS,
  NO_ACTIVITY,
  type PhoneConditions,
  type PhoneState,
} from './PhoneState';

type ListKey = {
  [Key in keyof PhoneState]: PhoneState[Key] extends unknown[] ? Key : never;
}[keyof PhoneState];

/** The hardware and operating system behind the stand-ins of the tests and the preview. */
export class SimulatedPhone extends ObservableState<PhoneState> {
  readonly positionWatchers = new Set<(fix: Fix) => void>();
  trackingTask: ((fixes: Fix[]) => Promise<void>) | null = null;

  constructor(conditions: Partial<PhoneConditions> = {}) {
    super({ ...DEFAULT_CONDITIONS, ...conditions, ...NO_ACTIVITY });
  }

  recordActivity<Key extends ListKey>(key: Key, entry: PhoneState[Key][number]): void {
    this.setState({ [key]: [...this.state[key], entry] });
  }

  /** Leaves the app, applies `changes` in the system's settings, and returns to the app. */
  changeSystemSettings(changes: Partial<PhoneConditions>): void {
    this.setState({ ...changes, isForeground: false });
    this.setState({ isForeground: true });
  }

  hasLocationAccess(): boolean {
    return ['granted', 'approximate'].includes(this.state.locationAccess);
  }

  /** Delivers `fixes` to each position watcher and, as one batch, to the running tracking task. */
  async emitFixes(fixes: Fix[]): Promise<void> {
    if (fixes.length === 0 || !this.hasLocationAccess()) {
      return;
    }
    this.setState({ lastFix: fixes[fixes.length - 1] });
    for (const fix of fixes) {
      this.positionWatchers.forEach((onFix) => onFix(fix));
    }
    if (this.state.isTracking) {
      if (!this.trackingTask) {
        throw new Error('Tracking is running, but location.defineTrackingTask was never called');
      }
      await this.trackingTask(fixes);
    }
  }
}
