import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DetailPanel } from '@/components/map/panels/DetailPanel';
import { Button } from '@/components/ui/Button';
import { IconLabel } from '@/components/ui/IconLabel';
import { useExternalActions } from '@/hooks/useExternalActions';
import { useLiveMap } from '@/hooks/useLiveMap';
import { useSettings } from '@/hooks/useSettings';
import type { MapDestination } from '@/platform/DeviceServices';
import { formatShortDistance } from '@/utils/formatUnits';

/** A shorter straight part is hidden by the destination's pin. */
const MIN_STRAIGHT_DISTANCE_M = 10;

export function DirectionsPanel({ destination }: { destination: MapDestination }): ReactNode {
  const { leg } = useLiveMap();
  const { units } = useSettings().settings;
  const { openMaps } = useExternalActions();
  const actions = (
    <Button
      label="Open in Maps"
      icon="open-outline"
      variant="secondary"
      className="grow"
      onPress={() => openMaps(destination)}
    />
  );

  return (
    <DetailPanel overline="Directions to" title={destination.name} actions={actions}>
      {leg && (
        <View className="mt-2 gap-1">
          <IconLabel
            icon="trail-sign-outline"
            color="textPrimary"
            label={`${formatShortDistance(leg.trackDistanceM, units)} along the route`}
          />
          {leg.straightDistanceM >= MIN_STRAIGHT_DISTANCE_M && (
            <IconLabel
              icon="ellipsis-horizontal"
              color="textPrimary"
              label={`Then ${formatShortDistance(leg.straightDistanceM, units)} in a straight line, not a path`}
            />
          )}
        </View>
      )}
    </DetailPanel>
  );
}
