import type { Units } from '@/domain/models';
import type { Alert } from '@/domain/tracking/alerts';
import type { NotificationMessage } from '@/platform/DeviceServices';
import { formatTurnDistance, formatWayBack, OFF_ROUTE_TITLE } from '@/utils/formatGuidance';
import { formatShortDistance } from '@/utils/formatUnits';

/** The id is the alert's kind, so a new turn replaces the previous one on the lock screen. */
export function createAlertMessage(
  alert: Alert,
  units: Units,
  accommodationName = 'Your accommodation',
): NotificationMessage {
  const id = alert.kind;
  switch (alert.kind) {
    case 'offRoute':
      return { id, title: OFF_ROUTE_TITLE, body: formatWayBack(alert, units) };
    case 'nearStay':
      return {
        id,
        title: 'You’re near your accommodation',
        body: `${accommodationName} is ${formatShortDistance(alert.distanceM, units)} away.`,
      };
    case 'turn':
      return { id, title: formatTurnDistance(alert.distanceM, units), body: alert.text };
    case 'finishReminder':
      return {
        id,
        title: 'Finished for the day?',
        body: 'Your route is still recording. Finish it to save battery and see your summary.',
      };
  }
}
