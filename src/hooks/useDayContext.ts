import { createContext, use } from 'react';

import type { Day, OpenSession, TrackSummary, Trip } from '@/domain/models';

export interface DayContextValue {
  trip: Trip;
  day: Day;
  /** The open session, if it belongs to this day. */
  session: OpenSession | null;
  /** The track that `session` started on, else the day's current one. */
  trackReference: Pick<TrackSummary, 'id' | 'version'> | null;
}

export const DayContext = createContext<DayContextValue | null>(null);

export function useDayContext(): DayContextValue {
  const value = use(DayContext);
  if (!value) throw new Error('useDayContext must be called inside DayTabs.');
  return value;
}
