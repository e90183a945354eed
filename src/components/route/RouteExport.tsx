import type { ReactNode } from 'react';

import { ButtonRow } from '@/components/ui/ButtonRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { findAccommodation } from '@/domain/accommodation';
import { buildRouteGpx, getGpxFileName } from '@/domain/gpxExport';
import type { Track } from '@/domain/models';
import { useAction } from '@/hooks/useAction';
import { useDayContext } from '@/hooks/useDayContext';
import { useServices } from '@/hooks/useServices';
import { formatDayTitle } from '@/utils/formatDay';

export function RouteExport({ track }: { track: Track }): ReactNode {
  const { day } = useDayContext();
  const { sharing } = useServices().device;
  const exportRoute = useAction(async () => {
    const name = formatDayTitle(day);
    const accommodation = findAccommodation(day.items, track.pois);
    await sharing.shareGpxFile(getGpxFileName(name), buildRouteGpx({ name, track, accommodation }));
  }, 'We couldn’t export the route. Try again.');

  return (
    <RowGroup>
      <ButtonRow
        icon="watch-outline"
        title="Export route as GPX"
        description="For your watch or bike computer"
        trailingIcon="share-outline"
        onPress={exportRoute.run}
      />
    </RowGroup>
  );
}
