import { getTimes } from 'suncalc';

import { getLocalTime } from '@/domain/localTime';
import type { Coordinates, Day, ItineraryItem } from '@/domain/models';
import { getLocalDate } from '@/domain/tripStatus';

/** A driver may still be waiting this long after the pick-up time, so the notice stays. */
const PICKUP_GRACE_MS = 30 * 60_000;

export type LateNotice =
  { kind: 'transfer'; item: ItineraryItem } | { kind: 'sunset'; sunsetAt: number };

interface LateNoticeInput {
  arrivalAt: number;
  now: number;
  day: Pick<Day, 'date' | 'items'>;
  timeZone: string;
  destination: Coordinates;
}

/** Returns "YYYY-MM-DD HH:MM", which sorts chronologically. */
function getLocalDateTime(timeZone: string, timestamp: number): string {
  return `${getLocalDate(timeZone, timestamp)} ${getLocalTime(timeZone, timestamp)}`;
}

function findMissedTransfer({ arrivalAt, now, day, timeZone }: LateNoticeInput): LateNotice | null {
  // A transfer that is listed before the activity goes to the start. Without an activity item the
  // order is unknown, and a pick-up time in the past is taken to be that transfer.
  const activityIndex = day.items.findIndex(({ kind }) => kind === 'activity');
  const earliest = getLocalDateTime(timeZone, activityIndex < 0 ? now : now - PICKUP_GRACE_MS);
  const arrival = getLocalDateTime(timeZone, arrivalAt);
  const item = day.items.slice(activityIndex + 1).find(({ kind, time }) => {
    const pickup = `${day.date} ${time}`;
    return kind === 'transfer' && time !== null && pickup >= earliest && pickup < arrival;
  });
  return item ? { kind: 'transfer', item } : null;
}

function findMissedSunset({ arrivalAt, now, destination }: LateNoticeInput): LateNotice | null {
  // `sunset` is null during polar day and polar night.
  const { sunset } = getTimes(new Date(now), destination.lat, destination.lon);
  if (!sunset || arrivalAt <= sunset.getTime()) return null;
  return { kind: 'sunset', sunsetAt: sunset.getTime() };
}

/** A transfer comes first, because the traveller can act on it by calling the driver. */
export function getLateNotice(input: LateNoticeInput): LateNotice | null {
  return findMissedTransfer(input) ?? findMissedSunset(input);
}
