import { shallowEqual } from 'react-redux';

import type { TileSource, Trip } from '@/domain/models';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useServices } from '@/hooks/useServices';
import { selectTileSource } from '@/services/downloads/mediaSources';

export function useTileSource(trip: Trip): TileSource | null {
  const { config } = useServices();
  return useAppSelector((state) => selectTileSource(state, trip, config.apiUrl), shallowEqual);
}
