import type { ReactNode } from 'react';

import { LANDMARK_ICON_SIZE, LandmarkIcon } from '@/components/map/LandmarkIcon';
import { Z_INDEXES } from '@/components/map/layers/zIndexes';
import type { Coordinates } from '@/domain/models';
import { useServices } from '@/hooks/useServices';

export function TurnMarker({ coordinates }: { coordinates: Coordinates }): ReactNode {
  const { Marker } = useServices().device.map;
  return (
    <Marker
      coordinates={coordinates}
      size={LANDMARK_ICON_SIZE}
      zIndex={Z_INDEXES.turn}
      accessibilityLabel="Selected turn"
    >
      <LandmarkIcon kind="direction" />
    </Marker>
  );
}
