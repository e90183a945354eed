import { useMemo } from 'react';

import type { Settings } from '@/domain/models';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useServices } from '@/hooks/useServices';
import { updateSettings } from '@/services/updateSettings';
import { selectSettings } from '@/store/settingsSlice';

interface UseSettingsResult {
  settings: Settings;
  updateSettings(changes: Partial<Settings>): void;
}

export function useSettings(): UseSettingsResult {
  const services = useServices();
  const settings = useAppSelector(selectSettings);
  return useMemo(
    () => ({
      settings,
      updateSettings(changes) {
        updateSettings(services, changes).catch(services.device.crashReporting.reportError);
      },
    }),
    [services, settings],
  );
}
