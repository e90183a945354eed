import type { IconName } from '@/components/ui/Icon';
import type { Day } from '@/domain/models';
import type { LocationAccess } from '@/platform/DeviceServices';
import { formatDayTitle } from '@/utils/formatDay';

export interface Prompt {
  icon: IconName;
  /** The icon has the colour of the traveller's marker. */
  isAboutLocation?: boolean;
  title: string;
  message: string;
  /** What refusing costs, or what to change in the system settings. */
  note?: string;
  acceptLabel: string;
  declineLabel?: string;
}

const BLOCKED_LOCATION = {
  icon: 'location',
  isAboutLocation: true,
  title: 'Daymark needs your location',
  message:
    'It shows where you are on the trail and warns you after a wrong turn. Your recorded route stays on this phone.',
  acceptLabel: 'Open settings',
  declineLabel: 'Just view the map',
} satisfies Prompt;

export const LOCATION_PROMPTS: Record<Exclude<LocationAccess, 'granted'>, Prompt> = {
  undetermined: { ...BLOCKED_LOCATION, acceptLabel: 'Continue' },
  denied: BLOCKED_LOCATION,
  approximate: {
    ...BLOCKED_LOCATION,
    icon: 'locate',
    title: 'Turn on precise location',
    message: 'An approximate location is too rough to keep you on a trail or to spot a wrong turn.',
    note: 'In Daymark’s settings, open Location and turn on precise location.',
  },
  servicesOff: {
    ...BLOCKED_LOCATION,
    title: 'Location is switched off',
    message: 'Without it Daymark can’t show where you are or warn you after a wrong turn.',
    note: 'Switch on Location in your phone’s settings. GPS needs no mobile signal.',
  },
};

export const PROMPTS = {
  backgroundLocation: {
    icon: 'phone-portrait',
    isAboutLocation: true,
    title: 'Keep tracking in your pocket',
    message:
      'Allow location all the time for the most reliable tracking with the screen off. Daymark uses it only during a route.',
    note: 'Without it, recording and alerts can stop until you open Daymark again.',
    acceptLabel: 'Allow background location',
    declineLabel: 'Not now',
  },
  notifications: {
    icon: 'notifications',
    title: 'Hear about a wrong turn',
    message: 'Daymark tells you when you leave the route and when your accommodation is near.',
    note: 'Without notifications, you’ll see a wrong turn only when you look at the map.',
    acceptLabel: 'Allow notifications',
    declineLabel: 'Not now',
  },
  notificationsDenied: {
    icon: 'notifications-off',
    title: 'Notifications are off',
    message:
      'Your route is still recorded, but you’ll see a wrong turn only when you look at the map.',
    acceptLabel: 'Open settings',
    declineLabel: 'Continue without them',
  },
  battery: {
    icon: 'battery-half',
    title: 'Carry a power bank',
    message:
      'A day of GPS tracking drains the battery. Keep the screen off between turns and it will last much longer.',
    acceptLabel: 'Got it',
  },
  update: {
    icon: 'sync',
    title: 'Update available',
    message: 'Your tour operator has changed this trip since you downloaded it.',
    note: 'If you start now, you’ll follow the saved route until you finish.',
    acceptLabel: 'Update first',
    declineLabel: 'Start with the saved route',
  },
} satisfies Record<string, Prompt>;

export function createOpenSessionPrompt(day: Day | null | undefined): Prompt {
  const routeName = day ? formatDayTitle(day) : 'Another route';
  return {
    icon: 'flag',
    title: 'Finish your other route?',
    message: `${routeName} is still in progress. Finishing saves it, and you can rate it later from that day’s plan.`,
    acceptLabel: 'Finish it and start this route',
    declineLabel: 'Go to that route',
  };
}
