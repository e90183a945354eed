import type { ObservableState } from '../../simulator/ObservableState';
import { DEFAULT_CONDITIONS } from '../../simulator/PhoneState';
import { SimulatedPhone } from '../../simulator/SimulatedPhone';
import { eraseBrowserStorage } from './browserStorage';
import { SimulatedClock } from './SimulatedClock';
import { INITIAL_TRAVELLER_STATE, SimulatedTraveller } from './SimulatedTraveller';

const TICK_INTERVAL_MS = 1000;

/** The controls that the panel and the browser tests use. */
export interface Simulator {
  phone: SimulatedPhone;
  traveller: SimulatedTraveller;
  restartApp(): void;
  erasePhone(): Promise<void>;
}

declare global {
  interface Window {
    simulator: Simulator;
  }
}

/** Restores the fields of `defaults` from localStorage, and saves them after each change. */
function createPersisted<
  Fields extends object,
  Source extends Pick<ObservableState<Fields>, 'state' | 'subscribe'>,
>(storageKey: string, defaults: Fields, createSource: (fields: Fields) => Source): Source {
  const source = createSource({
    ...defaults,
    ...JSON.parse(localStorage.getItem(storageKey) ?? '{}'),
  });
  source.subscribe(() =>
    localStorage.setItem(storageKey, JSON.stringify(source.state, Object.keys(defaults))),
  );
  return source;
}

export function startSimulator(): Simulator {
  const clock = createPersisted(
    'simulator.clock',
    { offsetMs: 0 },
    (state) => new SimulatedClock(state),
  );
  clock.install();
  const phone = createPersisted(
    'simulator.phone',
    DEFAULT_CONDITIONS,
    (conditions) => new SimulatedPhone(conditions),
  );
  const traveller = createPersisted(
    'simulator.traveller',
    INITIAL_TRAVELLER_STATE,
    (state) => new SimulatedTraveller(state, phone, clock),
  );

  function runTick(): void {
    const { isMoving, timeScale } = traveller.state;
    void traveller
      .advanceTime(isMoving ? (timeScale - 1) * TICK_INTERVAL_MS : 0)
      .finally(() => setTimeout(runTick, TICK_INTERVAL_MS));
  }
  runTick();

  return {
    phone,
    traveller,
    restartApp: () => location.reload(),
    async erasePhone() {
      await eraseBrowserStorage();
      location.reload();
    },
  };
}
