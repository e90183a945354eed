import type { Unsubscribe } from '@/platform/DeviceServices';

/** An immutable state object with change listeners. */
export class ObservableState<State extends object> {
  private readonly listeners = new Set<() => void>();

  constructor(public state: Readonly<State>) {}

  setState(changes: Partial<State>): void {
    this.state = { ...this.state, ...changes };
    [...this.listeners].forEach((listener) => listener());
  }

  subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Calls `onChange` when the value of `key` changes. */
  watchField<Key extends keyof State>(
    key: Key,
    onChange: (value: State[Key]) => void,
  ): Unsubscribe {
    let previousValue = this.state[key];
    return this.subscribe(() => {
      if (this.state[key] !== previousValue) {
        previousValue = this.state[key];
        onChange(previousValue);
      }
    });
  }
}
