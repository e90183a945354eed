import type { Page } from '@playwright/test';

import type { TravellerState } from '../../preview/phone/SimulatedTraveller';
import type { PhoneConditions, PhoneState } from '../../simulator/PhoneState';

/** The preview's simulator. Movements skip the time that they take, so they return at once. */
export class SimulatorDriver {
  constructor(private readonly page: Page) {}

  async setPhone(conditions: Partial<PhoneConditions>): Promise<void> {
    await this.page.evaluate((changes) => window.simulator.phone.setState(changes), conditions);
  }

  getPhoneState(): Promise<PhoneState> {
    return this.page.evaluate(() => window.simulator.phone.state);
  }

  async setTraveller(state: Partial<TravellerState>): Promise<void> {
    await this.page.evaluate((changes) => window.simulator.traveller.setState(changes), state);
  }

  /** A negative `distanceM` goes backwards along the track. */
  async travelDistance(distanceM: number): Promise<void> {
    await this.setTraveller({ isBackwards: distanceM < 0 });
    await this.page.evaluate(
      (absoluteM) => window.simulator.traveller.travelDistance(absoluteM),
      Math.abs(distanceM),
    );
  }

  /** Travels until `remainingM` before the end of the track. */
  async travelToEnd(remainingM = 0): Promise<void> {
    const { lengthM, distanceM } = await this.getTravellerState();
    await this.travelDistance(lengthM - distanceM - remainingM);
  }

  /** Travels to `offsetM` beside the track. Zero rejoins it. */
  async travelToOffset(offsetM: number): Promise<void> {
    const state = await this.getTravellerState();
    await this.setTraveller({ targetOffsetM: offsetM });
    await this.travelDistance(Math.abs(offsetM - state.offsetM));
  }

  /** Advances the app's clock and its intervals while the traveller stands still. */
  async skipSeconds(seconds: number): Promise<void> {
    await this.page.evaluate(
      (durationMs) => window.simulator.traveller.advanceTime(durationMs),
      seconds * 1000,
    );
  }

  private getTravellerState(): Promise<TravellerState> {
    return this.page.evaluate(() => window.simulator.traveller.state);
  }
}
