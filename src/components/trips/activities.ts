import type { IconName } from '@/components/ui/Icon';
import type { Activity } from '@/domain/models';

export const ACTIVITIES: Record<
  Activity,
  { label: string; icon: IconName; pastTense: string; summaryTitle: string }
> = {
  walking: {
    label: 'Walking',
    icon: 'walk-outline',
    pastTense: 'walked',
    summaryTitle: 'Nicely walked',
  },
  cycling: {
    label: 'Cycling',
    icon: 'bicycle-outline',
    pastTense: 'cycled',
    summaryTitle: 'Nicely ridden',
  },
};
