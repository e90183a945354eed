import type { IconName } from '@/components/ui/Icon';
import type { Guidance } from '@/domain/guidance/guidance';
import type { Units } from '@/domain/models';
import { formatAge } from '@/utils/formatDates';
import { formatTurnDistance, formatWayBack, OFF_ROUTE_TITLE } from '@/utils/formatGuidance';
import { formatShortDistance } from '@/utils/formatUnits';

export type BannerTone = 'guidance' | 'danger' | 'caution' | 'status';

interface BannerContent {
  icon: IconName;
  tone: BannerTone;
  title: string;
  message: string;
}

export function describeBanner(
  { banner, hasJoinedRoute }: Guidance,
  units: Units,
  now: number,
): BannerContent {
  switch (banner.kind) {
    case 'paused':
      return {
        icon: 'pause-circle-outline',
        tone: 'status',
        title: 'Paused',
        message: 'Alerts are off until you resume.',
      };
    case 'searchingGps':
      return {
        icon: 'locate-outline',
        tone: 'status',
        title: 'Searching for GPS',
        message:
          banner.lastFixAt === null
            ? 'It’s quickest under open sky.'
            : `Last position ${formatAge(banner.lastFixAt, now)}.`,
      };
    case 'offRoute':
      return {
        ...(hasJoinedRoute
          ? { icon: 'warning-outline', tone: 'danger', title: OFF_ROUTE_TITLE }
          : { icon: 'compass-outline', tone: 'caution', title: 'Head to the route' }),
        message: formatWayBack(banner.wayBack, units),
      };
    case 'detour':
      return {
        icon: 'git-branch-outline',
        tone: 'status',
        title: 'On a detour',
        message: `${formatWayBack(banner.wayBack, units)} No wrong-turn alerts until you rejoin it.`,
      };
    case 'atEnd':
      return {
        icon: 'flag-outline',
        tone: 'guidance',
        title: 'You’ve arrived',
        message: 'This is the end of today’s route.',
      };
    case 'wrongDirection':
      return {
        icon: 'return-down-back-outline',
        tone: 'caution',
        title: 'Wrong direction',
        message: 'You’re heading back towards the start.',
      };
    case 'turn':
      return {
        icon: 'trail-sign-outline',
        tone: 'guidance',
        title: formatTurnDistance(banner.distanceM, units),
        message: banner.text,
      };
    case 'followRoute':
      return {
        icon: 'navigate-outline',
        tone: 'guidance',
        title: 'Follow the blue line',
        message: `${formatShortDistance(banner.distanceLeftM, units)} to the end of the route.`,
      };
  }
}
