import type { ReactNode } from 'react';

import { LandmarkIcon } from '@/components/map/LandmarkIcon';
import { Z_INDEXES } from '@/components/map/layers/zIndexes';
import type { Coordinates } from '@/domain/models';
import { useServices } from '@/hooks/useServices';

export function TurnMarker({ coordinates }: { coordinates: Coordinates }): ReactNode {
  const { Marker } = useServices().device.map;
  return (
    <Marker
      coordinates={coordinates}
      size={32}
      zIndex={Z_INDEXES.turn}
      accessibilityLabel="Selected turn"
    >
      <LandmarkIcon kind="direction" isBooked={false} />
    </Marker>
  );
}
