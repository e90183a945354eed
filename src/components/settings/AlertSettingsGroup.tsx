import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ThresholdSlider } from '@/components/settings/ThresholdSlider';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { NEAR_STAY_RADIUS_M } from '@/domain/tracking/nearStay';
import { useSettings } from '@/hooks/useSettings';
import { formatShortDistance } from '@/utils/formatUnits';

export function AlertSettingsGroup(): ReactNode {
  const { settings, updateSettings } = useSettings();
  return (
    <RowGroup title="Alerts">
      <View>
        <SwitchRow
          icon="git-branch-outline"
          title="Wrong turn"
          description="When you leave the route"
          value={settings.offRouteAlert}
          onValueChange={(offRouteAlert) => updateSettings({ offRouteAlert })}
        />
        {settings.offRouteAlert && <ThresholdSlider />}
      </View>
      <SwitchRow
        icon="bed-outline"
        title="Near your accommodation"
        description={`Within ${formatShortDistance(NEAR_STAY_RADIUS_M, settings.units)}`}
        value={settings.nearStayAlert}
        onValueChange={(nearStayAlert) => updateSettings({ nearStayAlert })}
      />
      <SwitchRow
        icon="trail-sign-outline"
        title="Turn alerts"
        description="Shortly before each turn"
        value={settings.turnAlert}
        onValueChange={(turnAlert) => updateSettings({ turnAlert })}
      />
    </RowGroup>
  );
}
