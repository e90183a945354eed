import dayjs from 'dayjs';

import { getLocalTime } from '@/domain/localTime';
import type { Measurement } from '@/utils/formatUnits';

/** "Fri 11 Jun", from a calendar date such as "2027-06-11". */
export function formatDayDate(date: string): string {
  return dayjs(date).format('ddd D MMM');
}

/** "10–12 Jun 2027". The year is omitted when both dates are in the year of `today`. */
export function formatDateRange(startDate: string, endDate: string, today?: string): string {
  const start = dayjs(startDate);
  const end = dayjs(endDate);
  if (!start.isSame(end, 'year')) {
    return `${start.format('D MMM YYYY')} – ${end.format('D MMM YYYY')}`;
  }
  const endText = end.format(today && end.isSame(today, 'year') ? 'D MMM' : 'D MMM YYYY');
  if (startDate === endDate) return endText;
  return start.isSame(end, 'month')
    ? `${start.format('D')}–${endText}`
    : `${start.format('D MMM')} – ${endText}`;
}

/** "5 h 45 min", "5 h" or "45 min". */
export function formatDuration(durationMin: number): string {
  const totalMinutes = Math.round(durationMin);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "4:52" with "h", or "38" with "min" below one hour. */
export function getDurationParts(durationSec: number): Measurement {
  const totalMinutes = Math.round(durationSec / 60);
  if (totalMinutes < 60) return { value: String(totalMinutes), unit: 'min' };
  const minutes = String(totalMinutes % 60).padStart(2, '0');
  return { value: `${Math.floor(totalMinutes / 60)}:${minutes}`, unit: 'h' };
}

/** "15:20": the wall-clock time of `timestamp` in the IANA `timeZone`. */
export function formatClockTime(timestamp: number, timeZone: string): string {
  return getLocalTime(timeZone, timestamp);
}

/** "just now", "2 min ago", "3 h ago", "yesterday" or "5 days ago". */
export function formatAge(timestamp: number, now: number): string {
  const minutes = dayjs(now).diff(timestamp, 'minute');
  if (minutes < 1) return 'just now';
  if (minutes < 60) return `${minutes} min ago`;
  if (minutes < 24 * 60) return `${Math.floor(minutes / 60)} h ago`;
  const days = dayjs(now).startOf('day').diff(dayjs(timestamp).startOf('day'), 'day');
  return days <= 1 ? 'yesterday' : `${days} days ago`;
}

/** "Today", "Tomorrow" or "In 12 days", for a `date` on or after `today`. */
export function formatCountdown(date: string, today: string): string {
  const days = dayjs(date).diff(today, 'day');
  if (days === 0) return 'Today';
  return days === 1 ? 'Tomorrow' : `In ${days} days`;
}
