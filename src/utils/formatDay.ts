import type { Day } from '@/domain/models';
import { formatDayDate } from '@/utils/formatDates';

/** "Ordino to Arinsal", or "Around Ordino" when the day ends where it starts. */
export function formatDayTitle({ startName, endName }: Pick<Day, 'startName' | 'endName'>): string {
  return startName === endName ? `Around ${startName}` : `${startName} to ${endName}`;
}

/** "Day 2 of 3 · Fri 11 Jun". A removed day has no position in the trip, and shows its date alone. */
export function formatDayPosition(
  day: Pick<Day, 'dayNumber' | 'date' | 'isRemoved'>,
  dayCount: number,
): string {
  const date = formatDayDate(day.date);
  return day.isRemoved ? date : `Day ${day.dayNumber} of ${dayCount} · ${date}`;
}
