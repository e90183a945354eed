import type { Locator, Page } from '@playwright/test';

import accounts from '../../demo/accounts.json';
import { GRANTED_PERMISSIONS } from '../../simulator/PhoneState';
import type { SimulatorDriver } from './SimulatorDriver';

const DOWNLOAD_TIMEOUT_MS = 120_000;

export const DEMO_TRIPS = {
  walking: 'High Valleys of the Aurenne',
  cycling: 'Vineyard Lanes by Bike',
  past: 'Lakes and Larches',
};

/** What a traveller does on the screens. */
export class AppDriver {
  constructor(
    private readonly page: Page,
    private readonly simulator: SimulatorDriver,
  ) {}

  /** The topmost button whose label contains `name`. */
  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name }).last();
  }

  /** The topmost visible element that contains `text`. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  async waitForText(text: string | RegExp): Promise<void> {
    await this.getText(text).waitFor();
  }

  async scrollToText(text: string | RegExp): Promise<void> {
    await this.getText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
  }

  async submitSignIn({ email, password } = accounts.traveller): Promise<void> {
    await this.page.getByRole('textbox', { name: 'Email' }).fill(email);
    await this.page.getByRole('textbox', { name: 'Password' }).fill(password);
    await this.pressButton(/^Sign in$/);
  }

  async signIn(account: keyof typeof accounts = 'traveller'): Promise<void> {
    await this.submitSignIn(accounts[account]);
    await this.getButton('Settings').waitFor();
    await this.getText('Looking for your bookings').waitFor({ state: 'hidden' });
  }

  /** Starts on Trips. */
  async openTrip(title = DEMO_TRIPS.walking): Promise<void> {
    await this.pressButton(title);
  }

  /** Starts on the trip overview. */
  async downloadTrip(): Promise<void> {
    await this.pressButton('Download for offline');
    await this.getButton('Remove download').waitFor({ timeout: DOWNLOAD_TIMEOUT_MS });
  }

  /** Starts on the trip overview. */
  async openDay(dayNumber: number): Promise<void> {
    await this.pressButton(new RegExp(`^Day ${dayNumber}\\b`));
  }

  async openTab(name: 'Plan' | 'Route' | 'Map'): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  /** Starts on the map. Grants every permission and dismisses the one-time battery tip. */
  async startRoute(): Promise<void> {
    await this.simulator.setPhone(GRANTED_PERMISSIONS);
    await this.pressButton('Start route');
    await this.pressButton('Got it');
    await this.getButton('Pause').waitFor();
  }
}
