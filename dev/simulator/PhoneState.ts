import type { Fix, Units } from '@/domain/models';
import type {
  LocationAccess,
  MapDestination,
  NotificationMessage,
  PermissionStatus,
} from '@/platform/DeviceServices';

export type Share =
  | { kind: 'image'; imageUri: string; text: string }
  | { kind: 'gpx'; fileName: string; content: string };

export type OpenedLink =
  | { kind: 'dialer' | 'mail' | 'webPage'; target: string }
  | { kind: 'maps'; destination: MapDestination }
  | { kind: 'settings' };

/** What a test or the preview's panel sets. */
export interface PhoneConditions {
  isAirplaneMode: boolean;
  isForeground: boolean;
  batteryPercent: number | null;
  freeBytes: number | null;
  /** File writes fail, whatever `freeBytes` reports. */
  isDiskFull: boolean;
  localeUnits: Units;
  locationAccess: LocationAccess;
  backgroundPermission: PermissionStatus;
  notificationPermission: PermissionStatus;
  /** The answers to the system's prompts, which appear only for an undetermined permission. */
  locationAnswer: LocationAccess;
  backgroundAnswer: PermissionStatus;
  notificationAnswer: PermissionStatus;
}

/** What the app did to the phone. Lists are in chronological order. */
interface PhoneActivity {
  isTracking: boolean;
  lastFix: Fix | null;
  permissionPrompts: ('location' | 'background' | 'notifications')[];
  notifications: NotificationMessage[];
  shares: Share[];
  copiedTexts: string[];
  openedLinks: OpenedLink[];
  reportedErrors: unknown[];
  breadcrumbs: string[];
}

export type PhoneState = PhoneConditions & PhoneActivity;

export const DEFAULT_CONDITIONS: PhoneConditions = {
  isAirplaneMode: false,
  isForeground: true,
  batteryPercent: 85,
  freeBytes: 8_000_000_000,
  isDiskFull: false,
  localeUnits: 'km',
  locationAccess: 'undetermined',
  backgroundPermission: 'undetermined',
  notificationPermission: 'undetermined',
  locationAnswer: 'granted',
  backgroundAnswer: 'granted',
  notificationAnswer: 'granted',
};

export const GRANTED_PERMISSIONS = {
  locationAccess: 'granted',
  backgroundPermission: 'granted',
  notificationPermission: 'granted',
} as const;

export const NO_ACTIVITY: PhoneActivity = {
  isTracking: false,
  lastFix: null,
  permissionPrompts: [],
  notifications: [],
  shares: [],
  copiedTexts: [],
  openedLinks: [],
  reportedErrors: [],
  breadcrumbs: [],
};
