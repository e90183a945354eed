import type { Units } from '@/domain/models';

export const METRES_PER_UNIT = { km: 1000, mi: 1609.344 };
export const METRES_PER_FOOT = 0.3048;
const BYTES_PER_MEGABYTE = 1_000_000;

const integerFormat = new Intl.NumberFormat('en-GB', { maximumFractionDigits: 0 });
const decimalFormat = new Intl.NumberFormat('en-GB', {
  minimumFractionDigits: 1,
  maximumFractionDigits: 1,
});

export interface Measurement {
  value: string;
  unit: string;
}

function joinMeasurement({ value, unit }: Measurement): string {
  return `${value} ${unit}`;
}

function convertToSmallUnit(metres: number, units: Units): { amount: number; unit: string } {
  return units === 'km'
    ? { amount: metres, unit: 'm' }
    : { amount: metres / METRES_PER_FOOT, unit: 'ft' };
}

export function getDistanceParts(metres: number, units: Units): Measurement {
  return { value: decimalFormat.format(metres / METRES_PER_UNIT[units]), unit: units };
}

export function getElevationParts(metres: number, units: Units): Measurement {
  const { amount, unit } = convertToSmallUnit(metres, units);
  // `|| 0` turns -0, which would print as "-0", into 0.
  return { value: integerFormat.format(Math.round(amount) || 0), unit };
}

/** "12.4 km" or "7.7 mi". */
export function formatDistance(metres: number, units: Units): string {
  return joinMeasurement(getDistanceParts(metres, units));
}

/** "180 m" or "600 ft", in steps of 5 below 100 and of 10 above. From 1,000 on, "1.2 km". */
export function formatShortDistance(metres: number, units: Units): string {
  const { amount, unit } = convertToSmallUnit(metres, units);
  const step = amount < 100 ? 5 : 10;
  const roundedAmount = Math.round(amount / step) * step;
  return roundedAmount < 1000 ? `${roundedAmount} ${unit}` : formatDistance(metres, units);
}

/** "1,120 m" or "3,675 ft". */
export function formatElevation(metres: number, units: Units): string {
  return joinMeasurement(getElevationParts(metres, units));
}

/** "13.0 MB", with a no-break space. A positive size is at least "0.1 MB". */
export function formatMegabytes(bytes: number): string {
  const megabytes = bytes > 0 ? Math.max(bytes / BYTES_PER_MEGABYTE, 0.1) : 0;
  return `${decimalFormat.format(megabytes)}\u00A0MB`;
}

/** "1 trip" or "2 trips", for a noun with a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
