import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from '@/platform/DeviceServices';

/** Android reports an expired one-time grant and a first refusal as denied, yet prompts again. */
export function getCurrentStatus({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export function getPromptResult({ granted }: PermissionResponse): PermissionStatus {
  return granted ? 'granted' : 'denied';
}
