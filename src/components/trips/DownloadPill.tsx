import type { ReactNode } from 'react';

import { describeDownload } from '@/components/trips/describeDownload';
import { Pill } from '@/components/ui/Pill';
import type { Trip } from '@/domain/models';
import { useDownload } from '@/hooks/useDownload';

export function DownloadPill({ trip }: { trip: Trip }): ReactNode {
  const { title, shortTitle, icon, tone } = describeDownload(useDownload(trip), trip.package.state);
  return <Pill label={shortTitle ?? title} icon={icon} tone={tone} />;
}
