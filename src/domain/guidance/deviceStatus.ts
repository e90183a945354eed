const GPS_TIMEOUT_MS = 60_000;
const LOW_BATTERY_PERCENT = 20;

/** `lastFixAt` is the timestamp of the last fix that passed `isUsableFix`. */
export function isGpsStale(lastFixAt: number | null, now: number): boolean {
  return lastFixAt === null || now - lastFixAt >= GPS_TIMEOUT_MS;
}

/** `levelPercent` is null when unknown. */
export function isBatteryLow(levelPercent: number | null): boolean {
  return levelPercent !== null && levelPercent <= LOW_BATTERY_PERCENT;
}
