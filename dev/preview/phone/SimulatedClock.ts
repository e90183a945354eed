import { ObservableState } from '../../simulator/ObservableState';

interface Interval {
  callback(): void;
  dueAt: number;
}

/** Makes this window's `Date` and `setInterval` follow a time that can run ahead of real time. */
export class SimulatedClock extends ObservableState<{ offsetMs: number }> {
  private readonly intervals = new Map<number | undefined, Interval>();

  install(): void {
    const RealDate = Date;
    const getNow = () => RealDate.now() + this.state.offsetMs;
    window.Date = new Proxy(RealDate, {
      construct: (target, values) => Reflect.construct(target, values.length ? values : [getNow()]),
      get: (target, key) => (key === 'now' ? getNow : Reflect.get(target, key)),
    });

    const setRealInterval = window.setInterval.bind(window);
    const clearRealInterval = window.clearInterval.bind(window);
    Object.assign(window, {
      setInterval: (handler: () => void, periodMs = 0) => {
        const interval: Interval = {
          dueAt: getNow() + periodMs,
          callback() {
            interval.dueAt = getNow() + periodMs;
            handler();
          },
        };
        const id = setRealInterval(interval.callback, periodMs);
        this.intervals.set(id, interval);
        return id;
      },
      clearInterval: (id?: number) => {
        this.intervals.delete(id);
        clearRealInterval(id);
      },
    });
  }

  skipTime(durationMs: number): void {
    this.setState({ offsetMs: this.state.offsetMs + Math.round(durationMs) });
  }

  /** Runs, once, each interval whose period ended within skipped time. */
  runDueIntervals(): void {
    for (const interval of this.intervals.values()) {
      if (interval.dueAt <= Date.now()) {
        interval.callback();
      }
    }
  }
}
