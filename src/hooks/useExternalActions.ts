import { playHaptic } from '@/components/ui/playHaptic';
import { showToast } from '@/components/ui/showToast';
import { useServices } from '@/hooks/useServices';
import type { MapDestination } from '@/platform/DeviceServices';

interface ExternalActions {
  openDialer(phoneNumber: string): void;
  openMail(emailAddress: string): void;
  openMaps(destination: MapDestination): void;
  openSettings(): void;
  /** `name` is what the confirmation calls the text, such as "Coordinates". */
  copyText(text: string, name: string): void;
}

function showToastOnFailure(request: Promise<unknown>, message: string): void {
  request.catch(() => showToast('error', message));
}

/** Hands data to the phone's other apps, and tells the traveller when no app accepts it. */
export function useExternalActions(): ExternalActions {
  const { linking, sharing } = useServices().device;

  async function copyAndConfirm(text: string, name: string): Promise<void> {
    await sharing.copyText(text);
    playHaptic('selection');
    showToast('success', `${name} copied`);
  }

  return {
    openDialer: (phoneNumber) =>
      showToastOnFailure(linking.openDialer(phoneNumber), 'This device can’t make calls.'),
    openMail: (emailAddress) =>
      showToastOnFailure(linking.openMail(emailAddress), 'No mail app is set up on this phone.'),
    openMaps: (destination) =>
      showToastOnFailure(linking.openMaps(destination), 'No map app is installed on this phone.'),
    openSettings: () =>
      showToastOnFailure(linking.openSettings(), 'Open your phone’s settings and choose Daymark.'),
    copyText: (text, name) =>
      showToastOnFailure(copyAndConfirm(text, name), 'We couldn’t copy that. Try again.'),
  };
}
