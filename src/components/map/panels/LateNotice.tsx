import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { getLateNotice } from '@/domain/guidance/lateNotice';
import type { Coordinates } from '@/domain/models';
import { useDayContext } from '@/hooks/useDayContext';
import { useExternalActions } from '@/hooks/useExternalActions';
import { formatClockTime } from '@/utils/formatDates';

interface LateNoticeProps {
  arrivalAt: number;
  now: number;
  destination: Coordinates;
}

/** Shown when the arrival is later than the day's next pick-up or than sunset. */
export function LateNotice(props: LateNoticeProps): ReactNode {
  const { trip, day } = useDayContext();
  const { openDialer } = useExternalActions();
  const notice = getLateNotice({ ...props, day, timeZone: trip.timeZone });
  if (!notice) return null;

  if (notice.kind === 'sunset') {
    return (
      <Notice
        icon="moon-outline"
        tone="warning"
        message={`You may arrive after sunset at ${formatClockTime(notice.sunsetAt, trip.timeZone)}.`}
        className="mt-3"
      />
    );
  }
  const phoneNumber = notice.item.contactPhone ?? trip.supportPhone;
  return (
    <Notice
      icon="bus-outline"
      tone="warning"
      message={`You may miss your ${notice.item.time} pick-up.`}
      action={phoneNumber ? { label: 'Call', onPress: () => openDialer(phoneNumber) } : undefined}
      className="mt-3"
    />
  );
}
