import type { ReactNode } from 'react';

import { ButtonRow } from '@/components/ui/ButtonRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { buildSessionGpx, getGpxFileName } from '@/domain/gpxExport';
import type { Day, TrackPoint } from '@/domain/models';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { formatDayTitle } from '@/utils/formatDay';

export function GpxExportRow({ day, points }: { day: Day; points: TrackPoint[] }): ReactNode {
  const { sharing } = useServices().device;
  const gpxExport = useAction(async () => {
    const name = `${formatDayTitle(day)} ${day.date}`;
    await sharing.shareGpxFile(getGpxFileName(name), buildSessionGpx({ name, points }));
  }, 'We couldn’t export your recording. Try again.');

  return (
    <RowGroup>
      <ButtonRow
        icon="watch-outline"
        title="Export recording as GPX"
        trailingIcon="chevron-forward"
        onPress={gpxExport.run}
      />
    </RowGroup>
  );
}
