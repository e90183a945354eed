import { zUserSettings } from '@/api/generated/zod.gen';
import type { Settings } from '@/domain/models';
import type { AppServices } from '@/services/createAppServices';
import { requireUserId } from '@/services/requireUserId';
import { selectSettings, settingsChanged } from '@/store/settingsSlice';

/** Applies the changes at once, also to a running session, and sends them in the background. */
export async function updateSettings(
  { store, sync, tracking }: AppServices,
  changes: Partial<Settings>,
): Promise<void> {
  // A value that the server rejects would stay pending for ever.
  zUserSettings.partial().parse(changes);
  store.dispatch(settingsChanged({ userId: requireUserId(store), changes }));
  void sync.pushPendingChanges();
  await tracking.applySettings(selectSettings(store.getState()));
}
