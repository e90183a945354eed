import type { IconName } from '@/components/ui/Icon';
import type { Activity } from '@/domain/models';

export const ACTIVITIES: Record<Activity, { label: string; icon: IconName; summaryTitle: string }> =
  {
    walking: { label: 'Walking', icon: 'walk-outline', summaryTitle: 'Nicely walked' },
    cycling: { label: 'Cycling', icon: 'bicycle-outline', summaryTitle: 'Nicely ridden' },
  };
