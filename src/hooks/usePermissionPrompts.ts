import { LOCATION_PROMPTS, PROMPTS } from '@/components/map/prompts';
import { useExternalActions } from '@/hooks/useExternalActions';
import { useLocationAccess } from '@/hooks/useLocationAccess';
import type { ShowPrompt } from '@/hooks/usePrompt';
import { useSeenTips } from '@/hooks/useSeenTips';
import { useServices } from '@/hooks/useServices';

/** Each step explains a permission, requests it, and resolves to whether the flow may continue. */
interface PermissionPrompts {
  requireLocation(): Promise<boolean>;
  offerBackgroundLocation(): Promise<boolean>;
  offerNotifications(): Promise<boolean>;
}

export function usePermissionPrompts(showPrompt: ShowPrompt): PermissionPrompts {
  const { location, notifications } = useServices().device;
  const { checkAccess, requestAccess } = useLocationAccess();
  const { hasSeenTip, markTipSeen } = useSeenTips();
  const { openSettings } = useExternalActions();

  async function requireLocation(): Promise<boolean> {
    let access = await checkAccess();
    if (access === 'undetermined') {
      if ((await showPrompt(LOCATION_PROMPTS.undetermined)) !== 'accepted') return false;
      access = await requestAccess();
    }
    if (access === 'granted') return true;
    // The system's dialog was closed without an answer.
    if (access === 'undetermined') return false;
    if ((await showPrompt(LOCATION_PROMPTS[access])) === 'accepted') openSettings();
    return false;
  }

  async function offerBackgroundLocation(): Promise<boolean> {
    if (hasSeenTip('backgroundLocation')) return true;
    if ((await location.getBackgroundPermission()) === 'granted') return true;
    const answer = await showPrompt(PROMPTS.backgroundLocation);
    if (answer === 'dismissed') return false;
    markTipSeen('backgroundLocation');
    if (answer === 'accepted') await location.requestBackgroundPermission();
    return true;
  }

  // "Not now" is asked again at the next start: iOS lists the permission only once it is requested.
  async function offerNotifications(): Promise<boolean> {
    let permission = await notifications.getPermission();
    if (permission === 'undetermined') {
      const answer = await showPrompt(PROMPTS.notifications);
      if (answer !== 'accepted') return answer === 'declined';
      permission = await notifications.requestPermission();
    }
    if (permission === 'granted' || hasSeenTip('notifications')) return true;

    const answer = await showPrompt(PROMPTS.notificationsDenied);
    markTipSeen('notifications');
    if (answer === 'accepted') openSettings();
    return answer === 'declined';
  }

  return { requireLocation, offerBackgroundLocation, offerNotifications };
}
